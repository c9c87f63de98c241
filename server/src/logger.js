import pino from 'pino';

// Other error properties, such as PostgreSQL's `detail`, can hold tokens, codes and user text.
function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger({ logLevel }, destination) {
  return pino({ level: logLevel, serializers: { err: serializeError } }, destination);
}
