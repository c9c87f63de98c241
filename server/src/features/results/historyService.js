import { buildPage, decodeCursor } from '../../database/paging.js';
import { listOpponentRecords, listPlayerResults } from './historyQueries.js';
import { orientSets } from './score.js';

export async function listResults(context, { userId, opponentId, cursor, limit }) {
  const after = decodeCursor(cursor, ['instant', 'uuid']);
  const rows = await listPlayerResults(context.db, { userId, opponentId, after, limit });
  return buildPage(rows, {
    limit,
    getCursorValues: (row) => [row.scheduledAt, row.matchId],
    mapRow: ({ creatorId, sets, ...row }) => ({
      ...row,
      sets: orientSets(sets, { creatorId }, userId),
    }),
  });
}

/** Lists the opponents of `userId` with the head-to-head records, most frequent first. */
export async function listOpponents(context, { userId, name, cursor, limit }) {
  const after = decodeCursor(cursor, ['integer', 'uuid']);
  const rows = await listOpponentRecords(context.db, { userId, name, after, limit });
  return buildPage(rows, { limit, getCursorValues: (row) => [row.matchCount, row.player.id] });
}
