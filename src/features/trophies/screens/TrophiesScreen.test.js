import { screen } from '@testing-library/react-native';
import { createTestUser, renderWithProviders } from '../../../../test';
import { MARCOS } from '../../../../test/fixtures/matches';
import { createTestTrophies } from '../../../../test/fixtures/results';
import { TrophiesScreen } from './TrophiesScreen';

const LOCKED_PRIZE = {
  id: 'prize-1',
  title: 'Overgrips',
  description: 'A pack of three',
  pointsRequired: 100,
  unlockedAt: null,
  claimInstructions: null,
  isRetired: false,
};

function renderScreen({ prizes = [LOCKED_PRIZE], params } = {}) {
  return renderWithProviders(<TrophiesScreen />, {
    params,
    user: createTestUser({ points: 10 }),
    responses: {
      getPlayer: MARCOS,
      listPlayerTrophies: createTestTrophies(),
      listPrizes: { items: prizes },
    },
  });
}

test('shows when a trophy was earned', async () => {
  await renderScreen();

  expect(await screen.findByLabelText('First match: Earned 7 Jan 2030')).toBeVisible();
});

test('shows the progress and threshold of a locked trophy', async () => {
  await renderScreen();

  expect(await screen.findByLabelText('25 wins: locked, 1 of 25')).toBeVisible();
});

test('shows the points that a locked prize still needs', async () => {
  await renderScreen();

  expect(await screen.findByText('90 to go')).toBeVisible();
});

test('shows how to claim an unlocked prize', async () => {
  const unlockedAt = '2030-01-07T09:00:00.000Z';
  await renderScreen({
    prizes: [{ ...LOCKED_PRIZE, unlockedAt, claimInstructions: 'Ask at the desk' }],
  });

  expect(await screen.findByText('Ask at the desk')).toBeVisible();
});

test('says when no prizes are on offer', async () => {
  await renderScreen({ prizes: [] });

  expect(await screen.findByText('No prizes on offer right now')).toBeVisible();
});

test("shows no prizes with another player's trophies", async () => {
  await renderScreen({ params: { playerId: MARCOS.id } });

  await screen.findByText('First match');
  expect(screen.queryByText('Prizes')).toBeNull();
});

test("names another player's trophies in the title", async () => {
  await renderScreen({ params: { playerId: MARCOS.id } });

  expect(await screen.findByText("Marcos's trophies")).toBeVisible();
});
