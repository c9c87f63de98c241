import { createTransform } from 'redux-persist';
import { api } from '../api';

export const MAX_OFFLINE_QUERY_COUNT = 80;
// Android's storage cannot read back a value over 2 MB.
const MAX_OFFLINE_CACHE_LENGTH = 900_000;

function listNewestEntries(queries) {
  return Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined)
    .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
    .slice(0, MAX_OFFLINE_QUERY_COUNT);
}

function keepFirstPage(data) {
  if (!data?.pageParams) {
    return data;
  }
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

// An entry saved during a refetch, or after a failed one, is restored as its last response.
function convertToFulfilledEntry(entry) {
  return { ...entry, status: 'fulfilled', error: undefined, data: keepFirstPage(entry.data) };
}

function selectPersistedQueries(queries) {
  const persistedQueries = {};
  let remainingLength = MAX_OFFLINE_CACHE_LENGTH;
  for (const [cacheKey, entry] of listNewestEntries(queries)) {
    const persistedEntry = convertToFulfilledEntry(entry);
    const entryLength = JSON.stringify(persistedEntry).length;
    if (entryLength <= remainingLength) {
      persistedQueries[cacheKey] = persistedEntry;
      remainingLength -= entryLength;
    }
  }
  return persistedQueries;
}

export const offlineCacheTransform = createTransform(selectPersistedQueries, null, {
  whitelist: ['queries'],
});

/**
 * RTK Query removes an entry with no subscriber when it expires or is invalidated, and on every
 * focus and reconnect. This keeps the newest entries for offline use; each is refetched on mount.
 */
export const offlineCacheMiddleware = (store) => (next) => (action) => {
  const isRetainedEntryRemoval =
    action.type === `${api.reducerPath}/queries/removeQueryResult` &&
    listNewestEntries(store.getState()[api.reducerPath].queries).some(
      ([cacheKey]) => cacheKey === action.payload.queryCacheKey,
    );
  return isRetainedEntryRemoval ? action : next(action);
};
