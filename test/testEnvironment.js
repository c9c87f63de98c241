import axios from 'axios';
import i18next from 'i18next';
import { api } from '../src/api';
import { backgroundTasks, featureLocales, featureReducers } from '../src/features/registry';
import { initializeI18n } from '../src/i18n';
import { syncLanguageWithStore } from '../src/i18n/syncLanguageWithStore';
import { createStore } from '../src/store/createStore';
import { createFakeApiServer } from './fakeApiServer';
import { createFakeServices } from './fakeServices';
import { createFakeSocket } from './fakeSocket';
import { createTestUser } from './fixtures/users';

const openStores = [];

initializeI18n(featureLocales);

// Cache timers would keep Jest running, and a late storage write would reach the next test.
afterEach(async () => {
  for (const { store, persistor } of openStores.splice(0)) {
    persistor.pause();
    await persistor.flush();
    store.dispatch(api.util.resetApiState());
  }
});

/**
 * Creates the real store over a fake server, socket and services. `user: null` is signed out. A
 * second call in one test is a cold start: it loads what the first one stored.
 */
export async function createTestEnvironment({
  language = 'en',
  user = createTestUser({ locale: language }),
  responses,
  services: serviceOverrides,
  isOffline = false,
  state,
} = {}) {
  const server = createFakeApiServer({ getMe: user, ...responses });
  server.setOffline(isOffline);
  axios.defaults.adapter = server.handleAxiosRequest;

  const socket = createFakeSocket();
  const services = createFakeServices({ createSocket: jest.fn(() => socket), ...serviceOverrides });

  await i18next.changeLanguage(language);
  const { store, persistor, rehydration } = createStore({
    services,
    featureReducers,
    backgroundTasks,
    preloadedState: {
      session: { token: user && 'test-token', user },
      connectivity: { isNetworkConnected: true, isServerReachable: !isOffline },
      ...state,
    },
  });
  syncLanguageWithStore(store);
  openStores.push({ store, persistor });
  await rehydration;

  return { server, socket, services, store, persistor, rehydration };
}
