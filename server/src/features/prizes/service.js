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

function notifyPrizeUnlocked(context, { userIds, title }) {
  return notifyUsers(context, { userIds, type: 'prizeUnlocked', data: { title } });
}

export async function unlockPrizes(context, { userId }) {
  const prizes = await insertUnlocksForUser(context.db, { userId, now: context.clock.now() });
  for (const { title } of prizes) {
    await notifyPrizeUnlocked(context, { userIds: [userId], title });
  }
}

/** Runs `writePrize(db)`, and unlocks the prize that it returns for everyone with its points. */
async function savePrize(context, writePrize) {
  const { prize, userIds } = await runInTransaction(context, async ({ db, clock }) => {
    const row = await writePrize(db);
    return {
      prize: row,
      userIds: await insertUnlocksForPrize(db, { prizeId: row.id, now: clock.now() }),
    };
  });
  // After the commit, because the transaction's lock on user_prizes delays every validation.
  await notifyPrizeUnlocked(context, { userIds, title: prize.title });
  return prize;
}

export function addPrize(context, fields) {
  return savePrize(context, (db) => insertPrize(db, { ...fields, createdAt: context.clock.now() }));
}

/** A lower `changes.pointsRequired` unlocks the prize for more players; a higher one locks none. */
export async function editPrize(context, { prizeId, changes }) {
  await assertPrizeExists(context, { prizeId });
  return savePrize(context, (db) => updatePrize(db, { prizeId, changes }));
}

export async function retirePrize(context, { prizeId }) {
  await assertPrizeExists(context, { prizeId });
  return updatePrize(context.db, { prizeId, changes: { retiredAt: context.clock.now() } });
}

export async function listPrizeUnlocks(context, { prizeId }) {
  await assertPrizeExists(context, { prizeId });
  return listUnlocksOfPrize(context.db, { prizeId });
}
