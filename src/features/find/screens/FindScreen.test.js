import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createPage, createTestUser, renderWithProviders } from '../../../../test';
import { createTestPlayer } from '../../../../test/fixtures/players';
import { pressButton } from '../../../../test/userActions';
import { FindScreen } from './FindScreen';

const user = createTestUser({ level: 'amateur', radiusKm: 25 });
const marcos = createTestPlayer();

function renderFind({ responses, ...options } = {}) {
  return renderWithProviders(<FindScreen />, {
    user,
    responses: { listPlayers: createPage([marcos]), ...responses },
    ...options,
  });
}

function getLastSearch(server) {
  return server.getRequests('listPlayers').at(-1).query;
}

async function chooseDistance(name) {
  await userEvent.press(screen.getByRole('button', { name: 'Distance: 25 km' }));
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test("searches at the player's own level and radius by default", async () => {
  const { server } = await renderFind();
  await screen.findByText('Marcos Vidal');

  expect(getLastSearch(server)).toMatchObject({
    level: 'amateur',
    km: 25,
    includeAdjacentLevels: false,
  });
});

test('shows the level, distance, points and shared blocks of a player', async () => {
  await renderFind();

  expect(await screen.findByText('Amateur · Getafe, 13 km')).toBeOnTheScreen();
  expect(screen.getByText('231')).toBeOnTheScreen();
  expect(screen.getByText('Sat 10:00–13:00')).toBeOnTheScreen();
});

describe('the Challenge button', () => {
  const nextTuesday = new Date(2027, 0, 12, 19);
  const laterTuesday = new Date(2027, 0, 19, 19);

  function createResultPage(sharedTime) {
    return createPage([{ ...marcos, nextSharedTime: sharedTime.toISOString() }]);
  }

  function renderWithSharedTime(sharedTime) {
    return renderFind({ responses: { listPlayers: createResultPage(sharedTime) } });
  }

  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 9).getTime()));
  afterEach(() => Date.now.mockRestore());

  test('opens Schedule match with the player and the shared time', async () => {
    const { getCurrentRoute } = await renderWithSharedTime(nextTuesday);

    await userEvent.press(await screen.findByText('Challenge · Tue 19:00'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'ScheduleMatch',
      params: { opponentId: marcos.id, scheduledAt: nextTuesday.toISOString() },
    });
  });

  test('includes the date of a shared time that is over a week away', async () => {
    await renderWithSharedTime(laterTuesday);

    expect(await screen.findByText('Challenge · Tue 19 Jan, 19:00')).toBeOnTheScreen();
  });

  test('shows the next shared time once a match takes the first one', async () => {
    const { server, socket } = await renderWithSharedTime(nextTuesday);
    await screen.findByText('Challenge · Tue 19:00');
    server.setResponse('listPlayers', createResultPage(laterTuesday));

    await socket.receive('match:update');

    expect(await screen.findByText('Challenge · Tue 19 Jan, 19:00')).toBeOnTheScreen();
  });
});

test("Android's back button closes the name search", async () => {
  await renderFind();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Search by name');
  platform.restore();

  const [, pressBack] = addBackListener.mock.lastCall;
  await act(async () => pressBack());

  expect(screen.queryByPlaceholderText('Search by name')).toBeNull();
});

test('keeps the radius when the distance filter narrows the search', async () => {
  const { server } = await renderFind();

  await chooseDistance('10 km');

  await waitFor(() => expect(getLastSearch(server).km).toBe(10));
  expect(server.getRequests('updateSettings')).toEqual([]);
});

test('updates the radius when the distance filter exceeds it', async () => {
  const { server } = await renderFind({
    responses: { updateSettings: { ...user, radiusKm: 100 } },
  });

  await chooseDistance('100 km');

  expect(await screen.findByText('Your search radius is now 100 km')).toBeOnTheScreen();
  expect(server.getRequests('updateSettings')[0].body).toEqual({ radiusKm: 100 });
});

describe('with no results', () => {
  async function findMainAction() {
    const [mainAction] = await screen.findAllByRole('button', {
      name: /Invite a friend|Search within/,
    });
    return mainAction;
  }

  test('leads with a wider search when other levels are in range', async () => {
    await renderFind({
      responses: {
        listPlayers: ({ query }) => createPage(query.level === 'amateur' ? [] : [marcos]),
      },
    });

    expect(await findMainAction()).toHaveAccessibleName('Search within 50 km');
  });

  test('leads with Invite a friend when nobody is in range', async () => {
    await renderFind({ responses: { listPlayers: createPage([]) } });

    expect(await findMainAction()).toHaveAccessibleName('Invite a friend');
  });
});

test('prompts for a city in place of searching when the profile has no coordinates', async () => {
  const { server } = await renderFind({ user: { ...user, lat: null, lon: null } });

  expect(screen.getByRole('button', { name: 'Choose a city' })).toBeOnTheScreen();
  expect(server.getRequests('listPlayers')).toEqual([]);
});
