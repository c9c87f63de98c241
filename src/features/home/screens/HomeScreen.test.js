import { act, screen, userEvent } from '@testing-library/react-native';
import {
  createProblemResponse,
  createTestPlayerSummary,
  createTestUser,
  renderWithProviders,
} from '../../../../test';
import { createTestHome } from '../../../../test/fixtures/home';
import { createTestInvitation, createTestMatch } from '../../../../test/fixtures/matches';
import { pressButton } from '../../../../test/userActions';
import { HomeScreen } from './HomeScreen';

function renderHome(sections, options) {
  return renderWithProviders(<HomeScreen />, {
    responses: { getHome: createTestHome(sections) },
    ...options,
  });
}

test('shows the rank and points under the greeting', async () => {
  await renderHome();
  expect(await screen.findByText('#12 near you · 214 points')).toBeVisible();
});

test('shows the first upcoming match as the next match', async () => {
  await renderHome({ upcomingMatches: [createTestMatch()] });
  expect(await screen.findByText('vs Marcos Vidal')).toBeVisible();
});

test('accepts an invitation in one tap', async () => {
  const { server } = await renderHome({ invitations: [createTestInvitation()] });
  server.setResponse('acceptMatch', createTestMatch());
  await pressButton('Accept');
  expect(server.getRequests('acceptMatch')).toMatchObject([{ params: { id: 'match-1' } }]);
});

test('links to the invitations that do not fit', async () => {
  const invitations = ['a', 'b', 'c', 'd'].map((id) => createTestInvitation({ id }));
  const { getCurrentRoute } = await renderHome({ invitations });
  const [firstSeeAllLink] = await screen.findAllByText('See all');
  await userEvent.press(firstSeeAllLink);
  expect(getCurrentRoute().params).toEqual({ screen: 'Matches', params: { tab: 'invitations' } });
});

test('shows a match once when it is both upcoming and waiting for an answer', async () => {
  const opponent = createTestPlayerSummary({ id: 'user-elena', displayName: 'Elena Soto' });
  const match = createTestMatch({ id: 'match-2', opponent });
  await renderHome({ upcomingMatches: [createTestMatch(), match], invitations: [match] });
  expect(await screen.findAllByText('Elena Soto')).toHaveLength(1);
});

test.each([
  ['Organize a match', { name: 'ScheduleMatch' }],
  ['Invite', { name: 'ScheduleMatch', params: { mode: 'link' } }],
  ['Notifications, 3 new', { name: 'Notifications' }],
  [/Ready to play/, { name: 'Tabs', params: { screen: 'Find' } }],
])('the button %s opens %j', async (name, expectedRoute) => {
  const { getCurrentRoute } = await renderHome({ unreadNotificationCount: 3 });
  await userEvent.press(await screen.findByRole('button', { name }));
  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('prompts for a city when the profile has no coordinates', async () => {
  await renderHome({}, { user: createTestUser({ lat: null, lon: null }) });
  expect(await screen.findByRole('button', { name: 'Choose a city' })).toBeVisible();
});

test('loads again on Retry', async () => {
  const responses = { getHome: createProblemResponse(503, 'SERVICE_UNAVAILABLE') };
  const { server } = await renderHome({}, { responses });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.setResponse('getHome', createTestHome());
  await userEvent.press(retryButton);
  expect(await screen.findByText('No match coming up')).toBeVisible();
});

test('shows the cached sections after a cold start, before any response', async () => {
  const { persistor } = await renderHome({ upcomingMatches: [createTestMatch()] });
  await screen.findByText('vs Marcos Vidal');
  await act(() => persistor.flush());
  await screen.unmountAsync();

  await renderHome({}, { responses: { getHome: () => new Promise(() => {}) } });
  expect(screen.getByText('vs Marcos Vidal')).toBeVisible();
});
