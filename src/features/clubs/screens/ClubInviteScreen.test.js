import { screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse, renderWithProviders } from '../../../../test';
import { createTestClubInvite } from '../../../../test/fixtures/clubs';
import { pressButton } from '../../../../test/userActions';
import { ClubInviteScreen } from './ClubInviteScreen';

function renderScreen({ invite = createTestClubInvite(), params } = {}) {
  return renderWithProviders(<ClubInviteScreen />, {
    params: { code: 'P3R50NA1C0', ...params },
    responses: {
      getClubInvite: invite,
      acceptClubInvite: createTestClubInvite({ membership: 'member' }),
    },
  });
}

test('opening a link while signed in does not accept it', async () => {
  const { server } = await renderScreen();
  await screen.findByText('For Lucía Ferrer Mas');
  expect(server.getRequests('acceptClubInvite')).toEqual([]);
});

test('joining opens the club', async () => {
  const { getCurrentRoute } = await renderScreen();
  await pressButton('Join club');
  await waitFor(() => expect(getCurrentRoute().name).toBe('ClubDetail'));
});

test.each(['isAfterSignUp', 'isAfterSignIn'])('joins with no press when %s', async (paramName) => {
  const { getCurrentRoute } = await renderScreen({ params: { [paramName]: true } });
  await waitFor(() => expect(getCurrentRoute().name).toBe('ClubDetail'));
});

test('shows that a join request awaits approval', async () => {
  await renderScreen({
    invite: createTestClubInvite({ kind: 'club', listedName: null, membership: 'requested' }),
  });
  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

test.each([
  ['CLUB_INVITE_NOT_FOUND', 404, 'We can’t find this code'],
  ['CLUB_INVITE_USED', 409, 'This invitation was already used'],
  ['CLUB_INVITE_EXPIRED', 410, 'This invitation has expired'],
  ['CLUB_INVITE_REVOKED', 410, 'This invitation was withdrawn'],
])('explains %s', async (code, status, expectedTitle) => {
  await renderScreen({ invite: createProblemResponse(status, code, { clubName: 'Tenis Sur' }) });
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
