import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/dates.js';
import {
  formatInviteCode,
  generateInviteCode,
  normalizeInviteCode,
} from '../../utils/inviteCode.js';
import { findUserById } from '../profile/queries.js';
import * as queries from './queries.js';
import { generateToken, hashSecret } from './secrets.js';
import { createAccount, createSession } from './service.js';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;
const RECOVERY_CODE_LENGTH = 20;
// The label that the phone's password manager shows; a new account has no name yet.
const DEFAULT_PASSKEY_NAME = 'Volea';

export async function createRecoveryCode({ db }, { userId }) {
  const code = generateInviteCode(RECOVERY_CODE_LENGTH);
  await queries.updateRecoveryCode(db, { userId, recoveryCodeHash: hashSecret(code) });
  return formatInviteCode(code);
}

async function getRecoveryCodeOwner(db, recoveryCode) {
  const recoveryCodeHash = hashSecret(normalizeInviteCode(recoveryCode));
  const user = await queries.findUserByRecoveryCode(db, { recoveryCodeHash });
  if (!user) {
    throw createProblem('INVALID_RECOVERY_CODE');
  }
  return user;
}

export async function createChallenge({ db, clock, passkeyVerifier }, { purpose, recoveryCode }) {
  const owner = recoveryCode ? await getRecoveryCodeOwner(db, recoveryCode) : null;
  const authSubject = owner?.authSubject ?? generateToken();
  const userName = owner?.displayName ?? DEFAULT_PASSKEY_NAME;
  const options = await passkeyVerifier.createOptions({ purpose, authSubject, userName });
  const challengeId = await queries.insertChallenge(db, {
    purpose,
    authSubject,
    challenge: options.challenge,
    recoveryCodeHash: owner?.recoveryCodeHash ?? null,
    expiresAt: addMilliseconds(clock.now(), CHALLENGE_LIFETIME_MS),
  });
  return { challengeId, options };
}

async function consumeChallenge({ db, clock }, challengeId) {
  const challenge = await queries.deleteChallenge(db, { challengeId });
  if (!challenge || challenge.expiresAt <= clock.now()) {
    throw createProblem('INVALID_CHALLENGE');
  }
  return challenge;
}

/** Stores the passkey for a new account, or for the recovery code's, and returns the user id. */
async function registerPasskey(context, { challenge, passkeyId, publicKey, counter }) {
  const userId = challenge.recoveryCodeHash
    ? await queries.consumeRecoveryCode(context.db, challenge)
    : await createAccount(context, challenge);
  if (!userId) {
    throw createProblem('INVALID_RECOVERY_CODE');
  }
  const isInserted = await queries.insertPasskey(context.db, {
    id: passkeyId,
    userId,
    publicKey: Buffer.from(publicKey),
    counter,
    createdAt: context.clock.now(),
  });
  if (!isInserted) {
    throw createProblem('INVALID_CREDENTIAL');
  }
  return userId;
}

export async function signIn(context, { challengeId, credential }) {
  // Outside the transaction, so that a failed attempt also uses the challenge up.
  const challenge = await consumeChallenge(context, challengeId);
  const passkeyId = credential.id;
  const passkey = await queries.findPasskey(context.db, { passkeyId });
  const verified = await context.passkeyVerifier.verifyCredential({
    credential,
    challenge,
    passkey,
  });
  if (!verified) {
    throw createProblem('INVALID_CREDENTIAL');
  }
  const { publicKey, counter } = verified;

  return runInTransaction(context, async (context) => {
    if (passkey) {
      await queries.updatePasskeyCounter(context.db, { passkeyId, counter });
    }
    const userId =
      passkey?.userId ??
      (await registerPasskey(context, { challenge, passkeyId, publicKey, counter }));
    const user = await findUserById(context.db, { userId });
    if (user.status === 'suspended') {
      throw createProblem('ACCOUNT_SUSPENDED');
    }
    return { token: await createSession(context, { userId }), user };
  });
}
