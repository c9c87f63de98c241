// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
export type GetHealthApiResponse = /** status 200 The server is healthy. */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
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
export type ListCitiesApiResponse =
  /** status 200 At most 8 suggestions, named in the caller's locale. There is no second page. */ {
    items: City[];
    nextCursor: NextCursor;
  };
export type ListCitiesApiArg = {
  query: string;
  timeZone?: TimeZoneName;
};
export type GetHomeApiResponse = /** status 200 The sections. */ Home;
export type GetHomeApiArg = void;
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
export type GetMeApiResponse = /** status 200 The caller. */ User;
export type GetMeApiArg = void;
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
export type Id = string;
export type Problem = {
  title: string;
  status: number;
  code: string;
  detail?: string;
  [key: string]: any;
};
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
export type NextCursor = string | null;
export type TimeZoneName = string;
export type HomeNotificationsSections = {
  unreadNotificationCount: number;
};
export type HomeMatchesSections = object;
export type HomeRankingSections = object;
export type HomeEventsSections = object;
export type HomeFeedSections = object;
export type Home = HomeNotificationsSections &
  HomeMatchesSections &
  HomeRankingSections &
  HomeEventsSections &
  HomeFeedSections;
export type NotificationTab = 'Home' | 'Find' | 'Matches' | 'Clubs' | 'Profile';
export type NullablePlayerSummary = {
  id: Id;
  /** Null for a deleted player. */
  displayName: string | null;
  level: ('amateur' | 'semi_pro' | 'pro' | null) | null;
  isDeleted: boolean;
} | null;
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
