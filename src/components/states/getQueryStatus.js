const ACCESS_LOST_STATUSES = [403, 404, 410];

/** The resource is gone or no longer visible to the user, so its cached copy must not be shown. */
export function isAccessLost(error) {
  return ACCESS_LOST_STATUSES.includes(error.status);
}

/**
 * Decides what to render for an RTK Query result. Cached data outlives a failed refetch.
 * @returns {'loading' | 'error' | 'ready'}
 */
export function getQueryStatus(query) {
  const hasFailed = query.isError && !query.isFetching;
  if (query.currentData === undefined) {
    return hasFailed ? 'error' : 'loading';
  }
  return hasFailed && isAccessLost(query.error) ? 'error' : 'ready';
}
