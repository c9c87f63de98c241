import { api, definePagedEndpoint } from '../../api';

export const {
  useListFriendsInfiniteQuery,
  useListFriendRequestsInfiniteQuery,
  useListFriendCandidatesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listFriends: definePagedEndpoint(build, {
      query: (params) => ({ url: '/friends', params }),
      providesTags: ['Friends'],
    }),
    listFriendRequests: definePagedEndpoint(build, {
      query: () => ({ url: '/friend-requests', params: { limit: 5 } }),
      providesTags: ['Friends'],
    }),
    listFriendCandidates: definePagedEndpoint(build, {
      query: (params) => ({ url: '/friend-candidates', params }),
      providesTags: ['Friends'],
    }),
  }),
});
