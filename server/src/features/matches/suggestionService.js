import { addMilliseconds, HOUR_MS } from '../../utils/dates.js';
import { listCourtOptions } from '../bookings/service.js';
import { toPlayerSummary } from '../players/playerSummary.js';
import { getVisibleUser, listPlayers } from '../players/service.js';
import { listNextFreeTimes, MIN_MATCH_GAP_MS } from '../profile/availability.js';
import { toBookingOption } from './courtRules.js';
import { assertValidMatchTime } from './invitationRules.js';
import { getStartRange, selectAvailability, selectSuggestedTimes } from './suggestedTimes.js';
import {
  listFriendsToInvite,
  listRecentMatchTerms,
  listRecentOpponents,
  listTimesToAvoid,
} from './suggestionQueries.js';

// More free times than are suggested, so that one with no free court can be skipped.
const CANDIDATE_TIME_COUNT = 5;
const OPPONENTS_PER_SOURCE = 8;
const NAME_SEARCH_LIMIT = 30;

function removeDuplicates(items, getKey) {
  return items.filter(
    (item, index) => items.findIndex((other) => getKey(other) === getKey(item)) === index,
  );
}

async function getLastUsedTerms({ db }, { userId, opponentId }) {
  const terms = await listRecentMatchTerms(db, { userId, opponentId });
  return {
    place: terms.find(({ place }) => place !== null)?.place ?? null,
    format: terms[0]?.format ?? 'bo3',
  };
}

export async function getMatchSuggestions(context, { user, opponentId }) {
  const now = context.clock.now();
  const { id: userId, timeZone } = user;
  const since = addMilliseconds(now, -MIN_MATCH_GAP_MS);
  const [opponent, busyTimes, lastUsedTerms] = await Promise.all([
    opponentId ? getVisibleUser(context, { userId: opponentId, viewerId: userId }) : null,
    listTimesToAvoid(context.db, { userId, opponentId, since, now }),
    getLastUsedTerms(context, { userId, opponentId }),
  ]);

  const { timeSource, blocks } = selectAvailability({
    ownBlocks: user.availability,
    opponentBlocks: opponent?.availability ?? [],
  });
  const schedule = { blocks, timeZone, busyTimes };
  const freeTimes = listNextFreeTimes({ ...schedule, now, count: CANDIDATE_TIME_COUNT });
  const startRanges = freeTimes.map((time) => getStartRange(time, schedule));
  const { bookings, freeSlots } = await listCourtOptions(context, { userId, startRanges });
  const courtOptions = [...bookings, ...freeSlots];
  const times = selectSuggestedTimes({ startRanges, courtOptions, busyTimes });

  return {
    opponent: opponent && toPlayerSummary(opponent),
    timeSource,
    times,
    ...lastUsedTerms,
    freeCourts: freeSlots.filter(({ start }) =>
      times.some((time) => time.getTime() === start.getTime()),
    ),
    bookings: bookings.map(toBookingOption),
  };
}

/** Lists, for each of the user's clubs, the free slot nearest to `scheduledAt` within an hour. */
export async function listMatchCourts(context, { user, scheduledAt }) {
  assertValidMatchTime({ scheduledAt, now: context.clock.now(), isPastAllowed: true });
  const startRanges = [
    { from: addMilliseconds(scheduledAt, -HOUR_MS), to: addMilliseconds(scheduledAt, HOUR_MS) },
  ];
  const { freeSlots } = await listCourtOptions(context, { userId: user.id, startRanges });
  const getOffsetMs = (slot) => Math.abs(slot.start - scheduledAt);
  const nearestFirst = freeSlots.toSorted(
    (first, second) => getOffsetMs(first) - getOffsetMs(second),
  );
  return { items: removeDuplicates(nearestFirst, (slot) => slot.clubName) };
}

export async function listMatchOpponents(context, { user, name }) {
  if (name?.trim()) {
    const { items } = await listPlayers(context, { viewer: user, name, limit: NAME_SEARCH_LIMIT });
    return { items: items.map(toPlayerSummary) };
  }
  const params = { userId: user.id, limit: OPPONENTS_PER_SOURCE };
  const [recentOpponents, friends, nearbyPage] = await Promise.all([
    listRecentOpponents(context.db, params),
    listFriendsToInvite(context.db, params),
    user.cityId === null
      ? null
      : listPlayers(context, { viewer: user, limit: OPPONENTS_PER_SOURCE }),
  ]);
  const players = [...recentOpponents, ...friends, ...(nearbyPage?.items ?? [])];
  return { items: removeDuplicates(players, (player) => player.id).map(toPlayerSummary) };
}
