import { api, definePagedEndpoint } from '../../api';

export const { useListBookingsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listBookings: definePagedEndpoint(build, {
      query: ({ tab }) => ({ url: '/bookings', params: { tab } }),
      providesTags: ['Bookings', 'Matches'],
    }),
  }),
});
