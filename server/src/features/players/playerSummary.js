/** The API's `PlayerSummary` of a users row. */
export function toPlayerSummary({ id, displayName, level, status }) {
  return { id, displayName, level, isDeleted: status === 'deleted' };
}

/** SQL: the `PlayerSummary` of the users row `alias` as JSON, or NULL for an empty outer join. */
export function buildPlayerSummarySql(alias) {
  return `CASE WHEN ${alias}.id IS NOT NULL THEN json_build_object(
    'id', ${alias}.id, 'displayName', ${alias}.display_name, 'level', ${alias}.level,
    'isDeleted', ${alias}.status = 'deleted') END`;
}

/** SQL: joins what lists show of the user `idSql` as `u`, by one primary-key look-up per row. */
export function buildListedUserJoin(idSql) {
  return `CROSS JOIN LATERAL (
    SELECT id, status, display_name, level, city, city_id, lat, lon, points, availability
    FROM users WHERE id = ${idSql} LIMIT 1) u`;
}
