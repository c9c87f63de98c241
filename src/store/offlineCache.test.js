import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPage, createTestEnvironment, createTestUser } from '../../test';
import { createTestHome } from '../../test/fixtures/home';
import { createTestNotification } from '../../test/fixtures/notifications';
import { api } from '../api';
import { markNotificationDisplayed } from '../features/notifications';
import { MAX_OFFLINE_QUERY_COUNT } from './offlineCache';
import { selectAppearance, setAppearance } from './preferencesSlice';
import { endSession, startSession } from './sessionSlice';

const home = createTestHome();

function runQuery(store, endpointName, queryArgument, options) {
  return store.dispatch(
    api.endpoints[endpointName].initiate(queryArgument, {
      subscribe: false,
      forceRefetch: true,
      ...options,
    }),
  );
}

function selectQuery(store, endpointName, queryArgument) {
  return api.endpoints[endpointName].select(queryArgument)(store.getState());
}

async function createEnvironmentWithCachedHome() {
  const environment = await createTestEnvironment({ responses: { getHome: home } });
  await runQuery(environment.store, 'getHome');
  return environment;
}

async function overfillCacheWithPlayers(store) {
  for (let index = 0; index < MAX_OFFLINE_QUERY_COUNT + 5; index++) {
    await runQuery(store, 'getPlayer', { id: `player-${index}` });
  }
}

async function restartOffline(persistor) {
  await persistor.flush();
  return (await createTestEnvironment({ isOffline: true })).store;
}

test('restores a response after a cold start', async () => {
  const { persistor } = await createEnvironmentWithCachedHome();
  expect(selectQuery(await restartOffline(persistor), 'getHome').data).toEqual(home);
});

test('restores an entry that was saved during a refetch as fulfilled', async () => {
  const { store, server, persistor } = await createEnvironmentWithCachedHome();
  await new Promise((resolve) => {
    server.setResponse('getHome', () => new Promise(() => resolve()));
    runQuery(store, 'getHome');
  });
  expect(selectQuery(await restartOffline(persistor), 'getHome')).toMatchObject({
    status: 'fulfilled',
    data: home,
  });
});

test('restores an entry whose refetch failed as fulfilled', async () => {
  const { store, server, persistor } = await createEnvironmentWithCachedHome();
  server.setOffline(true);
  await runQuery(store, 'getHome');
  expect(selectQuery(await restartOffline(persistor), 'getHome')).toMatchObject({
    status: 'fulfilled',
    data: home,
  });
});

test('keeps an unsubscribed entry when its tag is invalidated', async () => {
  const { store } = await createEnvironmentWithCachedHome();
  store.dispatch(api.util.invalidateTags(['Matches']));
  expect(selectQuery(store, 'getHome').data).toEqual(home);
});

test('stores only the first page of a list', async () => {
  const firstPage = createPage([createTestNotification()], 'second-page');
  const listNotifications = ({ query }) => (query.cursor ? createPage([]) : firstPage);
  const { store, persistor } = await createTestEnvironment({ responses: { listNotifications } });
  await runQuery(store, 'listNotifications');
  await runQuery(store, 'listNotifications', undefined, { direction: 'forward' });
  expect(selectQuery(store, 'listNotifications').data.pages).toHaveLength(2);

  const restartedStore = await restartOffline(persistor);
  expect(selectQuery(restartedStore, 'listNotifications').data.pages).toEqual([firstPage]);
});

test('stores at most MAX_OFFLINE_QUERY_COUNT entries', async () => {
  const { store, persistor } = await createTestEnvironment({ responses: { getPlayer: {} } });
  await overfillCacheWithPlayers(store);
  const { queries } = (await restartOffline(persistor)).getState().api;
  expect(Object.keys(queries)).toHaveLength(MAX_OFFLINE_QUERY_COUNT);
});

test('keeps Home when newer responses of another endpoint fill the cache', async () => {
  const { store, server, persistor } = await createEnvironmentWithCachedHome();
  server.setResponse('getPlayer', {});
  await overfillCacheWithPlayers(store);
  expect(selectQuery(await restartOffline(persistor), 'getHome').data).toEqual(home);
});

test('leaves out a response that is too large for the storage', async () => {
  const getPlayer = { description: 'x'.repeat(1_000_000) };
  const { store, persistor } = await createTestEnvironment({ responses: { getPlayer } });
  await runQuery(store, 'getPlayer', { id: 'large' });
  expect((await restartOffline(persistor)).getState().api.queries).toEqual({});
});

test('leaves nothing of the account in storage after sign-out', async () => {
  const { store, persistor } = await createEnvironmentWithCachedHome();
  store.dispatch(markNotificationDisplayed('notification-1'));
  await persistor.flush();
  store.dispatch(endSession());
  await persistor.flush();
  const storedValues = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedValues)).not.toMatch(
    /test-token|Lucía|upcomingMatches|notification-1/,
  );
});

test('starts a session with an empty cache', async () => {
  const { store } = await createEnvironmentWithCachedHome();
  store.dispatch(startSession({ token: 'new-token', user: createTestUser({ id: 'user-marcos' }) }));
  expect(store.getState().api.queries).toEqual({});
});

test("keeps the phone's preferences after sign-out", async () => {
  const { store, persistor } = await createTestEnvironment();
  store.dispatch(setAppearance('dark'));
  store.dispatch(endSession());
  expect(selectAppearance((await restartOffline(persistor)).getState())).toBe('dark');
});
