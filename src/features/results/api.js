import { api, definePagedEndpoint } from '../../api';

export const { useListResultsInfiniteQuery, useListOpponentsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listResults: definePagedEndpoint(build, {
      query: ({ opponentId }) => ({ url: '/results', params: { opponentId } }),
      providesTags: ['Results'],
    }),
    listOpponents: definePagedEndpoint(build, {
      query: ({ name }) => ({ url: '/opponents', params: { name } }),
      providesTags: ['Results'],
    }),
  }),
});
