import { addMilliseconds, HOUR_MS } from '../../utils/dates.js';
import { isParticipant } from '../matches/matchState.js';
import { calculateMatchPoints } from './points.js';

const RESPONSE_TIMEOUT_MS = 72 * HOUR_MS;
const MAX_DISPUTE_COUNT = 3;
// Each edit notifies the opponent and restarts the 72 h, so edits end at this resultVersion.
const MAX_EDITED_RESULT_VERSION = 5;

/** The values of a match that has no match_results row. */
const EMPTY_RESULT = {
  resultVersion: 0,
  sets: null,
  winnerId: null,
  submittedBy: null,
  submittedAt: null,
  disputeCount: 0,
  disputeReason: null,
  disputedBy: null,
  correctedSets: null,
  notPlayedBy: null,
  notPlayedAt: null,
  hasDeletedPlayer: false,
  validatedAt: null,
  validationSource: null,
};

/** Returns the instant at which an unanswered submission or not-played report takes effect. */
export function getResponseDeadline(startedAt) {
  return addMilliseconds(new Date(startedAt), RESPONSE_TIMEOUT_MS);
}

/** Whether a dispute of `result` can only be resolved in the operator console. */
export function requiresOperator(result) {
  return result.disputeCount >= MAX_DISPUTE_COUNT || result.hasDeletedPlayer;
}

function isEditable(result) {
  return result.resultVersion < MAX_EDITED_RESULT_VERSION && !result.hasDeletedPlayer;
}

function formatInstant(instant) {
  return instant ? new Date(instant).toISOString() : null;
}

/** Builds the MatchResultFields of the API from a matches row and its match_results row or null. */
export function buildResultFields({ match, result: storedResult, viewerId }) {
  const result = storedResult ?? EMPTY_RESULT;
  const privateResult = isParticipant(match, viewerId) ? result : EMPTY_RESULT;
  const isPending = match.state === 'pending_validation';
  const isCancellationPending = match.state === 'accepted' && privateResult.notPlayedBy !== null;

  return {
    resultVersion: result.resultVersion,
    sets: result.sets ?? [],
    winnerId: result.winnerId,
    submittedBy: result.submittedBy,
    submittedAt: formatInstant(result.submittedAt),
    pendingPoints: isPending ? calculateMatchPoints(match, result.winnerId) : null,
    autoValidatesAt: isPending ? formatInstant(getResponseDeadline(result.submittedAt)) : null,
    pointsAwarded: result.validatedAt
      ? { winner: result.winnerPoints, loser: result.loserPoints }
      : null,
    validationSource: result.validationSource,
    disputedBy: privateResult.disputedBy,
    disputeReason: privateResult.disputeReason,
    correctedSets: privateResult.correctedSets,
    requiresOperator: match.state === 'disputed' && requiresOperator(result),
    notPlayedBy: privateResult.notPlayedBy,
    autoCancelsAt: isCancellationPending
      ? formatInstant(getResponseDeadline(result.notPlayedAt))
      : null,
  };
}

/** Lists the result actions that `viewerId` may take on `match` at `now`. */
export function listResultActions({ match, result: storedResult, viewerId, now }) {
  if (!isParticipant(match, viewerId)) {
    return [];
  }
  const result = storedResult ?? EMPTY_RESULT;

  if (match.state === 'accepted' && new Date(match.scheduledAt) <= now) {
    return result.notPlayedBy === viewerId ? ['submitResult'] : ['submitResult', 'reportNotPlayed'];
  }
  if (match.state === 'pending_validation' && result.submittedBy !== viewerId) {
    return ['validate'];
  }
  if (match.state === 'pending_validation' && isEditable(result)) {
    return ['editResult'];
  }
  if (match.state === 'disputed' && !requiresOperator(result)) {
    const hasOpponentReported = result.notPlayedBy !== null && result.notPlayedBy !== viewerId;
    return hasOpponentReported ? ['submitResult', 'reportNotPlayed'] : ['submitResult'];
  }
  return [];
}
