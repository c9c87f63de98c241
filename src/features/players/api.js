import { api, definePagedEndpoint } from '../../api';

export const { useListPlayersInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Pages of `import('../../api/apiTypes').PlayerListItem`. */
    listPlayers: definePagedEndpoint(build, {
      query: (filters) => ({ url: '/players', params: filters }),
      providesTags: ['Players'],
    }),
  }),
});
