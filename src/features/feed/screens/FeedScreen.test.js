import { screen, userEvent } from '@testing-library/react-native';
import { createPage, renderWithProviders } from '../../../../test';
import { createTestMatch, MARCOS } from '../../../../test/fixtures/matches';
import { createValidatedMatch } from '../../../../test/fixtures/results';
import { FeedScreen } from './FeedScreen';

const createItem = (fields) => ({
  id: 'item-1',
  occurredAt: '2026-01-10T09:00:00.000Z',
  ...fields,
});
const MATCH_ROUTE = { name: 'MatchDetail', params: { matchId: 'match-1' } };

test.each([
  {
    subject: "a result's comment count",
    items: [createItem({ kind: 'result', match: createValidatedMatch({ commentCount: 2 }) })],
    text: '2 comments',
    expectedRoute: MATCH_ROUTE,
  },
  {
    subject: 'an upcoming match',
    items: [createItem({ kind: 'upcomingMatch', match: createTestMatch() })],
    text: 'Coming up',
    expectedRoute: MATCH_ROUTE,
  },
  {
    subject: 'a trophy',
    items: [createItem({ kind: 'trophy', player: MARCOS, trophy: { code: 'wins_10' } })],
    text: /New trophy: 10 wins/,
    expectedRoute: { name: 'PlayerProfile', params: { playerId: MARCOS.id } },
  },
  {
    subject: 'the empty state',
    items: [],
    text: 'Find friends',
    expectedRoute: { name: 'Friends' },
  },
])('$subject opens $expectedRoute.name', async ({ items, text, expectedRoute }) => {
  const { getCurrentRoute } = await renderWithProviders(<FeedScreen />, {
    responses: { listFeedItems: createPage(items) },
  });

  await userEvent.press(await screen.findByText(text));

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});
