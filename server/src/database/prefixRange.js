const LAST_CODE_POINT = 0x10ffff;

/**
 * SQL: `columnSql`, which has the "C" collation, starts with `prefixSql`. Unlike LIKE, a range can
 * use a B-tree index when the prefix is a parameter of a prepared statement.
 */
export function buildPrefixCondition(columnSql, prefixSql) {
  return `(${columnSql} >= ${prefixSql} AND ${columnSql} < ${prefixSql} || chr(${LAST_CODE_POINT}))`;
}
