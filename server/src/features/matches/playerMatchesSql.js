/**
 * Builds a SELECT of one player's matches (alias `m`) that meet `condition`, ordered by time.
 * Each side of the union reads one index range, which `creator_id = x OR opponent_id = x` cannot.
 */
export function buildPlayerMatchesSql({
  playerIdSql = ':userId',
  condition,
  limit = 'ALL',
  direction = 'ASC',
}) {
  const orderAndLimit = `ORDER BY scheduled_at ${direction}, id ${direction} LIMIT ${limit}`;
  const buildSideSql = (column) =>
    `(SELECT m.* FROM matches m WHERE m.${column} = ${playerIdSql} AND (${condition}) ${orderAndLimit})`;
  return `${buildSideSql('creator_id')} UNION ALL ${buildSideSql('opponent_id')} ${orderAndLimit}`;
}
