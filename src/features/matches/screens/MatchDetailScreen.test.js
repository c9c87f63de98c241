import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createProblemResponse, renderWithProviders } from '../../../../test';
import { createTestCourtOption, createTestMatch, MARCOS } from '../../../../test/fixtures/matches';
import { pressButton } from '../../../../test/userActions';
import { MatchDetailScreen } from './MatchDetailScreen';

function renderMatch(getMatch, responses) {
  return renderWithProviders(<MatchDetailScreen />, {
    params: { matchId: 'match-1' },
    responses: { getMatch, listAddableCourts: { items: [] }, ...responses },
  });
}

test('opens the calendar URL of an upcoming match', async () => {
  const url = 'https://volea.test/calendar/token';
  await renderMatch(createTestMatch(), { createMatchCalendarLink: { url } });

  await pressButton('Add to calendar');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(url));
});

test("shares the match's link", async () => {
  const { services } = await renderMatch(createTestMatch());

  await pressButton('Share');

  const [{ message }] = services.share.shareMessage.mock.calls[0];
  expect(message).toContain('https://volea.test/m/match-1');
});

test('accepts the proposal that is on screen', async () => {
  const proposal = {
    id: 'proposal-1',
    proposedBy: MARCOS.id,
    scheduledAt: '2030-01-13T09:00:00.000Z',
    place: null,
  };
  const allowedActions = ['acceptProposal', 'declineProposal'];
  const { server } = await renderMatch(createTestMatch({ proposal, allowedActions }));

  await pressButton('Accept change');

  await screen.findByText('Change accepted');
  expect(server.getRequests('acceptProposal')[0].params.proposalId).toBe('proposal-1');
});

test('books a free court for a match that has none', async () => {
  const match = createTestMatch({ place: null });
  const items = [createTestCourtOption({ courtId: 'court-2', start: match.scheduledAt })];
  const { server } = await renderMatch(match, { listAddableCourts: { items } });

  await pressButton(/Book a court/);
  await pressButton('Yes, book it');

  await screen.findByText('Your match has a court');
  expect(server.getRequests('addMatchCourt')).toMatchObject([{ body: { courtId: 'court-2' } }]);
});

test('shows no place and no calendar action to a third party', async () => {
  const creator = { ...MARCOS, id: 'user-elena', displayName: 'Elena Soto' };

  await renderMatch(createTestMatch({ creator, place: null }));

  await screen.findByText('Elena Soto');
  expect(screen.queryByText(/Place to be agreed|Add to calendar/)).toBeNull();
});

test('explains a match that is not visible', async () => {
  await renderMatch(createProblemResponse(404, 'NOT_FOUND'));

  expect(await screen.findByText("This match isn't available")).toBeOnTheScreen();
});
