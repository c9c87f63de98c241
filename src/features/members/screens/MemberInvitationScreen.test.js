import { screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse, renderWithProviders } from '../../../../test';
import {
  CLUB_ID,
  createTestDashboard,
  createTestInvitation,
} from '../../../../test/fixtures/clubs';
import { pressAndConfirm, pressButton } from '../../../../test/userActions';
import { MemberInvitationScreen } from './MemberInvitationScreen';

function renderScreen(getClubInvitation = createTestInvitation()) {
  return renderWithProviders(<MemberInvitationScreen />, {
    params: { clubId: CLUB_ID, invitationId: 'invitation-1' },
    responses: {
      getClubDashboard: createTestDashboard(),
      getClubInvitation,
      renewClubInvitation: createTestInvitation({ expiresAt: '2030-03-20T10:00:00.000Z' }),
    },
  });
}

test('Resend shares the invitation with its renewed expiry', async () => {
  const { services } = await renderScreen(createTestInvitation({ isExpired: true }));
  await pressButton('Resend');
  await waitFor(() =>
    expect(services.share.shareMessage.mock.lastCall[0].message).toContain('until 20 Mar'),
  );
});

test('revokes the invitation after confirmation', async () => {
  const { server } = await renderScreen();
  await pressAndConfirm('Revoke invitation');
  await screen.findByText('Invitation revoked');
  expect(server.getRequests('revokeClubInvitation')).toHaveLength(1);
});

test('explains an invitation that is no longer pending', async () => {
  await renderScreen(createProblemResponse(404, 'NOT_FOUND'));
  expect(await screen.findByText('This invitation is closed')).toBeOnTheScreen();
});
