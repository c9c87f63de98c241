import { buildPage, decodeCursor } from '../../database/paging.js';
import { queryRow, queryRows } from '../../database/query.js';
import { buildRadiusBindings } from '../../utils/geo.js';
import { NEARBY_CITIES_SQL } from '../cities/queries.js';
import { BUSY_TIMES_SQL } from '../matches/suggestionQueries.js';
import { buildListedUserJoin } from './playerSummary.js';
import { buildVisibleUserCondition } from './visibility.js';

const FIRST_SORT_KEY = [-1, 'infinity', '00000000-0000-0000-0000-000000000000'];

// Players have their city's coordinates, so the query reads one short index range for each nearby
// city and level, nearest city first, and stops when the page is full.
const buildNearbyPlayersSql = (availabilityCondition) => `
  SELECT u.*, hits.distance_km AS sort_distance_km, hits.last_active_on,
    (SELECT json_agg(scheduled_at) FROM (${BUSY_TIMES_SQL}) busy) AS viewer_busy_times
  FROM (
    SELECT c.distance_km, hit.last_active_on, hit.id
    FROM (
      SELECT * FROM (${NEARBY_CITIES_SQL}) cities, unnest(CAST(:levels AS text[])) AS level
      WHERE distance_km >= :afterKm ORDER BY distance_km
    ) c
    CROSS JOIN LATERAL (
      SELECT p.id, p.last_active_on FROM users p
      WHERE p.city_id = c.id AND p.level = c.level AND ${availabilityCondition}
        AND p.id <> :viewerId AND ${buildVisibleUserCondition('p', ':viewerId')}
        AND (p.last_active_on, p.id) <
          (CASE WHEN c.distance_km = :afterKm THEN :afterDate ELSE date 'infinity' END, :afterId)
      ORDER BY p.last_active_on DESC, p.id DESC LIMIT :rowCount
    ) hit
    ORDER BY c.distance_km, hit.last_active_on DESC, hit.id DESC LIMIT :rowCount
  ) hits
  ${buildListedUserJoin('hits.id')}
  ORDER BY hits.distance_km, hits.last_active_on DESC, hits.id DESC`;

const NEARBY_PLAYERS_SQL = buildNearbyPlayersSql('true');
// The second condition does not read `p`, so it is checked once, before the city's index scan.
const OVERLAPPING_PLAYERS_SQL = buildNearbyPlayersSql(`
  p.match_start_minutes && CAST(:matchStartMinutes AS int4multirange)
  AND CAST(:matchStartMinutes AS int4multirange) && (
    SELECT CASE WHEN (a.city_id, a.level) = (SELECT city_id, level FROM users WHERE id = :viewerId)
      THEN a.shared_minutes ELSE a.any_minutes END
    FROM city_availability a WHERE a.city_id = c.id AND a.level = c.level)`);

/**
 * A page of the visible players of `levels` within `origin` (`{ lat, lon, radiusKm }`), nearest
 * first, then most recently active. `matchStartMinutes` keeps those free at one of these minutes.
 * To save a round trip, the page also has the `busyTimes` that `busyTimeFilter` selects.
 */
export async function listNearbyPlayers(
  db,
  { viewerId, origin, levels, matchStartMinutes = null, busyTimeFilter, cursor, limit },
) {
  const [afterKm, afterDate, afterId] =
    decodeCursor(cursor, ['number', 'date', 'uuid']) ?? FIRST_SORT_KEY;
  const sql = matchStartMinutes ? OVERLAPPING_PLAYERS_SQL : NEARBY_PLAYERS_SQL;
  const rows = await queryRows(db, sql, {
    ...buildRadiusBindings(origin),
    ...busyTimeFilter,
    viewerId,
    levels,
    matchStartMinutes,
    afterKm,
    afterDate,
    afterId,
    rowCount: limit + 1,
  });
  const page = buildPage(rows, {
    limit,
    getCursorValues: (row) => [row.sortDistanceKm, row.lastActiveOn, row.id],
  });
  const busyTimes = (rows[0]?.viewerBusyTimes ?? []).map((instant) => new Date(instant));
  return { ...page, busyTimes };
}

/** The users row with `friendship` as the viewer sees it, or null. */
export function findVisibleUser(db, { userId, viewerId }) {
  return queryRow(
    db,
    `SELECT u.*, CASE
       WHEN f.state IS NULL THEN 'none'
       WHEN f.state = 'accepted' THEN 'accepted'
       WHEN f.requested_by = u.id THEN 'received'
       ELSE 'sent' END AS friendship
     FROM users u
     LEFT JOIN friendships f ON f.user_id = :viewerId AND f.friend_id = u.id
     WHERE u.id = :userId AND ${buildVisibleUserCondition('u', ':viewerId')}`,
    { userId, viewerId },
  );
}
