import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { api } from '../api';
import { connectivitySlice } from './connectivitySlice';
import { offlineCacheMiddleware, offlineCacheTransform } from './offlineCache';
import { pendingLinkSlice } from './pendingLinkSlice';
import { preferencesSlice } from './preferencesSlice';
import { endSession, sessionSlice, startSession } from './sessionSlice';

const CACHE_WRITE_INTERVAL_MS = 250;
// With a timeout, a slow read would start from the initial state and overwrite the stored session.
const STORAGE_OPTIONS = { storage: AsyncStorage, timeout: 0 };

function resetOnSignOut(reducer) {
  return (state, action) => reducer(endSession.match(action) ? undefined : state, action);
}

function createRootReducer(featureReducers) {
  const apiReducer = persistReducer(
    {
      ...STORAGE_OPTIONS,
      key: 'apiCache',
      whitelist: ['queries'],
      transforms: [offlineCacheTransform],
      throttle: CACHE_WRITE_INTERVAL_MS,
    },
    api.reducer,
  );
  const accountReducers = Object.fromEntries(
    Object.entries(featureReducers).map(([name, reducer]) => [name, resetOnSignOut(reducer)]),
  );
  return persistReducer(
    { ...STORAGE_OPTIONS, key: 'root', blacklist: [api.reducerPath, 'connectivity'] },
    combineReducers({
      [api.reducerPath]: apiReducer,
      connectivity: connectivitySlice.reducer,
      pendingLink: resetOnSignOut(pendingLinkSlice.reducer),
      preferences: preferencesSlice.reducer,
      session: sessionSlice.reducer,
      ...accountReducers,
    }),
  );
}

/** The returned `rehydration` promise resolves when the stored state is loaded. */
export function createStore({ services, featureReducers, backgroundTasks, preloadedState }) {
  const listenerMiddleware = createListenerMiddleware();
  listenerMiddleware.startListening({
    // The cache is written after the session, so it outlives a sign-out if the app is killed in between.
    matcher: isAnyOf(endSession, startSession),
    effect: (action, { dispatch }) => dispatch(api.util.resetApiState()),
  });

  const store = configureStore({
    reducer: createRootReducer(featureReducers),
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, backgroundTasks } },
        // Both development checks traverse the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listenerMiddleware.middleware, offlineCacheMiddleware, api.middleware),
  });
  let persistor;
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, persistor, rehydration };
}
