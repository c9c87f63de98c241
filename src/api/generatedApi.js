// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'Me',
  'Bookings',
  'Courts',
  'Matches',
  'Members',
  'Clubs',
  'Events',
  'Comments',
  'Friends',
  'Players',
  'Notifications',
  'Results',
  'Trophies',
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
      deleteAccount: build.mutation({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: [],
      }),
      getMe: build.query({
        query: () => ({ url: `/me` }),
        providesTags: ['Me'],
      }),
      getContact: build.query({
        query: () => ({ url: `/contact` }),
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
      getDaySlots: build.query({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/slots`,
          params: {
            day: queryArg.day,
          },
        }),
        providesTags: ['Bookings', 'Courts'],
      }),
      getBookingsOverview: build.query({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/bookings-overview`,
          params: {
            day: queryArg.day,
          },
        }),
        providesTags: ['Bookings', 'Courts'],
      }),
      createBooking: build.mutation({
        query: (queryArg) => ({
          url: `/bookings`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Bookings'],
      }),
      cancelBooking: build.mutation({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Bookings', 'Matches'],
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
      createClubInvitation: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/invitations`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Members'],
      }),
      getClubInvitation: build.query({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
        }),
        providesTags: ['Members'],
      }),
      revokeClubInvitation: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Members'],
      }),
      renewClubInvitation: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/invitations/${encodeURIComponent(String(queryArg.invitationId))}/renew`,
          method: 'POST',
        }),
        invalidatesTags: ['Members'],
      }),
      renewExpiredClubInvitations: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/invitation-renewals`,
          method: 'POST',
        }),
        invalidatesTags: ['Members'],
      }),
      decideJoinRequest: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/join-requests/${encodeURIComponent(String(queryArg.requestId))}/decision`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Members'],
      }),
      decideAllJoinRequests: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/join-request-decisions`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Members'],
      }),
      getClubInvite: build.query({
        query: (queryArg) => ({
          url: `/club-invites/${encodeURIComponent(String(queryArg.code))}`,
        }),
        providesTags: ['Clubs'],
      }),
      acceptClubInvite: build.mutation({
        query: (queryArg) => ({
          url: `/club-invites/${encodeURIComponent(String(queryArg.code))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['Clubs', 'Members'],
      }),
      createClubRequest: build.mutation({
        query: (queryArg) => ({
          url: `/club-requests`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Clubs'],
      }),
      getClub: build.query({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Clubs'],
      }),
      updateClub: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Clubs', 'Events', 'Bookings'],
      }),
      getClubDashboard: build.query({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/dashboard`,
        }),
        providesTags: ['Clubs', 'Members'],
      }),
      replaceJoinCode: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/join-code`,
          method: 'POST',
        }),
        invalidatesTags: ['Members'],
      }),
      createComment: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/comments`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Comments'],
      }),
      deleteComment: build.mutation({
        query: (queryArg) => ({
          url: `/comments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Comments'],
      }),
      listCourts: build.query({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/courts`,
        }),
        providesTags: ['Courts'],
      }),
      createCourt: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/courts`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Courts'],
      }),
      updateCourt: build.mutation({
        query: (queryArg) => ({
          url: `/courts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Courts'],
      }),
      previewCourt: build.query({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/court-preview`,
          params: {
            courtId: queryArg.courtId,
            openFrom: queryArg.openFrom,
            openTo: queryArg.openTo,
            slotMinutes: queryArg.slotMinutes,
            active: queryArg.active,
          },
        }),
        providesTags: ['Bookings'],
      }),
      listClosures: build.query({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/closures`,
        }),
        providesTags: ['Courts'],
      }),
      createClosure: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/closures`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Courts', 'Bookings'],
      }),
      previewClosure: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/closures/preview`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      deleteClosure: build.mutation({
        query: (queryArg) => ({
          url: `/closures/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
          params: {
            periodId: queryArg.periodId,
          },
        }),
        invalidatesTags: ['Courts'],
      }),
      getNearestEvent: build.query({
        query: (queryArg) => ({
          url: `/nearest-event`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
            kind: queryArg.kind,
            dates: queryArg.dates,
            query: queryArg.query,
          },
        }),
        providesTags: ['Events'],
      }),
      getEventMap: build.query({
        query: (queryArg) => ({
          url: `/event-map`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
            km: queryArg.km,
            kind: queryArg.kind,
            dates: queryArg.dates,
            query: queryArg.query,
            saved: queryArg.saved,
          },
        }),
        providesTags: ['Events', 'Clubs'],
      }),
      getEvent: build.query({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Events'],
      }),
      updateEvent: build.mutation({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['Events'],
      }),
      cancelEvent: build.mutation({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['Events'],
      }),
      saveEvent: build.mutation({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/save`,
          method: 'PUT',
        }),
        invalidatesTags: ['Events'],
      }),
      unsaveEvent: build.mutation({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/save`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Events'],
      }),
      createEventCalendarLink: build.mutation({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}/calendar-link`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      createEvent: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/events`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Events'],
      }),
      listFriendSuggestions: build.query({
        query: () => ({ url: `/friend-suggestions` }),
        providesTags: ['Friends'],
      }),
      addFriend: build.mutation({
        query: (queryArg) => ({
          url: `/friends/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['Friends', 'Players', 'Matches', 'Events', 'Notifications'],
      }),
      removeFriend: build.mutation({
        query: (queryArg) => ({
          url: `/friends/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Friends', 'Players', 'Matches', 'Events', 'Notifications'],
      }),
      acceptFriendRequest: build.mutation({
        query: (queryArg) => ({
          url: `/friends/${encodeURIComponent(String(queryArg.userId))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['Friends', 'Players', 'Matches', 'Events', 'Notifications'],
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
      getMatchInvite: build.query({
        query: (queryArg) => ({
          url: `/invites/${encodeURIComponent(String(queryArg.code))}`,
        }),
        providesTags: ['Matches'],
      }),
      acceptMatchInvite: build.mutation({
        query: (queryArg) => ({
          url: `/invites/${encodeURIComponent(String(queryArg.code))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['Matches'],
      }),
      resolveInviteCode: build.query({
        query: (queryArg) => ({
          url: `/codes/${encodeURIComponent(String(queryArg.code))}`,
        }),
        providesTags: [],
      }),
      scheduleMatch: build.mutation({
        query: (queryArg) => ({
          url: `/matches`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Matches', 'Bookings'],
      }),
      getMatch: build.query({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Matches'],
      }),
      acceptMatch: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['Matches', 'Bookings', 'Notifications'],
      }),
      declineMatch: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['Matches', 'Bookings', 'Notifications'],
      }),
      cancelMatch: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['Matches', 'Bookings', 'Notifications'],
      }),
      createProposal: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/proposals`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Matches', 'Notifications'],
      }),
      acceptProposal: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/proposals/${encodeURIComponent(String(queryArg.proposalId))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['Matches', 'Bookings', 'Notifications'],
      }),
      declineProposal: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/proposals/${encodeURIComponent(String(queryArg.proposalId))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['Matches', 'Bookings', 'Notifications'],
      }),
      withdrawProposal: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/proposals/${encodeURIComponent(String(queryArg.proposalId))}/withdraw`,
          method: 'POST',
        }),
        invalidatesTags: ['Matches', 'Bookings', 'Notifications'],
      }),
      listAddableCourts: build.query({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/courts`,
        }),
        providesTags: ['Matches', 'Bookings'],
      }),
      addMatchCourt: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/courts`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Matches', 'Bookings'],
      }),
      createMatchCalendarLink: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/calendar-links`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      getMatchSuggestions: build.query({
        query: (queryArg) => ({
          url: `/match-suggestions`,
          params: {
            opponentId: queryArg.opponentId,
          },
        }),
        providesTags: ['Matches', 'Bookings', 'Me'],
      }),
      listMatchOpponents: build.query({
        query: (queryArg) => ({
          url: `/match-opponents`,
          params: {
            name: queryArg.name,
          },
        }),
        providesTags: ['Players'],
      }),
      listMatchCourts: build.query({
        query: (queryArg) => ({
          url: `/match-courts`,
          params: {
            scheduledAt: queryArg.scheduledAt,
          },
        }),
        providesTags: ['Bookings'],
      }),
      addMembers: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/members`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Members'],
      }),
      getMember: build.query({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        }),
        providesTags: ['Members'],
      }),
      updateMember: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Members', 'Clubs'],
      }),
      removeMember: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Members', 'Clubs', 'Bookings', 'Matches'],
      }),
      exportMembers: build.mutation({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/member-exports`,
          method: 'POST',
        }),
        invalidatesTags: [],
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
      listPrizes: build.query({
        query: () => ({ url: `/prizes` }),
        providesTags: ['Trophies'],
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
      submitResult: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/result`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Matches', 'Notifications'],
      }),
      editResult: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/result`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['Matches'],
      }),
      validateResult: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/validate`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Matches', 'Results', 'Trophies', 'Me', 'Players', 'Notifications'],
      }),
      reportNotPlayed: build.mutation({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/not-played`,
          method: 'POST',
        }),
        invalidatesTags: ['Matches', 'Notifications'],
      }),
      blockPlayer: build.mutation({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
        }),
        invalidatesTags: [
          'Friends',
          'Players',
          'Matches',
          'Results',
          'Bookings',
          'Events',
          'Comments',
          'Notifications',
        ],
      }),
      unblockPlayer: build.mutation({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [
          'Friends',
          'Players',
          'Matches',
          'Results',
          'Bookings',
          'Events',
          'Comments',
          'Notifications',
        ],
      }),
      createReport: build.mutation({
        query: (queryArg) => ({
          url: `/reports`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getPlayerStats: build.query({
        query: (queryArg) => ({
          url: `/players/${encodeURIComponent(String(queryArg.id))}/stats`,
        }),
        providesTags: ['Results', 'Me'],
      }),
      listPlayerTrophies: build.query({
        query: (queryArg) => ({
          url: `/players/${encodeURIComponent(String(queryArg.id))}/trophies`,
        }),
        providesTags: ['Trophies'],
      }),
      markTrophiesSeen: build.mutation({
        query: (queryArg) => ({
          url: `/me/trophies/seen`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Trophies'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export const {
  useGetHealthQuery,
  useDeleteAccountMutation,
  useGetMeQuery,
  useGetContactQuery,
  useCreateChallengeMutation,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useCreateRecoveryCodeMutation,
  useGetDaySlotsQuery,
  useGetBookingsOverviewQuery,
  useCreateBookingMutation,
  useCancelBookingMutation,
  useListCitiesQuery,
  useCreateClubInvitationMutation,
  useGetClubInvitationQuery,
  useRevokeClubInvitationMutation,
  useRenewClubInvitationMutation,
  useRenewExpiredClubInvitationsMutation,
  useDecideJoinRequestMutation,
  useDecideAllJoinRequestsMutation,
  useGetClubInviteQuery,
  useAcceptClubInviteMutation,
  useCreateClubRequestMutation,
  useGetClubQuery,
  useUpdateClubMutation,
  useGetClubDashboardQuery,
  useReplaceJoinCodeMutation,
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useListCourtsQuery,
  useCreateCourtMutation,
  useUpdateCourtMutation,
  usePreviewCourtQuery,
  useListClosuresQuery,
  useCreateClosureMutation,
  usePreviewClosureMutation,
  useDeleteClosureMutation,
  useGetNearestEventQuery,
  useGetEventMapQuery,
  useGetEventQuery,
  useUpdateEventMutation,
  useCancelEventMutation,
  useSaveEventMutation,
  useUnsaveEventMutation,
  useCreateEventCalendarLinkMutation,
  useCreateEventMutation,
  useListFriendSuggestionsQuery,
  useAddFriendMutation,
  useRemoveFriendMutation,
  useAcceptFriendRequestMutation,
  useGetHomeQuery,
  useGetMatchInviteQuery,
  useAcceptMatchInviteMutation,
  useResolveInviteCodeQuery,
  useScheduleMatchMutation,
  useGetMatchQuery,
  useAcceptMatchMutation,
  useDeclineMatchMutation,
  useCancelMatchMutation,
  useCreateProposalMutation,
  useAcceptProposalMutation,
  useDeclineProposalMutation,
  useWithdrawProposalMutation,
  useListAddableCourtsQuery,
  useAddMatchCourtMutation,
  useCreateMatchCalendarLinkMutation,
  useGetMatchSuggestionsQuery,
  useListMatchOpponentsQuery,
  useListMatchCourtsQuery,
  useAddMembersMutation,
  useGetMemberQuery,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useExportMembersMutation,
  useGetUnreadCountsQuery,
  useMarkNotificationsReadMutation,
  useGetPlayerQuery,
  useListPrizesQuery,
  useUpdateProfileMutation,
  useUpdateSettingsMutation,
  useUpdatePushTokenMutation,
  useSubmitResultMutation,
  useEditResultMutation,
  useValidateResultMutation,
  useReportNotPlayedMutation,
  useBlockPlayerMutation,
  useUnblockPlayerMutation,
  useCreateReportMutation,
  useGetPlayerStatsQuery,
  useListPlayerTrophiesQuery,
  useMarkTrophiesSeenMutation,
} = injectedRtkApi;
