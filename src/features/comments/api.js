import { api, definePagedEndpoint } from '../../api';

export const commentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listComments: definePagedEndpoint(build, {
      query: ({ matchId }) => ({ url: `/matches/${matchId}/comments` }),
      providesTags: ['Comments'],
    }),
  }),
});

export const { useListCommentsInfiniteQuery } = commentsApi;
