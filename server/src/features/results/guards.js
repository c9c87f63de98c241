import { createProblem } from '../../problems/index.js';
import { getMatchState, isParticipant } from '../matches/matchState.js';
import { getMatch, lockMatch } from '../matches/service.js';
import { findResult } from './queries.js';
import { listResultActions, requiresOperator } from './resultFields.js';
import { findScoreError } from './score.js';

/** Every write to a result holds the lock on its match, so that writes run one at a time. */
export async function lockMatchResult(context, { matchId }) {
  const match = await lockMatch(context, { matchId });
  const result = await findResult(context.db, { matchId });
  return { match, result };
}

function createRefusal({ match, result, action, now }) {
  if (action === 'validate' && match.state === 'pending_validation') {
    return createProblem('OWN_RESULT');
  }
  if (match.state === 'disputed' && requiresOperator(result)) {
    return createProblem('OPERATOR_REQUIRED');
  }
  return createProblem('INVALID_MATCH_STATE', {
    detail: `${action} is not allowed for the caller in state ${getMatchState(match, now)}`,
  });
}

/** Locks the match, and throws unless `action` is one of the allowedActions of `userId`. */
export async function lockResultForAction(context, { matchId, userId, action }) {
  const { match, result } = await lockMatchResult(context, { matchId });
  if (!isParticipant(match, userId)) {
    // getMatch throws 404 for a caller who may not see the match.
    await getMatch(context, { matchId, viewerId: userId });
    throw createProblem('FORBIDDEN', { detail: `the caller is not a player of match ${matchId}` });
  }
  const now = context.clock.now();
  if (!listResultActions({ match, result, viewerId: userId, now }).includes(action)) {
    throw createRefusal({ match, result, action, now });
  }
  return { match, result };
}

export async function lockDisputedMatch(context, { matchId }) {
  const { match, result } = await lockMatchResult(context, { matchId });
  if (match.state !== 'disputed') {
    throw createProblem('INVALID_MATCH_STATE', {
      detail: `match ${matchId} must be disputed, but its state is ${match.state}`,
    });
  }
  return { match, result };
}

export function assertResultVersion(result, resultVersion) {
  if (result.resultVersion !== resultVersion) {
    throw createProblem('RESULT_CHANGED', {
      detail: `resultVersion must be ${result.resultVersion}, received ${resultVersion}`,
    });
  }
}

export function assertValidScore(sets, format) {
  const error = findScoreError(sets, format);
  if (error) {
    throw createProblem('INVALID_SCORE', {
      detail: `sets[${error.setIndex}] is not valid in format ${format}: ${error.reason}`,
      ...error,
    });
  }
}
