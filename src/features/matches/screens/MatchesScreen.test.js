import { screen, userEvent } from '@testing-library/react-native';

import { createPage, createProblemResponse, renderWithProviders } from '../../../../test';
import { createTestHome } from '../../../../test/fixtures/home';
import { createTestInvitation, createTestMatch, MARCOS } from '../../../../test/fixtures/matches';
import { pressButton } from '../../../../test/userActions';
import { MatchesScreen } from './MatchesScreen';

function renderTab(tab, matches, responses) {
  return renderWithProviders(<MatchesScreen />, {
    params: { tab },
    responses: { getHome: createTestHome(), listMatches: createPage(matches), ...responses },
  });
}

test('requests the matches of the selected tab', async () => {
  const { server } = await renderTab('upcoming', []);
  await screen.findByText('The court is all yours');

  await userEvent.press(screen.getByRole('tab', { name: 'Past' }));

  await screen.findByText('Every match counts');
  expect(server.getRequests('listMatches').at(-1).query.tab).toBe('past');
});

test('shows invitationCount on the Invitations segment', async () => {
  await renderTab('upcoming', [], { getHome: createTestHome({ invitationCount: 7 }) });

  expect(await screen.findByRole('tab', { name: /^Invitations.*7/ })).toBeOnTheScreen();
});

test('accepts an invitation with one press', async () => {
  const { server } = await renderTab('invitations', [createTestInvitation()]);

  await pressButton('Accept');

  await screen.findByText('Match accepted');
  expect(server.getRequests('acceptMatch')).toMatchObject([{ params: { id: 'match-1' } }]);
});

test('declines an invitation only after confirmation', async () => {
  const { server } = await renderTab('invitations', [createTestInvitation()]);

  await pressButton('Decline');
  expect(server.getRequests('declineMatch')).toHaveLength(0);
  await pressButton('Yes, decline');

  await screen.findByText('Invitation declined');
  expect(server.getRequests('declineMatch')).toHaveLength(1);
});

test('explains a refused acceptance', async () => {
  await renderTab('invitations', [createTestInvitation()], {
    acceptMatch: createProblemResponse(409, 'INVALID_MATCH_STATE'),
  });

  await pressButton('Accept');

  expect(await screen.findByText(/This match has just changed/)).toBeOnTheScreen();
});

test('warns when an invitation clashes with another match', async () => {
  const clash = { matchId: 'match-2', scheduledAt: '2030-01-12T10:00:00.000Z' };

  await renderTab('invitations', [createTestInvitation({ clash })]);

  expect(await screen.findByText(/It clashes with your match at/)).toBeOnTheScreen();
});

test('asks "Did you play?" for an invitation whose time has passed', async () => {
  await renderTab('invitations', [createTestInvitation({ scheduledAt: '2020-01-11T09:00:00Z' })]);

  expect(await screen.findByText('Did you play?')).toBeOnTheScreen();
});

test('shows an invitation that arrives over the socket', async () => {
  const { server, socket } = await renderTab('invitations', []);
  await screen.findByText('No invitations right now');
  server.setResponse('listMatches', createPage([createTestInvitation()]));

  await socket.receive('invitation', { matchId: 'match-1' });

  expect(await screen.findByText('Challenges you')).toBeOnTheScreen();
});

test.each([
  ['played', ['submitResult'], 'Enter result', 'EnterResult', { matchId: 'match-1' }],
  ['pending_validation', ['validate'], 'Validate result', 'ValidateResult', { matchId: 'match-1' }],
  ['validated', [], 'Rematch', 'ScheduleMatch', { opponentId: MARCOS.id }],
])('a %s match with actions %j has "%s"', async (state, allowedActions, label, name, params) => {
  const { getCurrentRoute } = await renderTab('past', [createTestMatch({ state, allowedActions })]);

  await pressButton(label);

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

test('offers no rematch against a deleted player', async () => {
  const opponent = { ...MARCOS, displayName: null, isDeleted: true };

  await renderTab('past', [createTestMatch({ state: 'validated', opponent })]);

  await screen.findByText('Deleted player');
  expect(screen.queryByRole('button', { name: 'Rematch' })).toBeNull();
});
