import { api, definePagedEndpoint } from '../../api';

export const { useListPlayersInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Pages of `import('../../api/apiTypes').PlayerListItem`. */
    listPlayers: definePagedEndpoint(build, {
      query: (filters) => ({ url: '/players', params: filters }),
      // `nextSharedTime` avoids the caller's matches.
      providesTags: ['Players', 'Matches'],
    }),
  }),
});
