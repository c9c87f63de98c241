import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, renderApp, renderWithProviders } from '../test';
import { CLUB_ID, createTestDashboard, createTestMember } from '../test/fixtures/clubs';
import { createTestEvent } from '../test/fixtures/events';
import { createTestHome } from '../test/fixtures/home';
import {
  createTestInvitation,
  createTestMatch,
  createTestSuggestions,
  MARCOS,
} from '../test/fixtures/matches';
import { createTestNotification } from '../test/fixtures/notifications';
import { createTestCity, createTestPlayer } from '../test/fixtures/players';
import {
  createPendingMatch,
  createPlayedMatch,
  createValidatedMatch,
} from '../test/fixtures/results';
import { createTestComment } from '../test/fixtures/social';
import { fillField, pressButton } from '../test/userActions';
import * as textModule from './components/display/Text';
import { FindScreen } from './features/find/screens/FindScreen';
import { HomeScreen } from './features/home/screens/HomeScreen';
import { MatchDetailScreen } from './features/matches/screens/MatchDetailScreen';
import { ScheduleMatchScreen } from './features/matches/screens/ScheduleMatchScreen';
import { MembersScreen } from './features/members/screens/MembersScreen';
import { EditProfileScreen } from './features/profile/screens/EditProfileScreen';

test('one request fills every section of Home', async () => {
  const event = createTestEvent();
  const getHome = createTestHome({
    upcomingMatches: [createTestMatch({ id: 'next' }), createTestMatch({ id: 'later' })],
    invitations: [createTestInvitation({ id: 'invitation' })],
    openMatches: [createTestInvitation({ id: 'open', isOpen: true })],
    resultsToValidate: [createPendingMatch()],
    missingResults: [createPlayedMatch()],
    events: [event],
    activity: [
      {
        id: 'result',
        kind: 'result',
        occurredAt: '2026-01-10T09:00:00.000Z',
        match: createValidatedMatch(),
      },
    ],
  });

  const { server } = await renderWithProviders(<HomeScreen />, { responses: { getHome } });
  await screen.findByText(event.title);

  expect(server.listRequestedOperationIds()).toEqual(['getHome']);
});

test('a revisited screen shows its cached content before any response', async () => {
  const notification = createTestNotification({ isRead: true });
  const { server } = await renderApp({
    responses: { getHome: createTestHome(), listNotifications: createPage([notification]) },
  });
  await pressButton('Notifications');
  await screen.findByText(notification.title);
  await pressButton('Back');
  server.setResponse('listNotifications', () => new Promise(() => {}));

  await pressButton('Notifications');

  expect(server.getRequests('listNotifications')).toHaveLength(2);
  expect(screen.getByText(notification.title)).toBeVisible();
});

describe('typing re-renders no row', () => {
  beforeEach(() => jest.spyOn(textModule, 'Text'));
  afterEach(() => textModule.Text.mockRestore());

  function countTextRenders(text) {
    return textModule.Text.mock.calls.filter(([{ children }]) => children === text).length;
  }

  async function expectNoRowRender({ fieldLabel, rowText }) {
    await screen.findByText(rowText);
    const expectedRenderCount = countTextRenders(rowText);

    fireEvent.changeText(screen.getByLabelText(fieldLabel), 'other text');

    expect(expectedRenderCount).toBeGreaterThan(0);
    expect(countTextRenders(rowText)).toBe(expectedRenderCount);
  }

  test('of the player search', async () => {
    const listPlayers = ({ query }) => createPage(query.name ? [createTestPlayer()] : []);
    await renderWithProviders(<FindScreen />, { responses: { listPlayers } });
    await pressButton('Search by name');
    await fillField('Search by name', 'Mar');

    await expectNoRowRender({ fieldLabel: 'Search by name', rowText: 'Marcos Vidal' });
  });

  test('of the city suggestions', async () => {
    const listCities = ({ query }) => createPage(query.query === 'Tol' ? [createTestCity()] : []);
    await renderWithProviders(<EditProfileScreen />, {
      params: { step: 'location' },
      responses: { listCities },
    });
    await fillField('City', 'Tol');

    await expectNoRowRender({ fieldLabel: 'City', rowText: 'Toledo' });
  });

  test("of a match's comments", async () => {
    await renderWithProviders(<MatchDetailScreen />, {
      params: { matchId: 'match-1' },
      responses: {
        getMatch: createTestMatch({ allowedActions: ['comment'] }),
        listComments: createPage([createTestComment()]),
      },
    });

    await expectNoRowRender({ fieldLabel: 'Add a comment', rowText: 'Well played!' });
  });

  test('of the opponents in Schedule match', async () => {
    await renderWithProviders(<ScheduleMatchScreen />, {
      responses: {
        getMatchSuggestions: createTestSuggestions({ opponent: null }),
        listMatchOpponents: { items: [MARCOS] },
      },
    });
    await screen.findByRole('button', { name: 'Send invite link', disabled: false });

    await expectNoRowRender({ fieldLabel: 'Place', rowText: 'Marcos' });
  });

  test("of a club's members", async () => {
    const listMembers = createPage([createTestMember()]);
    await renderWithProviders(<MembersScreen />, {
      params: { clubId: CLUB_ID },
      responses: { getClubDashboard: createTestDashboard(), listMembers },
    });

    await expectNoRowRender({ fieldLabel: 'Search name or number', rowText: 'Álvaro Muñoz' });
  });
});
