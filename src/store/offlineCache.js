import { createTransform } from 'redux-persist';
import { api } from '../api';

export const MAX_OFFLINE_QUERY_COUNT = 150;
// Android's storage cannot read back a value over 2 MB.
const MAX_OFFLINE_CACHE_LENGTH = 900_000;

/**
 * Takes the newest entry of every endpoint, then the second newest, and so on, so that opening many
 * profiles or typing many searches does not evict Home.
 */
function listRetainedEntries(queries) {
  const newestEntries = Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined)
    .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp);
  const entryCountByEndpoint = {};
  const entriesByRank = [];
  for (const [cacheKey, entry] of newestEntries) {
    const rank = entryCountByEndpoint[entry.endpointName] ?? 0;
    entryCountByEndpoint[entry.endpointName] = rank + 1;
    entriesByRank[rank] ??= [];
    entriesByRank[rank].push([cacheKey, entry]);
  }
  return entriesByRank.flat().slice(0, MAX_OFFLINE_QUERY_COUNT);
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
  for (const [cacheKey, entry] of listRetainedEntries(queries)) {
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
 * focus and reconnect. This keeps recent entries for offline use; each is refetched on mount.
 */
export const offlineCacheMiddleware = (store) => (next) => (action) => {
  const isRetainedEntryRemoval =
    action.type === `${api.reducerPath}/queries/removeQueryResult` &&
    listRetainedEntries(store.getState()[api.reducerPath].queries).some(
      ([cacheKey]) => cacheKey === action.payload.queryCacheKey,
    );
  return isRetainedEntryRemoval ? action : next(action);
};
