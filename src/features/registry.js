import { accountFeature } from './account/feature';
import { authFeature } from './auth/feature';
import { bookingsFeature } from './bookings/feature';
import { clubAdminFeature } from './clubAdmin/feature';
import { clubsFeature } from './clubs/feature';
import { commentsFeature } from './comments/feature';
import { courtsFeature } from './courts/feature';
import { eventsFeature } from './events/feature';
import { feedFeature } from './feed/feature';
import { findFeature } from './find/feature';
import { friendsFeature } from './friends/feature';
import { homeFeature } from './home/feature';
import { invitesFeature } from './invites/feature';
import { matchesFeature } from './matches/feature';
import { membersFeature } from './members/feature';
import { notificationsFeature } from './notifications/feature';
import { playersFeature } from './players/feature';
import { profileFeature } from './profile/feature';
import { rankingFeature } from './ranking/feature';
import { resultsFeature } from './results/feature';
import { safetyFeature } from './safety/feature';
import { settingsFeature } from './settings/feature';
import { statsFeature } from './stats/feature';
import { trophiesFeature } from './trophies/feature';

export const features = {
  account: accountFeature,
  auth: authFeature,
  bookings: bookingsFeature,
  clubAdmin: clubAdminFeature,
  clubs: clubsFeature,
  comments: commentsFeature,
  courts: courtsFeature,
  events: eventsFeature,
  feed: feedFeature,
  find: findFeature,
  friends: friendsFeature,
  home: homeFeature,
  invites: invitesFeature,
  matches: matchesFeature,
  members: membersFeature,
  notifications: notificationsFeature,
  players: playersFeature,
  profile: profileFeature,
  ranking: rankingFeature,
  results: resultsFeature,
  safety: safetyFeature,
  settings: settingsFeature,
  stats: statsFeature,
  trophies: trophiesFeature,
};

const manifests = Object.values(features);

export const featureScreens = manifests.flatMap(({ screens = [] }) => screens);

export const featureReducers = Object.assign({}, ...manifests.map(({ reducers }) => reducers));

/** Thunk creators that each background fetch runs, also with no React tree. */
export const backgroundTasks = manifests.flatMap((manifest) => manifest.backgroundTasks ?? []);

export const socketEventTags = manifests.flatMap((manifest) =>
  Object.entries(manifest.socketEventTags ?? {}),
);

/** Each feature's `{ en, es }` texts, by feature name. */
export const featureLocales = Object.fromEntries(
  Object.entries(features)
    .filter(([, { locales }]) => locales)
    .map(([name, { locales }]) => [name, locales]),
);
