import { buildRadiusBindings, buildWithinRadiusCondition } from '../../utils/geo.js';
import { listGridCells } from './gridCells.js';

// These fragments read `events e JOIN clubs c` and the bindings that are built below.

export const IS_IN_AREA_SQL = `e.grid_cell = ANY(:gridCells) AND ${buildWithinRadiusCondition('e')}`;

export const IS_SAVED_SQL = `EXISTS (
  SELECT FROM event_saves s WHERE s.event_id = e.id AND s.user_id = :viewerId
)`;

export const IS_VISIBLE_SQL = `(NOT e.is_cancelled OR ${IS_SAVED_SQL})`;

export const PIN_COLUMNS_SQL = `
  e.id, e.club_id, c.name AS club_name, c.time_zone, e.kind, e.title, e.starts_at, e.listed_until,
  e.is_cancelled, e.lat, e.lon`;

export const SUMMARY_COLUMNS_SQL = `
  ${PIN_COLUMNS_SQL}, c.city, e.ends_at,
  distance_km(:viewerLat, :viewerLon, e.lat, e.lon) AS distance_km, ${IS_SAVED_SQL} AS is_saved`;

export const DETAIL_COLUMNS_SQL = `
  ${SUMMARY_COLUMNS_SQL}, e.description, e.has_own_location, e.own_address, e.signup_url,
  e.created_at, CASE WHEN e.has_own_location THEN e.own_address ELSE c.address END AS address,
  (SELECT count(*) FROM event_saves s WHERE s.event_id = e.id) AS save_count`;

export function buildAreaBindings({ lat, lon, radiusKm }) {
  const area = { lat, lon, radiusKm };
  return { ...buildRadiusBindings(area), gridCells: listGridCells(area) };
}

/** `viewer` is `{ id, lat, lon }`, or undefined for public pages and jobs. */
export function buildViewerBindings(viewer) {
  return {
    viewerId: viewer?.id ?? null,
    viewerLat: viewer?.lat ?? null,
    viewerLon: viewer?.lon ?? null,
  };
}
