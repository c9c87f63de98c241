import { getVisibleUser } from '../players/service.js';
import { listOutcomes } from '../results/historyQueries.js';
import { insertMissingTrophies, listUserTrophies, updateTrophiesSeen } from './queries.js';
import { calculateTrophyProgress, listEarnedTrophyCodes, TROPHIES } from './trophies.js';

/** The caller holds the lock on the player's row, so that no concurrent result is missed. */
export async function awardTrophies(context, { userId }) {
  const codes = listEarnedTrophyCodes(await listOutcomes(context.db, { userId }));
  await insertMissingTrophies(context.db, { userId, codes, now: context.clock.now() });
}

export async function listPlayerTrophies(context, { playerId, viewerId }) {
  const isOwner = playerId === viewerId;
  if (!isOwner) {
    await getVisibleUser(context, { userId: playerId, viewerId });
  }
  const [earnedTrophies, outcomes] = await Promise.all([
    listUserTrophies(context.db, { userId: playerId }),
    listOutcomes(context.db, { userId: playerId }),
  ]);

  const progressByRule = calculateTrophyProgress(outcomes);
  return TROPHIES.map((trophy) => {
    const earned = earnedTrophies.find(({ code }) => code === trophy.code);
    return {
      ...trophy,
      progress: earned ? trophy.threshold : progressByRule[trophy.rule],
      earnedAt: earned?.earnedAt ?? null,
      isNew: isOwner && earned?.seenAt === null,
    };
  });
}

export function markTrophiesSeen(context, { userId, codes }) {
  return updateTrophiesSeen(context.db, { userId, codes, now: context.clock.now() });
}
