import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test';
import { MARCOS } from '../../../../test/fixtures/matches';
import { createTestStats } from '../../../../test/fixtures/results';
import { PlayerStatsSection } from './PlayerStatsSection';

function renderSection(headToHead) {
  return renderWithProviders(<PlayerStatsSection playerId={MARCOS.id} />, {
    responses: { getPlayerStats: createTestStats({ player: MARCOS, headToHead }) },
  });
}

test('shows the rank with its scope', async () => {
  await renderSection(null);

  expect(await screen.findByLabelText('Near you: #12')).toBeVisible();
});

test("shows the viewer's wins first in the head-to-head", async () => {
  await renderSection({ viewerWinCount: 2, playerWinCount: 3 });

  expect(await screen.findByText('2 – 3')).toBeVisible();
});

test('says when the two players have not played', async () => {
  await renderSection({ viewerWinCount: 0, playerWinCount: 0 });

  expect(await screen.findByText("You haven't played yet")).toBeVisible();
});
