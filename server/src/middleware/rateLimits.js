import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createProblem } from '../problems/index.js';

const WINDOW_SECONDS = 60;
const READ_METHODS = new Set(['GET', 'HEAD', 'OPTIONS']);

// The counters are in PostgreSQL, so a limit holds across server processes.
function createLimiter({ db }, { keyPrefix, limit, getKey }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    points: limit,
    duration: WINDOW_SECONDS,
  });
  return async (request, response, next) => {
    try {
      await limiter.consume(getKey(request));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      response.set('Retry-After', Math.ceil(rejection.msBeforeNext / 1000));
      throw createProblem('RATE_LIMITED', { detail: `The limit is ${limit} a minute`, limit });
    }
    next();
  };
}

function createAddressLimiter(context, keyPrefix) {
  const limit = context.config.authRateLimitPerMinute;
  return createLimiter(context, { keyPrefix, limit, getKey: (request) => request.ip });
}

export const createSignInLimiter = (context) => createAddressLimiter(context, 'signIn');

export const createCodeLookupLimiter = (context) => createAddressLimiter(context, 'codeLookup');

export function createWriteLimiter(context) {
  const limitWrite = createLimiter(context, {
    keyPrefix: 'write',
    limit: context.config.writeRateLimitPerMinute,
    getKey: (request) => request.user.id,
  });
  return (request, response, next) =>
    request.user && !READ_METHODS.has(request.method)
      ? limitWrite(request, response, next)
      : next();
}

export async function deleteExpiredRateLimits({ db, clock }) {
  await db('rateLimits').where('expire', '<', clock.now().getTime()).delete();
}
