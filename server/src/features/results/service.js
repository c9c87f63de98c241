import { enqueueJob } from '../../jobs/enqueueJob.js';
import { getOtherPlayerId, listParticipantIds } from '../matches/matchState.js';
import { assertValidScore } from './guards.js';
import { calculateMatchPoints } from './points.js';
import {
  clearScore,
  insertPlayerResults,
  updateDispute,
  updateValidation,
  upsertNotPlayedReport,
  upsertScore,
} from './queries.js';
import { getResponseDeadline } from './resultFields.js';
import { getWinnerId, orientSets, summarizeSets } from './score.js';

// The caller of each function holds the lock on `match`, and sets its state.

/** `submittedBy` is null for a score that the operator decided. */
export function saveScore(context, { match, sets, submittedBy }) {
  assertValidScore(sets, match.format);
  return upsertScore(context.db, {
    matchId: match.id,
    sets,
    winnerId: getWinnerId(match, sets),
    submittedBy,
    now: context.clock.now(),
  });
}

export function discardScore(context, { match }) {
  return clearScore(context.db, { matchId: match.id });
}

export function saveNotPlayedReport(context, { match, userId }) {
  return upsertNotPlayedReport(context.db, { matchId: match.id, userId, now: context.clock.now() });
}

/** A dispute with null `correctedSets` says that the match was not played. */
export async function saveDispute(context, { match, userId, reason, correctedSets }) {
  if (correctedSets) {
    assertValidScore(correctedSets, match.format);
  } else {
    await saveNotPlayedReport(context, { match, userId });
  }
  const now = context.clock.now();
  return updateDispute(context.db, { matchId: match.id, userId, reason, correctedSets, now });
}

/** Starts the 72 h in which the other player may answer, replacing the match's earlier job. */
export function scheduleResponseTimeout(context, { matchId, resultVersion }) {
  return enqueueJob(
    context,
    'applyResponseTimeout',
    { matchId, resultVersion },
    { runAt: getResponseDeadline(context.clock.now()), jobKey: `response-timeout:${matchId}` },
  );
}

/** Records the validation, and returns the player_results row of each player. */
export async function saveValidation(context, { match, result, source }) {
  const now = context.clock.now();
  const points = calculateMatchPoints(match, result.winnerId);
  const playerResults = listParticipantIds(match).map((userId) => ({
    userId,
    matchId: match.id,
    opponentId: getOtherPlayerId(match, userId),
    opponentLevel: userId === match.creatorId ? match.opponentLevel : match.creatorLevel,
    scheduledAt: match.scheduledAt,
    validatedAt: now,
    isWin: userId === result.winnerId,
    points: userId === result.winnerId ? points.winner : points.loser,
    ...summarizeSets(orientSets(result.sets, match, userId), match.format),
  }));

  await updateValidation(context.db, { matchId: match.id, source, points, now });
  await insertPlayerResults(context.db, { playerResults });
  return playerResults;
}
