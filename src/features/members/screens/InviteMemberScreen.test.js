import { waitFor } from '@testing-library/react-native';

import { createProblemResponse, renderWithProviders } from '../../../../test';
import {
  CLUB_ID,
  createTestDashboard,
  createTestInvitation,
} from '../../../../test/fixtures/clubs';
import { pressButton } from '../../../../test/userActions';
import { InviteMemberScreen } from './InviteMemberScreen';

function renderScreen(createClubInvitation) {
  return renderWithProviders(<InviteMemberScreen />, {
    params: { clubId: CLUB_ID, name: 'Inés de la Torre' },
    responses: { getClubDashboard: createTestDashboard(), createClubInvitation },
  });
}

test('shares the link and the code of a new invitation', async () => {
  const { services } = await renderScreen(createTestInvitation());
  await pressButton('Create and share link');
  await waitFor(() =>
    expect(services.share.shareMessage).toHaveBeenCalledWith({
      title: 'Join Club Las Encinas on Volea',
      message: expect.stringMatching(/https:\/\/volea.test\/c\/P3R50NA1C0\n.*P3R50-NA1C0/),
    }),
  );
});

test('offers the existing invitation of a person who is already invited', async () => {
  const { getCurrentRoute } = await renderScreen(
    createProblemResponse(409, 'ALREADY_INVITED', {
      personName: 'Inés de la Torre',
      invitationId: 'invitation-7',
    }),
  );
  await pressButton('Create and share link');
  await pressButton('Open that invitation');
  expect(getCurrentRoute()).toMatchObject({
    name: 'MemberInvitation',
    params: { invitationId: 'invitation-7' },
  });
});
