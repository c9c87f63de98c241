// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
export type GetHealthApiResponse = /** status 200 The server is healthy. */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetMeApiResponse = /** status 200 The caller. */ User;
export type GetMeApiArg = void;
export type GetContactApiResponse = /** status 200 The contact details. */ {
  /** Null when CONTACT_EMAIL is not set. */
  email: string | null;
};
export type GetContactApiArg = void;
export type CreateChallengeApiResponse =
  /** status 200 WebAuthn options for the platform's passkey API. */ {
    challengeId: Id;
    options: {
      [key: string]: any;
    };
  };
export type CreateChallengeApiArg = {
  body: {
    purpose: 'registration' | 'authentication';
    /** With `registration`, adds the passkey to the account that owns this code. Case, spaces and hyphens are ignored. */
    recoveryCode?: string;
  };
};
export type CreateSessionApiResponse = /** status 200 The session token and its user. */ {
  token: string;
  user: User;
};
export type CreateSessionApiArg = {
  body: {
    challengeId: Id;
    credential: {
      id: string;
      [key: string]: any;
    };
  };
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type CreateRecoveryCodeApiResponse = /** status 201 The code. Only its hash is stored. */ {
  recoveryCode: string;
};
export type CreateRecoveryCodeApiArg = void;
export type GetDaySlotsApiResponse = /** status 200 The slots of the day. */ DaySlots;
export type GetDaySlotsApiArg = {
  id: Id;
  /** Club-local date. Defaults to today. */
  day?: string;
};
export type GetBookingsOverviewApiResponse =
  /** status 200 The overview of the day. */ BookingsOverview;
export type GetBookingsOverviewApiArg = {
  id: Id;
  /** Club-local date. Defaults to today. */
  day?: string;
};
export type ListBookingsApiResponse = /** status 200 A page of bookings. */ {
  items: Booking[];
  nextCursor: NextCursor;
};
export type ListBookingsApiArg = {
  /** `upcoming` has the active bookings that have not ended, soonest first; `past` has the ended and the cancelled ones, latest first. */
  tab?: 'upcoming' | 'past';
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateBookingApiResponse = /** status 201 The booking. */ Booking;
export type CreateBookingApiArg = {
  body: {
    courtId: Id;
    start: Instant;
    /** Books for this member instead of the caller. Admins only. */
    memberId?: string;
  };
};
export type CancelBookingApiResponse = /** status 200 The cancelled booking. */ Booking;
export type CancelBookingApiArg = {
  id: Id;
  body: {
    /** Required to cancel as an admin. The member reads it. */
    reason?: string;
  };
};
export type ListCitiesApiResponse =
  /** status 200 At most 8 suggestions, named in the caller's locale. There is no second page. */ {
    items: City[];
    nextCursor: NextCursor;
  };
export type ListCitiesApiArg = {
  query: string;
  timeZone?: TimeZoneName;
};
export type ListClubInvitationsApiResponse =
  /** status 200 A page of invitations */ ClubInvitationPage;
export type ListClubInvitationsApiArg = {
  id: Id;
  name?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateClubInvitationApiResponse = /** status 201 The invitation */ ClubInvitation;
export type CreateClubInvitationApiArg = {
  id: Id;
  body: {
    name: string;
    memberNumber?: string;
  };
};
export type GetClubInvitationApiResponse = /** status 200 The invitation */ ClubInvitation;
export type GetClubInvitationApiArg = {
  id: Id;
  invitationId: Id;
};
export type RevokeClubInvitationApiResponse = unknown;
export type RevokeClubInvitationApiArg = {
  id: Id;
  invitationId: Id;
};
export type RenewClubInvitationApiResponse = /** status 200 The invitation */ ClubInvitation;
export type RenewClubInvitationApiArg = {
  id: Id;
  invitationId: Id;
};
export type RenewExpiredClubInvitationsApiResponse =
  /** status 200 The number of renewed invitations */ {
    renewedCount: number;
  };
export type RenewExpiredClubInvitationsApiArg = {
  id: Id;
};
export type ListJoinRequestsApiResponse = /** status 200 A page of join requests */ JoinRequestPage;
export type ListJoinRequestsApiArg = {
  id: Id;
  name?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type DecideJoinRequestApiResponse = unknown;
export type DecideJoinRequestApiArg = {
  id: Id;
  requestId: Id;
  body: {
    decision: 'approve' | 'reject';
    /** The matching invitation that an approval settles, or null for none. Defaults to the only matching invitation. */
    invitationId?: string | null;
  };
};
export type DecideAllJoinRequestsApiResponse = /** status 200 The number of decided requests */ {
  decidedCount: number;
};
export type DecideAllJoinRequestsApiArg = {
  id: Id;
  body: {
    decision: 'approve' | 'reject';
    /** createdAt of the newest request that the admin saw. Later ones stay. */
    createdUntil: string;
  };
};
export type ListMyJoinRequestsApiResponse =
  /** status 200 A page of join requests */ OwnJoinRequestPage;
export type ListMyJoinRequestsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetClubInviteApiResponse = /** status 200 The invite */ ClubInvite;
export type GetClubInviteApiArg = {
  code: string;
};
export type AcceptClubInviteApiResponse =
  /** status 200 The invite, with the caller's new membership state */ ClubInvite;
export type AcceptClubInviteApiArg = {
  code: string;
};
export type ListClubRequestsApiResponse = /** status 200 A page of requests */ ClubRequestPage;
export type ListClubRequestsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateClubRequestApiResponse = /** status 201 The pending request */ ClubRequest;
export type CreateClubRequestApiArg = {
  body: {
    clubName: string;
    city: string;
    cityId?: NullableCityId;
    role: string;
    /** An email address or a phone number */
    contactDetails: string;
    message?: string;
  };
};
export type ListClubsApiResponse = /** status 200 A page of clubs */ ClubPage;
export type ListClubsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetClubApiResponse = /** status 200 The club */ Club;
export type GetClubApiArg = {
  id: Id;
};
export type UpdateClubApiResponse = /** status 200 The updated club */ Club;
export type UpdateClubApiArg = {
  id: Id;
  body: {
    name?: string;
    address?: string;
    lat?: number;
    lon?: number;
  };
};
export type GetClubDashboardApiResponse = /** status 200 The dashboard */ ClubDashboard;
export type GetClubDashboardApiArg = {
  id: Id;
};
export type ReplaceJoinCodeApiResponse =
  /** status 200 The dashboard, with the new code */ ClubDashboard;
export type ReplaceJoinCodeApiArg = {
  id: Id;
};
export type ListCommentsApiResponse = /** status 200 A page of comments. */ CommentPage;
export type ListCommentsApiArg = {
  id: Id;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateCommentApiResponse = /** status 201 The comment. */ Comment;
export type CreateCommentApiArg = {
  id: Id;
  /** A repeated request with the same key returns what the first one created. */
  'Idempotency-Key'?: string;
  body: {
    text: string;
  };
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  id: Id;
};
export type ListCourtsApiResponse = /** status 200 Every court, in one page. */ {
  items: Court[];
  nextCursor: NextCursor;
};
export type ListCourtsApiArg = {
  id: Id;
};
export type CreateCourtApiResponse = /** status 201 The court. */ Court;
export type CreateCourtApiArg = {
  id: Id;
  body: CourtFields & object;
};
export type UpdateCourtApiResponse = /** status 200 The court. */ Court;
export type UpdateCourtApiArg = {
  id: Id;
  body: CourtFields;
};
export type PreviewCourtApiResponse = /** status 200 The slots of one day. */ CourtPreview;
export type PreviewCourtApiArg = {
  id: Id;
  /** The court that is being edited. */
  courtId?: Id;
  openFrom: OpeningTime;
  openTo: OpeningTime;
  slotMinutes: SlotMinutes;
  active?: boolean;
};
export type ListClosuresApiResponse = /** status 200 Every such closure, in one page. */ {
  items: Closure[];
  nextCursor: NextCursor;
};
export type ListClosuresApiArg = {
  id: Id;
};
export type CreateClosureApiResponse =
  /** status 201 The closure, with its first period. */ Closure;
export type CreateClosureApiArg = {
  id: Id;
  body: ClosureInput;
};
export type PreviewClosureApiResponse = /** status 200 The effect of the closure. */ {
  affectedBookingCount: number;
};
export type PreviewClosureApiArg = {
  id: Id;
  body: ClosureInput;
};
export type DeleteClosureApiResponse = unknown;
export type DeleteClosureApiArg = {
  id: Id;
  /** Reopens only this week of a weekly closure. */
  periodId?: Id;
};
export type ListEventsApiResponse = /** status 200 One page of events. */ EventPage;
export type ListEventsApiArg = {
  /** Goes with `lon`. Defaults to the profile's coordinates. */
  lat?: number;
  lon?: number;
  /** Defaults to the profile's radius. */
  km?: number;
  kind?: EventKind;
  dates?: 'weekend' | 'next30Days';
  /** Words to find in the title, the description or the club's name. */
  query?: string;
  /** Only the caller's saved events, at any distance. */
  saved?: boolean;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetNearestEventApiResponse =
  /** status 200 The event's location, or null when there is none. */ {
    location: {
      city: string;
      lat: number;
      lon: number;
      distanceKm: number;
    } | null;
  };
export type GetNearestEventApiArg = {
  /** Goes with `lon`. Defaults to the profile's coordinates. */
  lat?: number;
  lon?: number;
  kind?: EventKind;
  dates?: 'weekend' | 'next30Days';
  /** Words to find in the title, the description or the club's name. */
  query?: string;
};
export type GetEventMapApiResponse =
  /** status 200 The events and clubs to show as pins. */ EventMap;
export type GetEventMapApiArg = {
  /** Goes with `lon`. Defaults to the profile's coordinates. */
  lat?: number;
  lon?: number;
  /** Defaults to the profile's radius. */
  km?: number;
  kind?: EventKind;
  dates?: 'weekend' | 'next30Days';
  /** Words to find in the title, the description or the club's name. */
  query?: string;
  /** Only the caller's saved events, at any distance. */
  saved?: boolean;
};
export type GetEventApiResponse = /** status 200 The event. */ EventDetail;
export type GetEventApiArg = {
  id: Id;
};
export type UpdateEventApiResponse = /** status 200 The event. */ EventDetail;
export type UpdateEventApiArg = {
  id: Id;
  body: EventInput;
};
export type CancelEventApiResponse = /** status 200 The event. */ EventDetail;
export type CancelEventApiArg = {
  id: Id;
};
export type SaveEventApiResponse = /** status 200 The event. */ EventDetail;
export type SaveEventApiArg = {
  id: Id;
};
export type UnsaveEventApiResponse = /** status 200 The event. */ EventDetail;
export type UnsaveEventApiArg = {
  id: Id;
};
export type CreateEventCalendarLinkApiResponse = /** status 201 The URL to open. */ CalendarLink;
export type CreateEventCalendarLinkApiArg = {
  id: Id;
};
export type ListClubEventsApiResponse = /** status 200 One page of events. */ ClubEventPage;
export type ListClubEventsApiArg = {
  id: Id;
  period?: 'upcoming' | 'past';
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateEventApiResponse = /** status 201 The event. */ EventDetail;
export type CreateEventApiArg = {
  id: Id;
  /** A repeated request with the same key returns what the first one created. */
  'Idempotency-Key'?: string;
  body: EventInput;
};
export type ListFeedItemsApiResponse = /** status 200 A page of the feed. */ FeedPage;
export type ListFeedItemsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListFriendsApiResponse = /** status 200 A page of friends. */ FriendPage;
export type ListFriendsApiArg = {
  name?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListFriendRequestsApiResponse =
  /** status 200 A page of the other players. */ FriendPage;
export type ListFriendRequestsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListFriendSuggestionsApiResponse =
  /** status 200 The players, most recent first. */ FriendList;
export type ListFriendSuggestionsApiArg = void;
export type ListFriendCandidatesApiResponse = /** status 200 A page of players. */ FriendPage;
export type ListFriendCandidatesApiArg = {
  name: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type AddFriendApiResponse = /** status 200 The friendship after the call. */ {
  friendship: 'sent' | 'accepted';
};
export type AddFriendApiArg = {
  userId: Id;
};
export type RemoveFriendApiResponse = unknown;
export type RemoveFriendApiArg = {
  userId: Id;
};
export type AcceptFriendRequestApiResponse = unknown;
export type AcceptFriendRequestApiArg = {
  userId: Id;
};
export type GetHomeApiResponse = /** status 200 The sections. */ Home;
export type GetHomeApiArg = void;
export type GetMatchInviteApiResponse = /** status 200 The invitation. */ MatchInvite;
export type GetMatchInviteApiArg = {
  code: TypedInviteCode;
};
export type AcceptMatchInviteApiResponse = /** status 200 The accepted match. */ Match;
export type AcceptMatchInviteApiArg = {
  code: TypedInviteCode;
};
export type ResolveInviteCodeApiResponse =
  /** status 200 The kind and the normalized code. */ ResolvedInviteCode;
export type ResolveInviteCodeApiArg = {
  code: TypedInviteCode;
};
export type ListMatchesApiResponse = /** status 200 One page of matches. */ MatchPage;
export type ListMatchesApiArg = {
  tab?: 'invitations' | 'upcoming' | 'past';
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ScheduleMatchApiResponse = /** status 201 The invitation. */ Match;
export type ScheduleMatchApiArg = {
  /** A repeated request with the same key returns what the first one created. */
  'Idempotency-Key'?: string;
  body: NewMatch;
};
export type GetMatchApiResponse =
  /** status 200 The match, with the fields that the caller may see. */ Match;
export type GetMatchApiArg = {
  id: Id;
};
export type AcceptMatchApiResponse = /** status 200 The updated match. */ Match;
export type AcceptMatchApiArg = {
  id: Id;
};
export type DeclineMatchApiResponse = /** status 200 The updated match. */ Match;
export type DeclineMatchApiArg = {
  id: Id;
};
export type CancelMatchApiResponse = /** status 200 The updated match. */ Match;
export type CancelMatchApiArg = {
  id: Id;
};
export type CreateProposalApiResponse =
  /** status 200 The match with its pending proposal. */ Match;
export type CreateProposalApiArg = {
  id: Id;
  body: NewProposal;
};
export type AcceptProposalApiResponse = /** status 200 The updated match. */ Match;
export type AcceptProposalApiArg = {
  id: Id;
  proposalId: Id;
};
export type DeclineProposalApiResponse = /** status 200 The updated match. */ Match;
export type DeclineProposalApiArg = {
  id: Id;
  proposalId: Id;
};
export type WithdrawProposalApiResponse = /** status 200 The updated match. */ Match;
export type WithdrawProposalApiArg = {
  id: Id;
  proposalId: Id;
};
export type ListAddableCourtsApiResponse =
  /** status 200 My bookings that cover `scheduledAt`, or else the free slots that start then. */ CourtOptionList;
export type ListAddableCourtsApiArg = {
  id: Id;
};
export type AddMatchCourtApiResponse = /** status 200 The updated match. */ Match;
export type AddMatchCourtApiArg = {
  id: Id;
  body: NewMatchCourt;
};
export type CreateMatchCalendarLinkApiResponse =
  /** status 201 The URL of the calendar file. */ CalendarLink;
export type CreateMatchCalendarLinkApiArg = {
  id: Id;
};
export type ListOpenMatchesApiResponse =
  /** status 200 One page of open matches within my radius, soonest first. */ MatchPage;
export type ListOpenMatchesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetMatchSuggestionsApiResponse = /** status 200 The suggestions. */ MatchSuggestions;
export type GetMatchSuggestionsApiArg = {
  opponentId?: Id;
};
export type ListMatchOpponentsApiResponse = /** status 200 The players. */ MatchOpponentList;
export type ListMatchOpponentsApiArg = {
  name?: string;
};
export type ListMatchCourtsApiResponse =
  /** status 200 Free slots that start within an hour of `scheduledAt`. */ CourtOptionList;
export type ListMatchCourtsApiArg = {
  scheduledAt: Instant;
};
export type PreviewMemberImportApiResponse =
  /** status 200 The rows, in the list's order */ MemberImportPreview;
export type PreviewMemberImportApiArg = {
  id: Id;
  body: {
    text: string;
  };
};
export type ImportMembersApiResponse = /** status 200 The outcome */ MemberImportResult;
export type ImportMembersApiArg = {
  id: Id;
  body: {
    text: string;
    selections: MemberImportSelection[];
  };
};
export type ListMembersApiResponse = /** status 200 A page of members */ MemberPage;
export type ListMembersApiArg = {
  id: Id;
  /** Matches the player's name, the listed name and the member number */
  name?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type AddMembersApiResponse = /** status 200 The number of new members */ {
  addedCount: number;
};
export type AddMembersApiArg = {
  id: Id;
  body: {
    userIds: Id[];
  };
};
export type GetMemberApiResponse = /** status 200 The member */ Member;
export type GetMemberApiArg = {
  id: Id;
  userId: Id;
};
export type UpdateMemberApiResponse = /** status 200 The updated member */ Member;
export type UpdateMemberApiArg = {
  id: Id;
  userId: Id;
  body: {
    memberNumber: string;
  };
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  id: Id;
  userId: Id;
};
export type ListMemberCandidatesApiResponse =
  /** status 200 A page of players */ MemberCandidatePage;
export type ListMemberCandidatesApiArg = {
  id: Id;
  name: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ExportMembersApiResponse = /** status 200 The file */ CsvFile;
export type ExportMembersApiArg = {
  id: Id;
};
export type ListNotificationsApiResponse = /** status 200 A page of notifications. */ {
  items: Notification[];
  nextCursor: NextCursor;
};
export type ListNotificationsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetUnreadCountsApiResponse =
  /** status 200 The badges. Only the 100 newest unread notifications are counted. */ UnreadCounts;
export type GetUnreadCountsApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  body: {
    ids?: Id[];
    tab?: NotificationTab;
  };
};
export type ListPlayersApiResponse = /** status 200 A page of players. */ {
  items: PlayerListItem[];
  nextCursor: NextCursor;
};
export type ListPlayersApiArg = {
  /** Defaults to the caller's level. */
  level?: Level;
  includeAdjacentLevels?: boolean;
  /** The search covers the smaller of this and the caller's `radiusKm`. */
  km?: SearchRadiusKm;
  /** Only players who share at least 60 minutes of one day with the caller. */
  overlap?: boolean;
  name?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetPlayerApiResponse = /** status 200 The player's public profile. */ Player;
export type GetPlayerApiArg = {
  id: Id;
};
export type ListPrizesApiResponse = /** status 200 The prizes. */ {
  items: Prize[];
};
export type ListPrizesApiArg = void;
export type UpdateProfileApiResponse = /** status 200 The caller. */ User;
export type UpdateProfileApiArg = {
  body: {
    displayName: string;
    description?: string;
    city: string;
    cityId?: NullableCityId;
    timeZone: TimeZoneName;
    radiusKm: SearchRadiusKm;
    racquet: Racquet;
    surface: PreferredSurface;
    level: Level;
    availability: AvailabilityBlock[];
  };
};
export type UpdateSettingsApiResponse = /** status 200 The caller. */ User;
export type UpdateSettingsApiArg = {
  body: {
    locale?: Locale;
    radiusKm?: SearchRadiusKm;
    mutedNotificationCategories?: NotificationCategory[];
  };
};
export type UpdatePushTokenApiResponse = unknown;
export type UpdatePushTokenApiArg = {
  body: {
    pushToken: string | null;
  };
};
export type ListRankingApiResponse =
  /** status 200 A page of the ranking, and the caller's own entry. */ RankingPage;
export type ListRankingApiArg = {
  scope?: 'all' | 'level' | 'radius';
  /** With `me` and no cursor, the page starts two rows above the caller's. */
  start?: 'top' | 'me';
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type SubmitResultApiResponse = /** status 200 The updated match. */ Match;
export type SubmitResultApiArg = {
  id: Id;
  body: {
    sets: Score;
  };
};
export type EditResultApiResponse = /** status 200 The updated match. */ Match;
export type EditResultApiArg = {
  id: Id;
  body: {
    sets: Score;
  };
};
export type ValidateResultApiResponse = /** status 200 The updated match. */ Match;
export type ValidateResultApiArg = {
  id: Id;
  body: {
    decision: 'confirm' | 'dispute';
    resultVersion: number;
    /** Required for a dispute. */
    reason?: string;
    /** The corrected score. A dispute without it says that the match was not played. */
    sets?: Score;
  };
};
export type ReportNotPlayedApiResponse = /** status 200 The updated match. */ Match;
export type ReportNotPlayedApiArg = {
  id: Id;
};
export type ListResultsApiResponse = /** status 200 A page of results. */ {
  items: PlayerResult[];
  nextCursor: NextCursor;
};
export type ListResultsApiArg = {
  opponentId?: Id;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListOpponentsApiResponse = /** status 200 A page of opponents. */ {
  items: OpponentRecord[];
  nextCursor: NextCursor;
};
export type ListOpponentsApiArg = {
  name?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListBlockedPlayersApiResponse = /** status 200 A page of players. */ BlockedPlayerPage;
export type ListBlockedPlayersApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type BlockPlayerApiResponse = unknown;
export type BlockPlayerApiArg = {
  userId: Id;
};
export type UnblockPlayerApiResponse = unknown;
export type UnblockPlayerApiArg = {
  userId: Id;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  body: {
    subjectType: 'player' | 'comment' | 'event';
    subjectId: Id;
    reason: 'harassment' | 'offensive' | 'spam' | 'fake' | 'other';
    details?: string;
  };
};
export type GetPlayerStatsApiResponse = /** status 200 The statistics. */ PlayerStats;
export type GetPlayerStatsApiArg = {
  id: Id;
};
export type ListPlayerTrophiesApiResponse = /** status 200 The seven trophies. */ {
  items: Trophy[];
};
export type ListPlayerTrophiesApiArg = {
  id: Id;
};
export type MarkTrophiesSeenApiResponse = unknown;
export type MarkTrophiesSeenApiArg = {
  body: {
    codes: TrophyCode[];
  };
};
export type Problem = {
  title: string;
  status: number;
  code: string;
  detail?: string;
  [key: string]: any;
};
export type Id = string;
export type NullableCityId = string | null;
export type AvailabilityBlock = {
  day: number;
  start: string;
  end: string;
};
export type Locale = 'en' | 'es';
export type NotificationCategory =
  | 'invitation'
  | 'matchUpdate'
  | 'resultToValidate'
  | 'dispute'
  | 'resultValidated'
  | 'comment'
  | 'friend'
  | 'club'
  | 'bookingReminder'
  | 'bookingUpdate'
  | 'nearbyEvent'
  | 'savedEvent';
export type Instant = string;
export type User = {
  id: Id;
  hasProfile: boolean;
  displayName: string | null;
  description: string;
  city: string | null;
  cityId: NullableCityId;
  /** In the user's locale. */
  country: string | null;
  lat: number | null;
  lon: number | null;
  timeZone: string;
  radiusKm: number;
  racquet: ('power' | 'control' | 'spin' | 'all_round' | 'other' | null) | null;
  surface: ('clay' | 'hard' | 'grass' | 'carpet' | 'any' | null) | null;
  level: ('amateur' | 'semi_pro' | 'pro' | null) | null;
  availability: AvailabilityBlock[];
  points: number;
  matchCount: number;
  winCount: number;
  locale: Locale;
  mutedNotificationCategories: NotificationCategory[];
  hasRecoveryCode: boolean;
  createdAt: Instant;
};
export type CourtSurface = 'clay' | 'hard' | 'grass' | 'carpet';
export type Booking = {
  id: Id;
  userId: Id;
  clubId: Id;
  clubName: string;
  timeZone: string;
  courtId: Id;
  courtName: string;
  surface: CourtSurface;
  start: Instant;
  end: Instant;
  state: 'booked' | 'cancelled';
  createdAt: Instant;
  cancelUntil: Instant;
  /** Whether the member can still cancel. */
  canCancel: boolean;
  /** Set when the club cancelled the booking. */
  cancellationReason: string | null;
  remindAt: Instant;
  /** The match that uses the booking. */
  matchId: string | null;
  opponentName: string | null;
};
export type Slot = {
  start: Instant;
  end: Instant;
  /** `closed` is a slot within a closure, or after `lastBookableDay`. */
  status: 'free' | 'booked' | 'mine' | 'past' | 'closed';
  closureLabel?: string;
};
export type DaySlots = {
  day: string;
  timeZone: string;
  lastBookableDay: string;
  maxFutureBookings: number;
  cancellationCutoffMinutes: number;
  /** The caller's future bookings at the club, on any day. */
  myBookings: Booking[];
  courts: {
    id: Id;
    name: string;
    surface: CourtSurface;
    slots: Slot[];
  }[];
};
export type Closure = {
  id: Id;
  periodId: Id;
  courtIds: Id[];
  label: string;
  start: Instant;
  end: Instant;
  repeatUntil: string | null;
};
export type OverviewCourt = {
  id: Id;
  name: string;
  surface: CourtSurface;
  active: boolean;
  occupancyPercent: number;
  slots: Slot[];
  bookings: {
    id: Id;
    start: Instant;
    end: Instant;
    userId: Id;
    memberName: string;
  }[];
  closures: Closure[];
};
export type BookingsOverview = {
  day: string;
  timeZone: string;
  lastBookableDay: string;
  /** Booked slots as a percentage of the slots outside closures. */
  occupancyPercent: number;
  /** The active courts, and the disabled ones with a booking on that day. */
  courts: OverviewCourt[];
};
export type NextCursor = string | null;
export type City = {
  id: string;
  name: string;
  region: string;
  countryCode: string;
  country: string;
  lat: number;
  lon: number;
  timeZone: string;
  isExactMatch: boolean;
};
export type TimeZoneName = string;
export type ClubInvitation = {
  id: Id;
  listedName: string;
  memberNumber: string | null;
  code: string;
  inviteUrl: string;
  expiresAt: Instant;
  isExpired: boolean;
};
export type ClubInvitationPage = {
  items: ClubInvitation[];
  nextCursor: NextCursor;
};
export type PlayerSummary = {
  id: Id;
  /** Null for a deleted player. */
  displayName: string | null;
  level: ('amateur' | 'semi_pro' | 'pro' | null) | null;
  isDeleted: boolean;
};
export type JoinRequest = {
  id: Id;
  player: PlayerSummary;
  city: string | null;
  createdAt: Instant;
  matchingInvitations: {
    id: Id;
    listedName: string;
    memberNumber: string | null;
  }[];
};
export type JoinRequestPage = {
  items: JoinRequest[];
  nextCursor: NextCursor;
};
export type OwnJoinRequestPage = {
  items: {
    id: Id;
    clubName: string;
    createdAt: Instant;
  }[];
  nextCursor: NextCursor;
};
export type ClubInvite = {
  kind: 'personal' | 'club';
  code: string;
  clubId: Id;
  clubName: string;
  city: string;
  listedName: string | null;
  expiresAt: string | null;
  membership: 'none' | 'requested' | 'member';
};
export type ClubRequest = {
  id: Id;
  clubName: string;
  city: string;
  cityId: NullableCityId;
  role: string;
  contactDetails: string;
  message: string;
  state: 'pending' | 'approved' | 'rejected';
  rejectionReason: string | null;
  clubId: string | null;
  createdAt: Instant;
};
export type ClubRequestPage = {
  items: ClubRequest[];
  nextCursor: NextCursor;
};
export type Club = {
  id: Id;
  name: string;
  address: string;
  city: string;
  lat: number;
  lon: number;
  timeZone: string;
  createdAt: Instant;
  adminIds: Id[];
  /** Whether the caller is an admin of the club */
  isAdmin: boolean;
  /** The caller's member number */
  memberNumber: string | null;
  memberSince: Instant;
};
export type ClubPage = {
  items: Club[];
  nextCursor: NextCursor;
};
export type ClubDashboard = {
  name: string;
  memberCount: number;
  /** Pending invitations, expired ones included */
  invitationCount: number;
  expiredInvitationCount: number;
  joinRequestCount: number;
  joinCode: string;
  joinUrl: string;
};
export type Comment = {
  id: Id;
  matchId: Id;
  authorId: Id;
  author: PlayerSummary;
  text: string;
  createdAt: Instant;
  /** Lets the author recognize a comment whose response was lost. Null for others. */
  idempotencyKey: string | null;
};
export type CommentPage = {
  items: Comment[];
  nextCursor: NextCursor;
};
export type OpeningTime = string;
export type SlotMinutes = number;
export type Court = {
  id: Id;
  clubId: Id;
  name: string;
  surface: CourtSurface;
  active: boolean;
  openFrom: OpeningTime;
  openTo: OpeningTime;
  slotMinutes: SlotMinutes;
};
export type CourtFields = {
  name?: string;
  surface?: CourtSurface;
  active?: boolean;
  openFrom?: OpeningTime;
  openTo?: OpeningTime;
  slotMinutes?: SlotMinutes;
};
export type CourtPreview = {
  slots: {
    start: OpeningTime;
    end: OpeningTime;
  }[];
  /** Future bookings whose slot this change removes. */
  affectedBookingCount: number;
};
export type ClosureInput = {
  courtIds: Id[];
  label: string;
  start: Instant;
  end: Instant;
  /** Repeats the period weekly, at the same wall-clock times, through this club-local date. */
  repeatUntil?: string;
};
export type EventKind = 'tournament' | 'clinic' | 'event';
export type EventPin = {
  id: Id;
  clubId: Id;
  clubName: string;
  timeZone: string;
  kind: EventKind;
  title: string;
  startsAt: Instant;
  status: 'upcoming' | 'running' | 'ended' | 'cancelled';
  lat: number;
  lon: number;
};
export type EventSummary = EventPin & {
  city: string;
  endsAt: string | null;
  /** Null without coordinates. */
  distanceKm: number | null;
  isSaved: boolean;
};
export type EventPage = {
  items: EventSummary[];
  nextCursor: NextCursor;
};
export type EventMap = {
  events: EventPin[];
  hasMoreEvents: boolean;
  clubs: {
    id: Id;
    name: string;
    address: string;
    city: string;
    lat: number;
    lon: number;
  }[];
};
export type ClubEvent = EventSummary & {
  description: string;
  address: string;
  hasOwnLocation: boolean;
  signupUrl: string | null;
  saveCount: number;
};
export type EventDetail = ClubEvent & {
  shareUrl: string;
  canManage: boolean;
  savedByFriends: PlayerSummary[];
  otherEvents: EventSummary[];
};
export type EventInput = {
  kind: EventKind;
  title: string;
  description?: string;
  startsAt: Instant;
  endsAt?: string | null;
  lat?: number;
  lon?: number;
  /** Goes with `lat` and `lon`. Without them the event is at the club. */
  address?: string;
  signupUrl?: string | null;
};
export type CalendarLink = {
  /** Serves a `text/calendar` file, with no sign-in, for 10 minutes. */
  url: string;
};
export type ClubEventPage = {
  items: ClubEvent[];
  nextCursor: NextCursor;
};
export type MatchFormat = 'bo3' | 'bo5';
export type SetScore = {
  a: number;
  b: number;
  tbA?: number;
  tbB?: number;
};
export type FeedMatch = {
  id: Id;
  state: 'accepted' | 'validated';
  scheduledAt: Instant;
  format: MatchFormat;
  creatorId: Id;
  opponentId: Id;
  creator: PlayerSummary;
  opponent: PlayerSummary;
  sets: SetScore[];
  winnerId: string | null;
  commentCount: number;
};
export type TrophyCode =
  'first_match' | 'played_10' | 'played_50' | 'played_100' | 'wins_10' | 'wins_25' | 'streak_5';
export type FeedItem = {
  id: string;
  kind: 'result' | 'upcomingMatch' | 'trophy';
  occurredAt: Instant;
  match?: FeedMatch;
  player?: PlayerSummary;
  trophy?: {
    code: TrophyCode;
    title: string;
    rule: string;
    threshold: number;
  };
};
export type FeedPage = {
  items: FeedItem[];
  nextCursor: NextCursor;
};
export type FriendListItem = PlayerSummary & {
  city: string;
  friendship: 'none' | 'sent' | 'received' | 'accepted';
};
export type FriendPage = {
  items: FriendListItem[];
  nextCursor: NextCursor;
};
export type FriendList = {
  items: FriendListItem[];
};
export type HomeNotificationsSections = {
  unreadNotificationCount: number;
};
export type NullablePlayerSummary = {
  id: Id;
  /** Null for a deleted player. */
  displayName: string | null;
  level: ('amateur' | 'semi_pro' | 'pro' | null) | null;
  isDeleted: boolean;
} | null;
export type MatchSurface = 'clay' | 'hard' | 'grass' | 'carpet';
export type MatchClash = {
  matchId: Id;
  scheduledAt: Instant;
} | null;
export type MatchFields = {
  id: Id;
  state:
    | 'invited'
    | 'accepted'
    | 'declined'
    | 'cancelled'
    | 'played'
    | 'pending_validation'
    | 'validated'
    | 'disputed';
  creatorId: Id;
  opponentId: string | null;
  creator: PlayerSummary;
  opponent: NullablePlayerSummary;
  scheduledAt: Instant;
  format: MatchFormat;
  surface: MatchSurface;
  isOpen: boolean;
  /** The city of an open match. */
  city: string | null;
  /** Cancelled because nobody answered in time. */
  isExpired: boolean;
  commentCount: number;
  createdAt: Instant;
  allowedActions: (
    | 'accept'
    | 'decline'
    | 'cancel'
    | 'reschedule'
    | 'acceptProposal'
    | 'declineProposal'
    | 'withdrawProposal'
    | 'submitResult'
    | 'editResult'
    | 'validate'
    | 'reportNotPlayed'
    | 'comment'
  )[];
  clash: MatchClash;
  place: string | null;
  note: string | null;
  bookingId: string | null;
  booking: {
    timeZone: string;
    clubName: string;
    courtName: string;
    start: Instant;
    end: Instant;
    isMadeWithMatch: boolean;
  } | null;
  /** Set while the code can be accepted. */
  inviteCode: string | null;
  inviteUrl: string | null;
  inviteExpiresAt: string | null;
  /** The player who declined or cancelled. */
  closedBy: string | null;
  proposal: {
    id: Id;
    proposedBy: Id;
    scheduledAt: Instant;
    place: string | null;
  } | null;
};
export type Score = SetScore[];
export type MatchPoints = {
  winner: number;
  loser: number;
} | null;
export type MatchResultFields = {
  /** Incremented by each submission; 0 before the first. */
  resultVersion: number;
  sets: Score;
  winnerId: string | null;
  submittedBy: string | null;
  submittedAt: string | null;
  pendingPoints: MatchPoints;
  autoValidatesAt: string | null;
  pointsAwarded: MatchPoints;
  validationSource: ('opponent' | 'timeout' | 'operator' | null) | null;
  disputedBy: string | null;
  disputeReason: string | null;
  /** The score of the dispute. Null when it says that the match was not played. */
  correctedSets: SetScore[] | null;
  /** Only the operator can settle or cancel this disputed match. */
  requiresOperator: boolean;
  notPlayedBy: string | null;
  autoCancelsAt: string | null;
};
export type Match = MatchFields & MatchResultFields;
export type MatchArray = Match[];
export type HomeMatchesSections = {
  upcomingMatches: MatchArray;
  invitations: MatchArray;
  /** All invitations and proposals that wait for the caller's answer. */
  invitationCount: number;
  openMatches: MatchArray;
  resultsToValidate: MatchArray;
  missingResults: MatchArray;
};
export type PlayerRank = {
  position: number;
  scope: 'radius' | 'all';
};
export type HomeRankingSections = {
  rank: PlayerRank;
};
export type HomeEventsSections = {
  events: EventSummary[];
};
export type HomeFeedSections = {
  activity: FeedItem[];
};
export type Home = HomeNotificationsSections &
  HomeMatchesSections &
  HomeRankingSections &
  HomeEventsSections &
  HomeFeedSections;
export type MatchInvite = {
  code: string;
  creator: PlayerSummary;
  scheduledAt: Instant;
  place: string | null;
  note: string | null;
  format: MatchFormat;
  surface: MatchSurface;
  expiresAt: Instant;
  clash: MatchClash;
};
export type TypedInviteCode = string;
export type ResolvedInviteCode = {
  kind: 'match' | 'club';
  code: string;
};
export type MatchPage = {
  items: MatchArray;
  nextCursor: NextCursor;
};
export type NewMatch = {
  opponentId?: Id;
  isOpen?: boolean;
  scheduledAt: Instant;
  place?: string | null;
  courtId?: Id;
  bookingId?: Id;
  format: MatchFormat;
  note?: string | null;
};
export type NewProposal = {
  scheduledAt?: Instant;
  place?: string | null;
};
export type CourtOption = {
  courtId?: Id;
  bookingId?: Id;
  start: Instant;
  end: Instant;
  timeZone: string;
  clubName: string;
  courtName: string;
  surface: MatchSurface;
};
export type CourtOptionList = {
  items: CourtOption[];
};
export type NewMatchCourt = {
  courtId?: Id;
  bookingId?: Id;
};
export type MatchSuggestions = {
  opponent: NullablePlayerSummary;
  /** Whose availability the times come from. */
  timeSource: 'shared' | 'opponent' | 'mine' | 'default';
  times: Instant[];
  place: string | null;
  format: MatchFormat;
  /** Free slots that start at one of `times`. */
  freeCourts: CourtOption[];
  bookings: CourtOption[];
};
export type MatchOpponentList = {
  items: PlayerSummary[];
};
export type MemberCandidate = PlayerSummary & {
  city: string | null;
  membership: 'none' | 'member' | 'left';
};
export type MemberImportRow = {
  /** The row's number in a spreadsheet application */
  rowNumber: number;
  name: string;
  memberNumber: string | null;
  status: 'member' | 'invited' | 'match' | 'ambiguous' | 'new' | 'duplicate' | 'unreadable';
  candidates: MemberCandidate[];
  /** For member and invited, the name that the club already has */
  recognizedName?: string;
  /** For duplicate and numberConflict, the row that is imported */
  otherRowNumber?: number;
  /** For unreadable */
  cause?:
    | 'missingName'
    | 'invalidName'
    | 'severalNames'
    | 'nameTooLong'
    | 'numberTooLong'
    | 'numberConflict';
};
export type MemberImportPreview = {
  rows: MemberImportRow[];
  /** The sheet that was read, when the workbook has several with data */
  sheetName: string | null;
};
export type CsvFile = {
  fileName: string;
  /** Starts with a byte order mark */
  text: string;
};
export type MemberImportResult = {
  addedCount: number;
  invitedCount: number;
  skippedCount: number;
  listWithLinks: CsvFile;
};
export type MemberImportSelection = {
  rowNumber: number;
  userId: string | null;
};
export type Member = PlayerSummary & {
  city: string | null;
  isAdmin: boolean;
  listedName: string | null;
  memberNumber: string | null;
  addedBy: NullablePlayerSummary;
  addedAt: Instant;
};
export type MemberPage = {
  items: Member[];
  nextCursor: NextCursor;
};
export type MemberCandidatePage = {
  items: MemberCandidate[];
  nextCursor: NextCursor;
};
export type NotificationTab = 'Home' | 'Find' | 'Matches' | 'Clubs' | 'Profile';
export type NotificationAction = {
  id: string;
  title: string;
  path: string;
  body?: {
    [key: string]: any;
  };
};
export type Notification = {
  id: Id;
  type: string;
  category: NotificationCategory;
  tab: NotificationTab;
  actor: NullablePlayerSummary;
  title: string;
  body: string;
  /** The app path of its subject. */
  link: string;
  /** Buttons; empty once the subject has been answered. */
  actions: NotificationAction[];
  isRead: boolean;
  /** Unread and not in a muted category, so background fetch displays it. */
  shouldAlert: boolean;
  createdAt: Instant;
};
export type UnreadCounts = {
  total: number;
  byTab: {
    Home: number;
    Find: number;
    Matches: number;
    Clubs: number;
    Profile: number;
  };
};
export type Level = 'amateur' | 'semi_pro' | 'pro';
export type PlayerListItem = {
  id: Id;
  displayName: string;
  level: Level;
  isDeleted: boolean;
  city: string;
  points: number;
  /** Between city centres, to 0.1 km. Null when either player has no coordinates. */
  distanceKm: number | null;
  isSameCity: boolean;
  sharedBlocks: AvailabilityBlock[];
  nextSharedTime: string | null;
};
export type SearchRadiusKm = number;
export type Racquet = 'power' | 'control' | 'spin' | 'all_round' | 'other';
export type PreferredSurface = 'clay' | 'hard' | 'grass' | 'carpet' | 'any';
export type Player = PlayerListItem & {
  description: string;
  racquet: Racquet;
  surface: PreferredSurface;
  availability: AvailabilityBlock[];
  matchCount: number;
  winCount: number;
  friendship: 'none' | 'sent' | 'received' | 'accepted';
};
export type Prize = {
  id: Id;
  title: string;
  description: string;
  pointsRequired: number;
  unlockedAt: string | null;
  /** Null while the prize is locked, and after it is retired. */
  claimInstructions: string | null;
  isRetired: boolean;
};
export type RankingEntry = PlayerSummary & {
  rank: number;
  points: number;
  winCount: number;
};
export type RankingPage = {
  items: RankingEntry[];
  nextCursor: NextCursor;
  /** Whether `items` starts with the leader. */
  isFirstPage: boolean;
  currentPlayer: RankingEntry & {
    /** Null at rank 1. */
    nextRank: number | null;
    /** 0 when the next rank has equal points and more wins. */
    pointsToNextRank: number | null;
  };
};
export type PlayerResult = {
  matchId: Id;
  scheduledAt: Instant;
  opponent: PlayerSummary;
  sets: Score;
  isWin: boolean;
  points: number;
};
export type OpponentRecord = {
  player: PlayerSummary;
  matchCount: number;
  winCount: number;
  lossCount: number;
};
export type BlockedPlayer = PlayerSummary & {
  blockedAt: Instant;
};
export type BlockedPlayerPage = {
  items: BlockedPlayer[];
  nextCursor: NextCursor;
};
export type WinLossRecord = {
  winCount: number;
  lossCount: number;
};
export type PlayerStats = {
  player: PlayerSummary;
  rank: PlayerRank;
  points: number;
  matchCount: number;
  winCount: number;
  lossCount: number;
  winPercent: number;
  currentStreak: {
    isWin: boolean;
    matchCount: number;
  } | null;
  longestWinStreak: number;
  sets: WinLossRecord;
  tiebreaks: WinLossRecord;
  decidingSets: WinLossRecord;
  afterLosingFirstSet: WinLossRecord;
  /** By the opponent's level when the match was accepted. */
  byOpponentLevel: {
    amateur: WinLossRecord;
    semi_pro: WinLossRecord;
    pro: WinLossRecord;
  };
  /** The last 10 matches by `scheduledAt`, oldest first. */
  trend: {
    matchId: Id;
    isWin: boolean;
    points: number;
  }[];
  /** Up to 10 opponents with 2 or more matches, most frequent first. */
  frequentOpponents: OpponentRecord[];
  /** Against the caller; null in the caller's own statistics. */
  headToHead: {
    viewerWinCount: number;
    playerWinCount: number;
  } | null;
};
export type Trophy = {
  code: TrophyCode;
  /** In English; the app translates by `code`. */
  title: string;
  rule: 'matches_played' | 'wins' | 'streak';
  threshold: number;
  /** From 0 to `threshold`. */
  progress: number;
  earnedAt: string | null;
  /** Earned by the caller and not yet marked as seen. */
  isNew: boolean;
};
