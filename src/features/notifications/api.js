import { api, definePagedEndpoint } from '../../api';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: definePagedEndpoint(build, {
      query: () => ({ url: '/notifications' }),
      providesTags: ['Notifications'],
    }),
    // The server names the route that each action button posts to.
    runNotificationAction: build.mutation({
      query: ({ path, body }) => ({ url: path, method: 'POST', body }),
      invalidatesTags: ['Notifications', 'Matches', 'Results', 'Bookings', 'Friends', 'Players'],
    }),
  }),
});

export const { useListNotificationsInfiniteQuery, useRunNotificationActionMutation } =
  notificationsApi;
