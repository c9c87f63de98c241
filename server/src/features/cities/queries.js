import { buildPrefixCondition } from '../../database/prefixRange.js';
import { queryRow, queryRows } from '../../database/query.js';
import { buildWithinRadiusCondition } from '../../utils/geo.js';

/** Selects `id` and `distance_km`. Takes the bindings of `buildRadiusBindings`. */
export const NEARBY_CITIES_SQL = `
  SELECT nearby_city.id, distance_km(:lat, :lon, nearby_city.lat, nearby_city.lon) AS distance_km
  FROM cities nearby_city
  WHERE ${buildWithinRadiusCondition('nearby_city')}`;

export function findCityById(db, { cityId }) {
  return queryRow(db, 'SELECT * FROM cities WHERE id = :cityId', { cityId });
}

/** Exact matches first, then the cities in `timeZone`, then the largest. */
export function listCitiesByKeyPrefix(db, { key, timeZone = null, limit }) {
  return queryRows(
    db,
    `SELECT c.*, n.is_exact_match
     FROM (
       SELECT city_id, population, bool_or(key = :key) AS is_exact_match,
         bool_or(time_zone = :timeZone) AS is_in_time_zone
       FROM city_names
       WHERE ${buildPrefixCondition('key', ':key')}
       GROUP BY city_id, population
       ORDER BY is_exact_match DESC, is_in_time_zone DESC, population DESC, city_id
       LIMIT :limit
     ) n
     CROSS JOIN LATERAL (SELECT * FROM cities WHERE id = n.city_id LIMIT 1) c
     ORDER BY n.is_exact_match DESC, n.is_in_time_zone DESC, n.population DESC, n.city_id`,
    { key, timeZone, limit },
  );
}
