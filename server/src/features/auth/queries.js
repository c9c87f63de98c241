import { queryRow } from '../../database/query.js';

export async function insertChallenge(db, challenge) {
  const [{ id }] = await db('authChallenges').insert(challenge, ['id']);
  return id;
}

export async function deleteChallenge(db, { challengeId }) {
  const [challenge] = await db('authChallenges').where({ id: challengeId }).delete('*');
  return challenge;
}

export async function insertAccount(db, account) {
  const [{ id }] = await db('users').insert(account, ['id']);
  return id;
}

export function findUserByRecoveryCode(db, { recoveryCodeHash }) {
  return db('users').where({ recoveryCodeHash }).first();
}

export async function updateRecoveryCode(db, { userId, recoveryCodeHash }) {
  await db('users').where({ id: userId }).update({ recoveryCodeHash });
}

/** Returns the id of the code's owner to exactly one caller. */
export async function consumeRecoveryCode(db, { recoveryCodeHash }) {
  const [user] = await db('users')
    .where({ recoveryCodeHash })
    .update({ recoveryCodeHash: null }, ['id']);
  return user?.id;
}

export function findPasskey(db, { passkeyId }) {
  return db('passkeys').where({ id: passkeyId }).first();
}

/** Returns false when the id is already registered. */
export async function insertPasskey(db, passkey) {
  const rows = await db('passkeys').insert(passkey, ['id']).onConflict('id').ignore();
  return rows.length > 0;
}

export async function updatePasskeyCounter(db, { passkeyId, counter }) {
  await db('passkeys').where({ id: passkeyId }).update({ counter });
}

export async function deleteUserPasskeys(db, { userId }) {
  await db('passkeys').where({ userId }).delete();
}

export async function insertSession(db, session) {
  await db('sessions').insert(session);
}

export function findSessionUser(db, { tokenHash, oldestValidDate }) {
  return queryRow(
    db,
    `SELECT u.*, s.id AS session_id, s.last_used_on AS session_last_used_on
     FROM sessions s JOIN users u ON u.id = s.user_id
     WHERE s.token_hash = :tokenHash AND s.last_used_on >= :oldestValidDate
       AND u.status IN ('new', 'active')`,
    { tokenHash, oldestValidDate },
  );
}

export async function recordActivity(db, { sessionId, userId, today }) {
  await db('sessions').where({ id: sessionId }).update({ lastUsedOn: today });
  await db('users').where({ id: userId }).update({ lastActiveOn: today });
}

export async function deleteSession(db, { sessionId }) {
  await db('sessions').where({ id: sessionId }).delete();
}

export async function deleteUserSessions(db, { userId }) {
  await db('sessions').where({ userId }).delete();
}

export async function deleteExpiredRows(db, { now, oldestValidDate }) {
  await db('authChallenges').where('expiresAt', '<=', now).delete();
  await db('sessions').where('lastUsedOn', '<', oldestValidDate).delete();
}
