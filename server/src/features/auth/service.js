import { runInTransaction } from '../../database/transaction.js';
import { disconnectSession, disconnectUser } from '../../realtime/publishEvent.js';
import { addMilliseconds, DAY_MS, toUtcDate } from '../../utils/dates.js';
import { updatePushToken } from '../profile/service.js';
import * as queries from './queries.js';
import { generateToken, hashSecret } from './secrets.js';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

function getOldestValidDate(clock) {
  return toUtcDate(addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS));
}

/** Creates an account with no profile and returns its id. */
export function createAccount({ db, clock }, { authSubject }) {
  const now = clock.now();
  return queries.insertAccount(db, { authSubject, lastActiveOn: toUtcDate(now), createdAt: now });
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession({ db, clock }, { userId }) {
  const token = generateToken();
  const now = clock.now();
  await queries.insertSession(db, {
    userId,
    tokenHash: hashSecret(token),
    lastUsedOn: toUtcDate(now),
    createdAt: now,
  });
  return token;
}

/** The token's users row with `sessionId`, or null. Activity is written once a day. */
export async function authenticateToken({ db, clock }, { token }) {
  const user = await queries.findSessionUser(db, {
    tokenHash: hashSecret(token),
    oldestValidDate: getOldestValidDate(clock),
  });
  const today = toUtcDate(clock.now());
  if (user && (user.sessionLastUsedOn < today || user.lastActiveOn < today)) {
    await queries.recordActivity(db, { sessionId: user.sessionId, userId: user.id, today });
  }
  return user;
}

export function signOut(context, { userId, sessionId }) {
  return runInTransaction(context, async (context) => {
    await updatePushToken(context, { userId, pushToken: null });
    await queries.deleteSession(context.db, { sessionId });
    await disconnectSession(context, { sessionId });
  });
}

export async function revokeUserSessions(context, { userId }) {
  await queries.deleteUserSessions(context.db, { userId });
  await disconnectUser(context, { userId });
}

export async function deleteCredentials(context, { userId }) {
  await revokeUserSessions(context, { userId });
  await queries.deleteUserPasskeys(context.db, { userId });
  await queries.updateRecoveryCode(context.db, { userId, recoveryCodeHash: null });
}

export function deleteExpiredCredentials({ db, clock }) {
  const oldestValidDate = getOldestValidDate(clock);
  return queries.deleteExpiredRows(db, { now: clock.now(), oldestValidDate });
}
