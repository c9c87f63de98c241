import { api, definePagedEndpoint } from '../../api';

export const bookingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBookings: definePagedEndpoint(build, {
      query: ({ tab }) => ({ url: '/bookings', params: { tab } }),
      providesTags: ['Bookings', 'Matches'],
    }),
  }),
});

export const { useListBookingsInfiniteQuery } = bookingsApi;
