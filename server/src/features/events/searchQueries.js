import { queryRow, queryRows } from '../../database/query.js';
import { buildRadiusBindings, buildWithinRadiusCondition } from '../../utils/geo.js';
import { buildNameBindings, buildNameCondition } from '../players/nameSearch.js';
import {
  buildAreaBindings,
  buildViewerBindings,
  IS_IN_AREA_SQL,
  IS_SAVED_SQL,
  IS_VISIBLE_SQL,
} from './eventSql.js';

// Days are compared in each club's time zone, which is the zone that the event is shown in.
const OVERLAPS_DAY_RANGE_SQL = `
  CAST(e.starts_at AT TIME ZONE c.time_zone AS date) <= :lastDay
  AND e.listed_until AT TIME ZONE c.time_zone > CAST(:firstDay AS date)`;

const MATCHES_TEXT_SQL = buildNameCondition(`(e.search_text || ' ' || e.club_search_name)`);

function buildSearchFilter({ viewer, now, kind, dayRange, text, after }) {
  const conditions = [
    IS_VISIBLE_SQL,
    kind && 'e.kind = :kind',
    dayRange && OVERLAPS_DAY_RANGE_SQL,
    text && MATCHES_TEXT_SQL,
    after && '(e.starts_at, e.id) > (:afterStartsAt, :afterId)',
  ];
  return {
    condition: conditions.filter(Boolean).join(' AND '),
    bindings: {
      now,
      ...buildViewerBindings(viewer),
      ...(kind && { kind }),
      ...dayRange,
      ...(text && buildNameBindings(text)),
      ...(after && { afterStartsAt: after[0], afterId: after[1] }),
    },
  };
}

/** Reads at most one page of running and one of upcoming events from each grid cell. */
export function searchNearbyEvents(db, { columnsSql, viewer, radiusKm, limit, ...filters }) {
  const { condition, bindings } = buildSearchFilter({ viewer, ...filters });
  // The subselects hide `limit` and `gridCells` from the planner. It assumes that every cell is
  // sparse, and with a known limit it would sort a dense cell instead of reading it in index order.
  const buildCellSelect = (startCondition) => `(
    SELECT e.* FROM events e LEFT JOIN clubs c ON c.id = e.club_id
    WHERE e.grid_cell = cell AND ${startCondition}
      AND ${condition} AND distance_km(:lat, :lon, e.lat, e.lon) <= :radiusKm
    ORDER BY e.starts_at, e.id LIMIT (SELECT CAST(:limit AS integer)))`;
  return queryRows(
    db,
    `SELECT ${columnsSql}
     FROM (
       SELECT e.* FROM unnest((SELECT CAST(:gridCells AS integer[]))) cell CROSS JOIN LATERAL (
         ${buildCellSelect('tstzrange(e.starts_at, e.listed_until) @> CAST(:now AS timestamptz)')}
         UNION ALL ${buildCellSelect('e.starts_at > :now')}
       ) e
       ORDER BY e.starts_at, e.id LIMIT :limit
     ) e JOIN clubs c ON c.id = e.club_id
     ORDER BY e.starts_at, e.id`,
    { ...bindings, ...buildAreaBindings({ ...viewer, radiusKm }), limit },
  );
}

export function searchSavedEvents(db, { columnsSql, limit, ...filters }) {
  const { condition, bindings } = buildSearchFilter(filters);
  return queryRows(
    db,
    `SELECT ${columnsSql}
     FROM events e JOIN clubs c ON c.id = e.club_id
     WHERE ${IS_SAVED_SQL} AND e.listed_until > :now AND ${condition}
     ORDER BY e.starts_at, e.id LIMIT :limit`,
    { ...bindings, limit },
  );
}

export function findNearestEventLocation(db, { viewer, radiusKm, ...filters }) {
  const { condition, bindings } = buildSearchFilter({ viewer, ...filters });
  return queryRow(
    db,
    `SELECT c.city, e.lat, e.lon, distance_km(:lat, :lon, e.lat, e.lon) AS distance_km
     FROM events e JOIN clubs c ON c.id = e.club_id
     WHERE ${IS_IN_AREA_SQL} AND e.listed_until > :now AND ${condition}
     ORDER BY distance_km LIMIT 1`,
    { ...bindings, ...buildAreaBindings({ ...viewer, radiusKm }) },
  );
}

export function listClubsInRadius(db, { viewer, radiusKm, limit }) {
  return queryRows(
    db,
    `SELECT c.id, c.name, c.address, c.city, c.lat, c.lon
     FROM clubs c
     WHERE ${buildWithinRadiusCondition('c')}
     ORDER BY distance_km(:lat, :lon, c.lat, c.lon), c.id LIMIT :limit`,
    { ...buildRadiusBindings({ ...viewer, radiusKm }), limit },
  );
}
