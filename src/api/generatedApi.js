// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'Me',
  'Matches',
  'Results',
  'Events',
  'Friends',
  'Comments',
  'Notifications',
  'Players',
];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      createChallenge: build.mutation({
        query: (queryArg) => ({
          url: `/auth/challenges`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      createSession: build.mutation({
        query: (queryArg) => ({
          url: `/auth/session`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      deleteSession: build.mutation({
        query: () => ({ url: `/auth/session`, method: 'DELETE' }),
        invalidatesTags: [],
      }),
      createRecoveryCode: build.mutation({
        query: () => ({ url: `/me/recovery-code`, method: 'POST' }),
        invalidatesTags: ['Me'],
      }),
      listCities: build.query({
        query: (queryArg) => ({
          url: `/cities`,
          params: {
            query: queryArg.query,
            timeZone: queryArg.timeZone,
          },
        }),
        providesTags: [],
      }),
      getHome: build.query({
        query: () => ({ url: `/home` }),
        providesTags: [
          'Me',
          'Matches',
          'Results',
          'Events',
          'Friends',
          'Comments',
          'Notifications',
        ],
      }),
      getUnreadCounts: build.query({
        query: () => ({ url: `/notifications/unread-counts` }),
        providesTags: ['Notifications'],
      }),
      markNotificationsRead: build.mutation({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Notifications'],
      }),
      getPlayer: build.query({
        query: (queryArg) => ({
          url: `/players/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Players', 'Friends'],
      }),
      getMe: build.query({
        query: () => ({ url: `/me` }),
        providesTags: ['Me'],
      }),
      updateProfile: build.mutation({
        query: (queryArg) => ({
          url: `/me/profile`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['Me', 'Players', 'Matches', 'Results', 'Events'],
      }),
      updateSettings: build.mutation({
        query: (queryArg) => ({
          url: `/me/settings`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Me', 'Players', 'Matches', 'Results', 'Events', 'Notifications'],
      }),
      updatePushToken: build.mutation({
        query: (queryArg) => ({
          url: `/me/push-token`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export const {
  useGetHealthQuery,
  useCreateChallengeMutation,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useCreateRecoveryCodeMutation,
  useListCitiesQuery,
  useGetHomeQuery,
  useGetUnreadCountsQuery,
  useMarkNotificationsReadMutation,
  useGetPlayerQuery,
  useGetMeQuery,
  useUpdateProfileMutation,
  useUpdateSettingsMutation,
  useUpdatePushTokenMutation,
} = injectedRtkApi;
