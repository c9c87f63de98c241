import { api, definePagedEndpoint } from '../../api';

export const { useListRankingInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listRanking: definePagedEndpoint(build, {
      query: ({ scope, start }) => ({ url: '/ranking', params: { scope, start } }),
      providesTags: ['Results', 'Me'],
    }),
  }),
});
