import { api, definePagedEndpoint } from '../../api';

export const {
  useListClubsInfiniteQuery,
  useListClubRequestsInfiniteQuery,
  useListMyJoinRequestsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => {
    function defineList(url) {
      return definePagedEndpoint(build, { query: () => ({ url }), providesTags: ['Clubs'] });
    }
    return {
      listClubs: defineList('/clubs'),
      listClubRequests: defineList('/club-requests'),
      listMyJoinRequests: defineList('/me/join-requests'),
    };
  },
});
