import { api, definePagedEndpoint } from '../../api';

export const { useListFeedItemsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listFeedItems: definePagedEndpoint(build, {
      query: () => ({ url: '/feed' }),
      providesTags: ['Friends', 'Comments', 'Results'],
    }),
  }),
});
