import { createApi } from '@reduxjs/toolkit/query/react';
import { axiosBaseQuery } from './axiosBaseQuery';

const UNUSED_DATA_LIFETIME_SECONDS = 10 * 60;

export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  tagTypes: [
    'Bookings',
    'Clubs',
    'Comments',
    'Courts',
    'Events',
    'Friends',
    'Matches',
    'Me',
    'Members',
    'Notifications',
    'Players',
    'Results',
    'Trophies',
  ],
  // With the default, one slow request would delay every refetch.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
