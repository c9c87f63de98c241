import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test';
import { MARCOS } from '../../../../test/fixtures/matches';
import { createTestStats } from '../../../../test/fixtures/results';
import { pressButtons } from '../../../../test/userActions';
import { StatsScreen } from './StatsScreen';

function renderScreen(statsFields, params) {
  return renderWithProviders(<StatsScreen />, {
    params,
    responses: { getPlayerStats: createTestStats(statsFields) },
  });
}

test('shows the totals', async () => {
  await renderScreen();

  for (const label of ['67% won', 'Played: 3', 'Won: 2', 'Lost: 1', 'Sets: 4–3']) {
    expect(await screen.findByLabelText(label)).toBeVisible();
  }
});

test('describes the trend for screen readers', async () => {
  await renderScreen();

  expect(await screen.findByLabelText('Oldest first: loss, win, win')).toBeVisible();
});

test('shows the percentage of tiebreaks won', async () => {
  await renderScreen();

  expect(await screen.findByText('25% won')).toBeVisible();
});

test('opens the results against a frequent opponent', async () => {
  const { getCurrentRoute } = await renderScreen();

  await pressButtons(/Marcos Vidal/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ResultsGrid',
    params: { opponentId: MARCOS.id },
  });
});

test('offers to organize a match when the player has none', async () => {
  await renderScreen({ matchCount: 0, currentStreak: null, trend: [] });

  expect(await screen.findByRole('button', { name: 'Organize a match' })).toBeVisible();
});

test("names another player's stats in the title", async () => {
  await renderScreen({ player: MARCOS }, { playerId: MARCOS.id });

  expect(await screen.findByText("Marcos's stats")).toBeVisible();
});
