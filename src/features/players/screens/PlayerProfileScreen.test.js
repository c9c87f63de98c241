import { screen } from '@testing-library/react-native';

import { createProblemResponse, createTestUser, renderWithProviders } from '../../../../test';
import { createTestPlayer } from '../../../../test/fixtures/players';
import { pressButton } from '../../../../test/userActions';
import { PlayerProfileScreen } from './PlayerProfileScreen';

const marcos = createTestPlayer();

function renderProfile({ response = marcos, ...options } = {}) {
  return renderWithProviders(<PlayerProfileScreen />, {
    params: { playerId: marcos.id },
    responses: { getPlayer: response },
    ...options,
  });
}

test('shows every profile field', async () => {
  await renderProfile();

  expect(await screen.findByRole('heading', { name: 'Marcos Vidal' })).toBeOnTheScreen();
  for (const text of [
    'Left-handed baseliner.',
    'Amateur',
    'Getafe, 13 km',
    'Hard court',
    'Control',
    '10:00–14:00',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the times that both players share', async () => {
  await renderProfile();

  expect(await screen.findByText("When you're both free")).toBeOnTheScreen();
  expect(screen.getByText('10:00–13:00')).toBeOnTheScreen();
});

test('opens Schedule match with this player from Challenge', async () => {
  const { getCurrentRoute } = await renderProfile();

  await pressButton('Challenge');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ScheduleMatch',
    params: { opponentId: marcos.id },
  });
});

test("offers no Challenge on the player's own profile", async () => {
  await renderProfile({ user: createTestUser({ id: marcos.id }) });
  await screen.findByRole('heading', { name: 'Marcos Vidal' });

  expect(screen.queryByRole('button', { name: 'Challenge' })).not.toBeOnTheScreen();
});

test('says that a player who is not visible is unavailable', async () => {
  await renderProfile({ response: () => createProblemResponse(404, 'PLAYER_NOT_FOUND') });

  expect(await screen.findByText("This player isn't available.")).toBeOnTheScreen();
});
