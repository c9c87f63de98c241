import { api, definePagedEndpoint } from '../../api';

export const { useListMatchesInfiniteQuery, useListOpenMatchesInfiniteQuery } = api.injectEndpoints(
  {
    endpoints: (build) => ({
      listMatches: definePagedEndpoint(build, {
        query: ({ tab }) => ({ url: '/matches', params: { tab } }),
        providesTags: ['Matches'],
      }),
      listOpenMatches: definePagedEndpoint(build, {
        query: () => ({ url: '/open-matches' }),
        providesTags: ['Matches', 'Me'],
      }),
    }),
  },
);
