import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createProblemResponse,
  createTestPlayerSummary,
  createTestUser,
  renderWithProviders,
} from '../../../../test';
import { LUCIA } from '../../../../test/fixtures/matches';
import { pressButtons } from '../../../../test/userActions';
import { RankingSegment } from './RankingSegment';

const CURRENT_PLAYER = {
  ...LUCIA,
  rank: 4120,
  points: 30,
  winCount: 3,
  nextRank: 4100,
  pointsToNextRank: 17,
};

function createEntry(rank, points) {
  const player = createTestPlayerSummary({ id: `user-${rank}`, displayName: `Player ${rank}` });
  return { ...player, rank, points, winCount: 0 };
}

function createRankingPage(fields) {
  const items = [1, 2, 3, 4].map((rank) => createEntry(rank, 600 - rank));
  return { items, nextCursor: null, isFirstPage: true, currentPlayer: CURRENT_PLAYER, ...fields };
}

function respondToRanking({ query }) {
  return query.start === 'me'
    ? createRankingPage({ items: [createEntry(4100, 47), CURRENT_PLAYER], isFirstPage: false })
    : createRankingPage();
}

function renderSegment({ listRanking = respondToRanking, user } = {}) {
  return renderWithProviders(<RankingSegment />, { responses: { listRanking }, user });
}

test("pins the player's row with the points to the next rank", async () => {
  await renderSegment();

  expect(await screen.findByText('You · 17 points behind #4,100')).toBeVisible();
});

test('shows the top three on the podium and not again in the list', async () => {
  await renderSegment();

  expect(await screen.findAllByText(/pts$/)).toHaveLength(3);
  expect(screen.getAllByText(/^Player \d$/)).toHaveLength(4);
});

test('leaves the podium empty while nobody has points', async () => {
  await renderSegment({ listRanking: createRankingPage({ items: [createEntry(1, 0)] }) });

  expect(await screen.findByText('The podium is up for grabs')).toBeVisible();
});

test("loads the rows around the player's when the pinned row is pressed", async () => {
  await renderSegment();

  await pressButtons(/^Rank 4,120, Lucía Ferrer/);

  expect(await screen.findByText('Player 4100')).toBeVisible();
});

test('returns to the podium after a jump', async () => {
  await renderSegment();

  await pressButtons(/^Rank 4,120, Lucía Ferrer/, 'Back to the top');

  expect(await screen.findByText('Player 1')).toBeVisible();
});

test('returns to the podium after a jump that failed', async () => {
  await renderSegment({
    listRanking: ({ query }) =>
      query.start === 'me'
        ? createProblemResponse(503, 'SERVICE_UNAVAILABLE')
        : createRankingPage(),
  });
  await pressButtons(/^Rank 4,120, Lucía Ferrer/);
  await screen.findByRole('button', { name: 'Retry' });

  await pressButtons('Back to the top');

  expect(await screen.findByText('Player 1')).toBeVisible();
});

test('offers an invite link when the podium holds every player', async () => {
  const { getCurrentRoute } = await renderSegment({
    listRanking: createRankingPage({ items: [createEntry(1, 10), createEntry(2, 3)] }),
  });

  await pressButtons('Invite a friend');

  expect(getCurrentRoute()).toMatchObject({ name: 'ScheduleMatch', params: { mode: 'link' } });
});

test('requests the selected scope', async () => {
  const { server } = await renderSegment();

  await userEvent.press(screen.getByRole('radio', { name: 'My level' }));

  await waitFor(() => expect(server.getRequests('listRanking').at(-1).query.scope).toBe('level'));
});

test('starts with everyone for a player with no coordinates', async () => {
  await renderSegment({ user: createTestUser({ lat: null, lon: null }) });

  await screen.findByText('Player 1');
  expect(screen.getByRole('radio', { name: 'Everyone' })).toBeChecked();
});

test("opens a player's profile from their row", async () => {
  const { getCurrentRoute } = await renderSegment();

  await pressButtons(/^Rank 4, Player 4/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'PlayerProfile',
    params: { playerId: 'user-4' },
  });
});
