import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createProblemResponse, renderWithProviders } from '../../../../test';
import { createTestMatch, MARCOS } from '../../../../test/fixtures/matches';
import { pressButton } from '../../../../test/userActions';
import { MatchInviteScreen } from './MatchInviteScreen';

const INVITE = {
  code: 'K7M4Q9XW2T',
  creator: MARCOS,
  scheduledAt: '2030-01-12T09:00:00.000Z',
  place: 'Parque Norte',
  note: null,
  format: 'bo3',
  surface: 'clay',
  expiresAt: '2030-01-14T09:00:00.000Z',
  clash: null,
};

function renderScreen({ isAfterSignUp, ...responses } = {}) {
  return renderWithProviders(<MatchInviteScreen />, {
    params: { code: INVITE.code, isAfterSignUp },
    responses: { getMatchInvite: INVITE, acceptMatchInvite: createTestMatch(), ...responses },
  });
}

test('does not accept the invite when it opens', async () => {
  const { server } = await renderScreen();

  await screen.findByText('Marcos invites you to play');

  expect(server.getRequests('acceptMatchInvite')).toEqual([]);
});

test('opens the match after Accept', async () => {
  const { getCurrentRoute } = await renderScreen();

  await pressButton('Accept invitation');

  await waitFor(() => expect(getCurrentRoute().params).toEqual({ matchId: 'match-1' }));
});

test('accepts with no press after sign-up', async () => {
  const { getCurrentRoute } = await renderScreen({ isAfterSignUp: true });

  await waitFor(() => expect(getCurrentRoute().name).toBe('MatchDetail'));
});

test.each([
  [404, 'INVITE_NOT_FOUND', {}, "We can't find this invitation", 'Enter a code', 'EnterCode'],
  [410, 'INVITE_EXPIRED', {}, /has expired/, 'Send a new invitation', 'ScheduleMatch'],
  [410, 'INVITE_CANCELLED', {}, /was cancelled/, 'Organize a match', 'ScheduleMatch'],
  [409, 'INVITE_ALREADY_USED', {}, /accepted first/, 'Organize a match', 'ScheduleMatch'],
  [409, 'INVITE_ALREADY_USED', { matchId: 'm' }, /already in/, 'Open the match', 'MatchDetail'],
  [409, 'OWN_INVITE', { matchId: 'm' }, /your own invitation/, 'Share it', 'InviteLink'],
])('gives %i %s %j a message and a next step', async (status, code, extra, title, label, route) => {
  const getMatchInvite = createProblemResponse(status, code, extra);
  const { getCurrentRoute } = await renderScreen({ getMatchInvite });
  await screen.findByText(title);

  await userEvent.press(screen.getByRole('button', { name: label }));

  expect(getCurrentRoute().name).toBe(route);
});
