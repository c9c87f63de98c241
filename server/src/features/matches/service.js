import { createProblem } from '../../problems/index.js';
import { notifyUsers } from '../notifications/service.js';
import { publishMatchUpdate } from './matchEvents.js';
import { isParticipant } from './matchState.js';
import { toMatch } from './matchView.js';
import { clearProposedPlace } from './proposalQueries.js';
import { detachBookings, findMatchForUpdate, updateMatch } from './queries.js';
import { listMatchViewsByIds } from './viewQueries.js';

const INVITEE_ACTIONS = ['accept', 'decline'];

function createMatchNotFoundProblem(matchId) {
  return createProblem('NOT_FOUND', { detail: `match ${matchId} is absent or not visible` });
}

/** Maps view rows to API matches, without those that the viewer may not see. */
export function toVisibleMatches({ clock, config }, { rows, viewerId }) {
  const options = { viewerId, now: clock.now(), publicUrl: config.publicUrl };
  return rows.map((row) => toMatch(row, options)).filter(Boolean);
}

/** Returns the matches that the viewer may see, in the order of `matchIds`. */
export async function listMatchesByIds(context, { matchIds, viewerId }) {
  const rows = await listMatchViewsByIds(context.db, { matchIds, userId: viewerId });
  return toVisibleMatches(context, { rows, viewerId }).sort(
    (first, second) => matchIds.indexOf(first.id) - matchIds.indexOf(second.id),
  );
}

export async function getMatch(context, { matchId, viewerId }) {
  const [match] = await listMatchesByIds(context, { matchIds: [matchId], viewerId });
  if (!match) {
    throw createMatchNotFoundProblem(matchId);
  }
  return match;
}

/** Returns the matches row, locked until the transaction ends. */
export async function lockMatch(context, { matchId }) {
  const match = await findMatchForUpdate(context.db, { matchId });
  if (!match) {
    throw createMatchNotFoundProblem(matchId);
  }
  return match;
}

/** Locks a match and returns it as the user sees it. Throws unless they may do `action`. */
export async function lockMatchForAction(context, { matchId, userId, action }) {
  await lockMatch(context, { matchId });
  const [row] = await listMatchViewsByIds(context.db, { matchIds: [matchId], userId });
  const [match] = toVisibleMatches(context, { rows: [row], viewerId: userId });
  if (match?.allowedActions.includes(action)) {
    return match;
  }

  const isPlayer = isParticipant(row, userId);
  if (action === 'accept' && row.isOpenMatchCandidate && !row.isBlocked && !isPlayer) {
    throw createProblem(row.opponentId ? 'OPEN_MATCH_TAKEN' : 'INVALID_MATCH_STATE');
  }
  if (!match) {
    throw createMatchNotFoundProblem(matchId);
  }
  if (!isPlayer || (row.creatorId === userId && INVITEE_ACTIONS.includes(action))) {
    throw createProblem('FORBIDDEN', { detail: `the caller's role does not allow ${action}` });
  }
  throw createProblem('INVALID_MATCH_STATE', {
    detail: `${action} is not allowed in state ${match.state}`,
    state: match.state,
  });
}

export async function setMatchState(context, { matchId, state }) {
  const match = await updateMatch(context.db, { matchId, state });
  publishMatchUpdate(context, match);
  return match;
}

/** Clears the place of the matches that used cancelled bookings, and notifies their opponents. */
export async function clearMatchBookings(context, { bookingIds, actorId }) {
  for (const match of await detachBookings(context.db, { bookingIds })) {
    await clearProposedPlace(context.db, { matchId: match.id, place: match.previousPlace });
    publishMatchUpdate(context, match);
    if (match.opponentId) {
      await notifyUsers(context, {
        userIds: [match.opponentId],
        type: 'matchCourtCancelled',
        actorId,
        data: { matchId: match.id, scheduledAt: match.scheduledAt },
      });
    }
  }
}
