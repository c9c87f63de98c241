import { buildPage, decodeCursor } from '../../database/paging.js';
import { createProblem } from '../../problems/index.js';
import { calculateDistanceKm } from '../../utils/geo.js';
import {
  calculateRank,
  listPrecedingPlayers,
  listRankedPlayers,
  updatePlayerTotals,
} from './queries.js';

const PRECEDING_ROW_COUNT = 3;

/** Returns the position after which a page has the viewer's row near its top, or null for rank 1. */
async function findPositionBeforeViewer(context, { viewer, scope, limit }) {
  const precedingRowCount = Math.min(PRECEDING_ROW_COUNT, limit - 1);
  const rowCount = precedingRowCount + 1;
  const players = await listPrecedingPlayers(context.db, { viewer, scope, rowCount });
  const player = players[precedingRowCount];
  return player ? [player.points, player.winCount, player.id] : null;
}

function toRankingEntry({ player, rank, points, winCount }) {
  return { ...player, rank, points, winCount };
}

export async function listRanking(context, { viewer, scope, start, cursor, limit }) {
  if (scope === 'radius' && viewer.lat === null) {
    throw createProblem('LOCATION_REQUIRED');
  }
  const after =
    start === 'me' && !cursor
      ? await findPositionBeforeViewer(context, { viewer, scope, limit })
      : decodeCursor(cursor, ['integer', 'integer', 'uuid']);

  const rows = await listRankedPlayers(context.db, { viewer, scope, after, limit });
  const viewerRow = rows.find((row) => row.isViewerRow);
  const pageRows = rows.filter((row) => !row.isViewerRow);
  return {
    ...buildPage(pageRows, {
      limit,
      getCursorValues: (row) => [row.points, row.winCount, row.player.id],
      mapRow: toRankingEntry,
    }),
    isFirstPage: after === null,
    currentPlayer: {
      ...toRankingEntry(viewerRow),
      nextRank: viewerRow.nextRank,
      pointsToNextRank: viewerRow.pointsToNextRank,
    },
  };
}

/** Ranks `player` within the viewer's radius when they live inside it, otherwise among everyone. */
export async function getPlayerRank(context, { player, viewer }) {
  const isWithinRadius =
    player.lat !== null &&
    viewer.lat !== null &&
    calculateDistanceKm(viewer, player) <= viewer.radiusKm;
  const scope = isWithinRadius ? 'radius' : 'all';
  return { position: await calculateRank(context.db, { player, viewer, scope }), scope };
}

/** Also locks both players' rows until the transaction ends. */
export function addMatchToTotals(context, { matchId }) {
  return updatePlayerTotals(context.db, { matchId });
}
