import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createPage, renderWithProviders } from '../../../../test';
import { MARCOS } from '../../../../test/fixtures/matches';
import { STRAIGHT_SETS } from '../../../../test/fixtures/results';
import { pressButtons } from '../../../../test/userActions';
import { ResultsGridScreen } from './ResultsGridScreen';

const RESULT = {
  matchId: 'match-1',
  scheduledAt: '2030-01-05T09:00:00.000Z',
  opponent: MARCOS,
  sets: STRAIGHT_SETS,
  isWin: true,
  points: 10,
};

function renderScreen(results = [RESULT], params) {
  return renderWithProviders(<ResultsGridScreen />, {
    params,
    responses: {
      listResults: createPage(results),
      listOpponents: createPage([{ player: MARCOS, matchCount: 1, winCount: 1, lossCount: 0 }]),
    },
  });
}

test('opens the match of a row', async () => {
  const { getCurrentRoute } = await renderScreen();

  await pressButtons(/5 Jan.*Won 6–4, 6–3 against Marcos Vidal · 10 points/);

  expect(getCurrentRoute()).toMatchObject({ name: 'MatchDetail', params: { matchId: 'match-1' } });
});

test('filters by the selected opponent', async () => {
  const { server } = await renderScreen();

  await userEvent.press(await screen.findByRole('radio', { name: 'Marcos Vidal' }));

  await waitFor(() =>
    expect(server.getRequests('listResults').at(-1).query.opponentId).toBe(MARCOS.id),
  );
});

test('shows the filter of an opponent who is not among the chips', async () => {
  const opponent = { ...MARCOS, id: 'user-elena', displayName: 'Elena Soto' };

  await renderScreen([{ ...RESULT, opponent }], { opponentId: opponent.id });

  expect(await screen.findByRole('radio', { name: 'Elena Soto' })).toBeChecked();
});

test('searches opponents by name', async () => {
  const { server } = await renderScreen();
  await pressButtons('Search opponents');

  await userEvent.paste(screen.getByPlaceholderText('Search opponents'), 'vidal');

  await waitFor(() => expect(server.getRequests('listOpponents').at(-1).query.name).toBe('vidal'));
});

test('names a deleted opponent', async () => {
  await renderScreen([{ ...RESULT, opponent: { ...MARCOS, displayName: null, isDeleted: true } }]);

  expect(await screen.findByText('Deleted player')).toBeVisible();
});

test('offers to record a match when there are no results', async () => {
  const { getCurrentRoute } = await renderScreen([]);

  await pressButtons("Record a match you've played");

  expect(getCurrentRoute()).toMatchObject({ name: 'ScheduleMatch', params: { mode: 'record' } });
});
