import { createProblem } from '../../problems/index.js';
import { addMilliseconds } from '../../utils/dates.js';
import { calculateDistanceKm } from '../../utils/geo.js';
import { listBusyTimes } from '../matches/suggestionQueries.js';
import { findSharedBlocks, listNextFreeTimes, MIN_MATCH_GAP_MS } from '../profile/availability.js';
import { searchPlayersByName } from './nameSearch.js';
import { toPlayerSummary } from './playerSummary.js';
import { findVisibleUser, listNearbyPlayers } from './queries.js';

export const LEVELS_WITH_ADJACENT = {
  amateur: ['amateur', 'semi_pro'],
  semi_pro: ['amateur', 'semi_pro', 'pro'],
  pro: ['semi_pro', 'pro'],
};
const EMPTY_MULTIRANGE = '{}';

function buildBusyTimeFilter({ viewer, now }) {
  const since = addMilliseconds(now, -MIN_MATCH_GAP_MS);
  return { userId: viewer.id, states: ['invited', 'accepted'], since, now };
}

function toPlayerListItem(player, { viewer, now, busyTimes }) {
  const hasDistance = viewer.cityId !== null && player.cityId !== null;
  const sharedBlocks = findSharedBlocks(viewer.availability, player.availability);
  const [nextSharedTime = null] = listNextFreeTimes({
    blocks: sharedBlocks,
    timeZone: viewer.timeZone,
    now,
    busyTimes,
    count: 1,
  });
  return {
    city: player.city,
    points: player.points,
    distanceKm: hasDistance ? Math.round(calculateDistanceKm(viewer, player) * 10) / 10 : null,
    isSameCity: hasDistance && player.cityId === viewer.cityId,
    sharedBlocks,
    nextSharedTime,
    ...toPlayerSummary(player),
  };
}

async function searchByName(db, { viewer, now, name, cursor, limit }) {
  const origin = viewer.cityId === null ? null : viewer;
  const [page, busyTimes] = await Promise.all([
    searchPlayersByName(db, { viewerId: viewer.id, name, origin, cursor, limit }),
    listBusyTimes(db, buildBusyTimeFilter({ viewer, now })),
  ]);
  return { ...page, busyTimes };
}

async function searchByFilters(db, { viewer, now, cursor, limit, ...filters }) {
  const { level = viewer.level, includeAdjacentLevels, km = viewer.radiusKm, overlap } = filters;
  if (viewer.cityId === null) {
    throw createProblem('LOCATION_REQUIRED');
  }
  if (overlap && viewer.matchStartMinutes === EMPTY_MULTIRANGE) {
    return { items: [], nextCursor: null };
  }
  return listNearbyPlayers(db, {
    viewerId: viewer.id,
    origin: { lat: viewer.lat, lon: viewer.lon, radiusKm: Math.min(km, viewer.radiusKm) },
    levels: includeAdjacentLevels ? LEVELS_WITH_ADJACENT[level] : [level],
    matchStartMinutes: overlap ? viewer.matchStartMinutes : null,
    busyTimeFilter: buildBusyTimeFilter({ viewer, now }),
    cursor,
    limit,
  });
}

/** `params` is `viewer`, the caller's users row, and the query of `GET /players`. */
export async function listPlayers(context, params) {
  const searchPlayers = params.name?.trim() ? searchByName : searchByFilters;
  const now = context.clock.now();
  const { items, nextCursor, busyTimes } = await searchPlayers(context.db, { ...params, now });
  const viewerState = { viewer: params.viewer, now, busyTimes };
  return { items: items.map((player) => toPlayerListItem(player, viewerState)), nextCursor };
}

export async function getVisibleUser({ db }, { userId, viewerId }) {
  const user = await findVisibleUser(db, { userId, viewerId });
  if (!user) {
    throw createProblem('PLAYER_NOT_FOUND');
  }
  return user;
}

export async function getPlayer(context, { playerId, viewer }) {
  const player = await getVisibleUser(context, { userId: playerId, viewerId: viewer.id });
  const now = context.clock.now();
  const busyTimes = await listBusyTimes(context.db, buildBusyTimeFilter({ viewer, now }));
  return {
    ...toPlayerListItem(player, { viewer, now, busyTimes }),
    description: player.description,
    racquet: player.racquet,
    surface: player.surface,
    availability: player.availability,
    matchCount: player.matchCount,
    winCount: player.winCount,
    friendship: player.friendship,
  };
}
