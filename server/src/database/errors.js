const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
// Connection exception, transaction rollback, insufficient resources, operator intervention, and a
// database that accepts no connections.
const TRANSIENT_SQL_STATE_PATTERN = /^(08...|40...|53...|57...|55000)$/;
// node-postgres reports a dropped connection with a message and no code.
const LOST_CONNECTION_PATTERN = /Connection terminated|is not queryable|timeout expired/;

/** Whether `error` says that the database is unavailable, so that a retry can succeed. */
export function isTransientDatabaseError(error) {
  return (
    error.name === 'KnexTimeoutError' ||
    NETWORK_ERROR_CODES.has(error.code) ||
    TRANSIENT_SQL_STATE_PATTERN.test(error.code) ||
    LOST_CONNECTION_PATTERN.test(error.message)
  );
}
