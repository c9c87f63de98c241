import { buildPage, decodeCursor } from '../../database/paging.js';
import { createProblem } from '../../problems/index.js';
import { calculateDistanceKm } from '../../utils/geo.js';
import { toPlayerSummary } from '../players/playerSummary.js';
import {
  calculateRank,
  getRankingPage,
  listPrecedingPlayers,
  updatePlayerTotals,
} from './queries.js';

const PRECEDING_ROW_COUNT = 2;

function getSortKey({ points, winCount, id }) {
  return [points, winCount, id];
}

function hasEqualTotals(player, otherPlayer) {
  return player.points === otherPlayer.points && player.winCount === otherPlayer.winCount;
}

function toRankingEntry(player, rank) {
  return { rank, points: player.points, winCount: player.winCount, ...toPlayerSummary(player) };
}

/** Returns the sort key after which a page has the viewer near its top, or null for the first. */
async function findSortKeyBeforeViewer({ db }, { viewer, scope, limit }) {
  const precedingRowCount = Math.min(PRECEDING_ROW_COUNT, limit - 1);
  const players = await listPrecedingPlayers(db, {
    viewer,
    scope,
    after: getSortKey(viewer),
    rowCount: precedingRowCount + 1,
  });
  return players.length > precedingRowCount ? getSortKey(players.at(-1)) : null;
}

function toRankingEntries({ players, firstStanding }) {
  const findFirstTiedIndex = (player) =>
    players.findIndex((other) => hasEqualTotals(player, other));
  if (firstStanding === null) {
    return players.map((player) => toRankingEntry(player, findFirstTiedIndex(player) + 1));
  }

  // The page may start among tied players. Every later rank continues from the last of them.
  const [firstPlayer] = players;
  const { rank, tiedCount } = firstStanding;
  const earlierTiedCount =
    tiedCount - players.filter((other) => hasEqualTotals(firstPlayer, other)).length;
  return players.map((player) => {
    const index = findFirstTiedIndex(player);
    return toRankingEntry(player, index === 0 ? rank : rank + earlierTiedCount + index);
  });
}

function toViewerEntry(viewer, { viewerRank: rank, nextTotal }) {
  return {
    ...toRankingEntry(viewer, rank),
    nextRank: nextTotal && rank - nextTotal.playerCount,
    pointsToNextRank: nextTotal && nextTotal.points - viewer.points,
  };
}

export async function listRanking(context, { viewer, scope, start, cursor, limit }) {
  if (scope === 'radius' && viewer.lat === null) {
    throw createProblem('LOCATION_REQUIRED');
  }
  const after =
    start === 'me' && !cursor
      ? await findSortKeyBeforeViewer(context, { viewer, scope, limit })
      : decodeCursor(cursor, ['integer', 'integer', 'uuid']);

  const page = await getRankingPage(context.db, { viewer, scope, after, rowCount: limit + 1 });
  return {
    ...buildPage(toRankingEntries(page), { limit, getCursorValues: getSortKey }),
    isFirstPage: after === null,
    currentPlayer: toViewerEntry(viewer, page),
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
