import { queryRow, queryRows } from '../../database/query.js';
import { buildRadiusBindings, buildWithinRadiusCondition } from '../../utils/geo.js';
import { buildNameBindings, buildNameCondition } from '../players/nameSearch.js';
import {
  buildViewerBindings,
  IS_SAVED_SQL,
  IS_VISIBLE_SQL,
  SUMMARY_COLUMNS_SQL,
} from './eventSql.js';

// Days are compared in each club's time zone, which is the zone that the event is shown in.
const OVERLAPS_DAY_RANGE_SQL = `
  CAST(e.starts_at AT TIME ZONE c.time_zone AS date) <= :lastDay
  AND e.listed_until AT TIME ZONE c.time_zone > CAST(:firstDay AS date)`;

const MATCHES_TEXT_SQL = buildNameCondition(`(e.search_text || ' ' || lower(unaccent(c.name)))`);

function buildSearchFilter({ viewer, radiusKm, now, kind, dayRange, text, isSavedOnly }) {
  const conditions = [
    'e.listed_until > :now',
    isSavedOnly ? IS_SAVED_SQL : `${IS_VISIBLE_SQL} AND ${buildWithinRadiusCondition('e')}`,
    kind && 'e.kind = :kind',
    dayRange && OVERLAPS_DAY_RANGE_SQL,
    text && MATCHES_TEXT_SQL,
  ];
  return {
    condition: conditions.filter(Boolean).join(' AND '),
    bindings: {
      now,
      ...buildViewerBindings(viewer),
      ...(!isSavedOnly && buildRadiusBindings({ lat: viewer.lat, lon: viewer.lon, radiusKm })),
      ...(kind && { kind }),
      ...dayRange,
      ...(text && buildNameBindings(text)),
    },
  };
}

export function searchEvents(db, { search, after, limit }) {
  const { condition, bindings } = buildSearchFilter(search);
  const [afterStartsAt, afterId] = after ?? [null, null];
  // PostgreSQL drops the inner LEFT JOIN when no filter reads it, so only one page is joined.
  return queryRows(
    db,
    `SELECT ${SUMMARY_COLUMNS_SQL}
     FROM (
       SELECT e.* FROM events e LEFT JOIN clubs c ON c.id = e.club_id
       WHERE ${condition} ${after ? 'AND (e.starts_at, e.id) > (:afterStartsAt, :afterId)' : ''}
       ORDER BY e.starts_at, e.id
       LIMIT :limit
     ) e JOIN clubs c ON c.id = e.club_id
     ORDER BY e.starts_at, e.id`,
    { ...bindings, afterStartsAt, afterId, limit },
  );
}

export function findNearestEventLocation(db, { search }) {
  const { condition, bindings } = buildSearchFilter(search);
  return queryRow(
    db,
    `SELECT c.city, e.lat, e.lon, distance_km(:viewerLat, :viewerLon, e.lat, e.lon) AS distance_km
     FROM events e JOIN clubs c ON c.id = e.club_id
     WHERE ${condition}
     ORDER BY distance_km
     LIMIT 1`,
    bindings,
  );
}

export function listClubsInRadius(db, { viewer, radiusKm, limit }) {
  return queryRows(
    db,
    `SELECT c.id, c.name, c.address, c.city, c.lat, c.lon,
       distance_km(:viewerLat, :viewerLon, c.lat, c.lon) AS distance_km
     FROM clubs c
     WHERE ${buildWithinRadiusCondition('c')}
     ORDER BY distance_km, c.id
     LIMIT :limit`,
    {
      limit,
      ...buildViewerBindings(viewer),
      ...buildRadiusBindings({ lat: viewer.lat, lon: viewer.lon, radiusKm }),
    },
  );
}
