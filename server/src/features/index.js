import { accountFeature } from './account/feature.js';
import { authFeature } from './auth/feature.js';
import { bookingsFeature } from './bookings/feature.js';
import { calendarFeature } from './calendar/feature.js';
import { citiesFeature } from './cities/feature.js';
import { clubInvitesFeature } from './clubInvites/feature.js';
import { clubRequestsFeature } from './clubRequests/feature.js';
import { clubsFeature } from './clubs/feature.js';
import { commentsFeature } from './comments/feature.js';
import { courtsFeature } from './courts/feature.js';
import { eventsFeature } from './events/feature.js';
import { feedFeature } from './feed/feature.js';
import { friendsFeature } from './friends/feature.js';
import { homeFeature } from './home/feature.js';
import { invitesFeature } from './invites/feature.js';
import { legalFeature } from './legal/feature.js';
import { matchesFeature } from './matches/feature.js';
import { memberImportsFeature } from './memberImports/feature.js';
import { membersFeature } from './members/feature.js';
import { notificationsFeature } from './notifications/feature.js';
import { playersFeature } from './players/feature.js';
import { prizesFeature } from './prizes/feature.js';
import { profileFeature } from './profile/feature.js';
import { rankingFeature } from './ranking/feature.js';
import { resultsFeature } from './results/feature.js';
import { safetyFeature } from './safety/feature.js';
import { statsFeature } from './stats/feature.js';
import { trophiesFeature } from './trophies/feature.js';

/**
 * What a feature contributes to the server. Every key is optional.
 *
 * @typedef {object} Feature
 * @property {Function} [createRouter] `(context)`: API routes, validated against openapi.yaml.
 * @property {Function} [createPageRouter] `(context)`: public pages.
 * @property {string[]} [largeBodyPaths] Path prefixes whose JSON body may be 2 MB.
 * @property {Record<string, Function>} [tasks] `(context, payload)`: jobs, safe to run twice.
 * @property {{ task: string, match: string }[]} [cronItems] Tasks that run on a crontab schedule.
 * @property {Record<string, object>} [notificationTypes] `{ category, tab, render }` by type.
 * @property {Function} [loadHomeSections] `(context, { user })`: its fields of `GET /home`.
 * @property {Function} [deleteUserData] `(context, { userId })`: its part of account deletion,
 *   safe to run twice.
 * @property {Function} [registerCommands] `(program, context)`: operator console commands.
 */

/** @type {Feature[]} */
export const features = [
  accountFeature,
  authFeature,
  bookingsFeature,
  calendarFeature,
  citiesFeature,
  clubInvitesFeature,
  clubRequestsFeature,
  clubsFeature,
  commentsFeature,
  courtsFeature,
  eventsFeature,
  feedFeature,
  friendsFeature,
  homeFeature,
  invitesFeature,
  legalFeature,
  matchesFeature,
  memberImportsFeature,
  membersFeature,
  notificationsFeature,
  playersFeature,
  prizesFeature,
  profileFeature,
  rankingFeature,
  resultsFeature,
  safetyFeature,
  statsFeature,
  trophiesFeature,
];
