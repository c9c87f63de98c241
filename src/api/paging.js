/**
 * Defines an infinite query over an operation that takes `cursor` and returns
 * `{ items, nextCursor }`. `query` maps the hook's argument to `{ url, params }`.
 */
export function definePagedEndpoint(build, { query, ...endpointOptions }) {
  return build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => {
      const request = query(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam } };
    },
    ...endpointOptions,
  });
}

export function getPagedItems(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
