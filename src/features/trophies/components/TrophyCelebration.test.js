import { screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse, renderWithProviders } from '../../../../test';
import { createTestTrophies } from '../../../../test/fixtures/results';
import { pressButtons } from '../../../../test/userActions';
import { TrophyCelebration } from './TrophyCelebration';

// The real component starts an animation that outlives the test.
jest.mock('react-native-confetti-cannon', () => 'ConfettiCannon');

function renderCelebration(responses) {
  return renderWithProviders(<TrophyCelebration />, {
    responses: {
      listPlayerTrophies: createTestTrophies({ isNew: true }),
      ...responses,
    },
  });
}

test('shows a new trophy with confetti', async () => {
  await renderCelebration();

  expect(await screen.findByRole('button', { name: 'New trophy: First match' })).toBeVisible();
  expect(screen.getByTestId('confetti')).toBeOnTheScreen();
});

test('marks the trophy as seen when it shows', async () => {
  const { server } = await renderCelebration();

  await waitFor(() => expect(server.getRequests('markTrophiesSeen')).toHaveLength(1));
  expect(server.getRequests('markTrophiesSeen')[0].body).toEqual({ codes: ['first_match'] });
});

test('does not repeat a trophy when marking it as seen fails', async () => {
  await renderCelebration({ markTrophiesSeen: createProblemResponse(503, 'SERVICE_UNAVAILABLE') });

  await pressButtons('Dismiss trophy');

  expect(screen.queryByText('New trophy')).toBeNull();
});

test('shows several new trophies one after the other', async () => {
  const items = createTestTrophies().items.map((trophy) => ({ ...trophy, isNew: true }));
  await renderCelebration({ listPlayerTrophies: { items } });

  await pressButtons('Dismiss trophy');

  expect(await screen.findByRole('button', { name: 'New trophy: 10 played' })).toBeVisible();
});
