import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { notifyUsers } from '../notifications/service.js';
import {
  findPrize,
  insertPrize,
  insertUnlocksForPrize,
  insertUnlocksForUser,
  listPrizesForUser,
  listUnlocksOfPrize,
  updatePrize,
} from './queries.js';

async function assertPrizeExists(context, { prizeId }) {
  if (!(await findPrize(context.db, { prizeId }))) {
    throw createProblem('NOT_FOUND', { detail: `prize ${prizeId} does not exist` });
  }
}

export function listPrizes(context, { userId }) {
  return listPrizesForUser(context.db, { userId });
}

export async function unlockPrizes(context, { userId }) {
  const prizes = await insertUnlocksForUser(context.db, { userId, now: context.clock.now() });
  for (const { title } of prizes) {
    await notifyUsers(context, { userIds: [userId], type: 'prizeUnlocked', data: { title } });
  }
}

/** The new prize unlocks at once for every player who already has `pointsRequired`. */
export function addPrize(outerContext, { title, description, claimInstructions, pointsRequired }) {
  return runInTransaction(outerContext, async ({ db, clock }) => {
    const now = clock.now();
    const fields = { title, description, claimInstructions, pointsRequired };
    const prize = await insertPrize(db, { ...fields, createdAt: now });
    await insertUnlocksForPrize(db, { prizeId: prize.id, now });
    return prize;
  });
}

/** A lower `changes.pointsRequired` unlocks the prize for more players; a higher one locks none. */
export function editPrize(outerContext, { prizeId, changes }) {
  return runInTransaction(outerContext, async (context) => {
    await assertPrizeExists(context, { prizeId });
    const prize = await updatePrize(context.db, { prizeId, changes });
    await insertUnlocksForPrize(context.db, { prizeId, now: context.clock.now() });
    return prize;
  });
}

export async function retirePrize(context, { prizeId }) {
  await assertPrizeExists(context, { prizeId });
  return updatePrize(context.db, { prizeId, changes: { retiredAt: context.clock.now() } });
}

export async function listPrizeUnlocks(context, { prizeId }) {
  await assertPrizeExists(context, { prizeId });
  return listUnlocksOfPrize(context.db, { prizeId });
}
