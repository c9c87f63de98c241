import { api, definePagedEndpoint } from '../../api';

export const { useListBlockedPlayersInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listBlockedPlayers: definePagedEndpoint(build, {
      query: () => ({ url: '/blocks' }),
      providesTags: ['Friends'],
    }),
  }),
});
