import { runInTransaction } from '../../database/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { createProblem } from '../../problems/index.js';
import { publishEvent } from '../../realtime/publishEvent.js';
import { addMilliseconds, DAY_MS } from '../../utils/dates.js';
import { generateInviteCode } from '../../utils/inviteCode.js';
import { cleanLine, cleanMultilineText } from '../../utils/text.js';
import { getVisibleUser } from '../players/service.js';
import {
  assertValidMatchTime,
  calculateInvitationExpiry,
  MAX_DAILY_REFUSALS_PER_RECIPIENT,
  MAX_UNANSWERED_INVITATIONS,
} from './invitationRules.js';
import { dismissRequestNotifications, notifyMatchPlayers } from './matchEvents.js';
import { closeProposal } from './proposalService.js';
import {
  countRefusedInvitations,
  countUnansweredInvitations,
  insertMatch,
  updateMatch,
} from './queries.js';
import { getMatch, lockMatchForAction } from './service.js';

async function assertCanInviteOpponent(context, { user, opponentId }) {
  if (opponentId.toLowerCase() === user.id) {
    throw createProblem('CANNOT_INVITE_SELF');
  }
  await getVisibleUser(context, { userId: opponentId, viewerId: user.id });

  const limit = MAX_DAILY_REFUSALS_PER_RECIPIENT;
  const refusedCount = await countRefusedInvitations(context.db, {
    creatorId: user.id,
    opponentId,
    since: addMilliseconds(context.clock.now(), -DAY_MS),
  });
  if (refusedCount >= limit) {
    throw createProblem('DAILY_INVITATION_LIMIT_REACHED', {
      detail: `the limit is ${limit} declined or withdrawn invitations to one player a day`,
      limit,
    });
  }
}

/** Throws unless the user may send this invitation now. */
export async function assertCanInvite(context, { user, opponentId, isOpen, scheduledAt }) {
  const now = context.clock.now();
  assertValidMatchTime({ scheduledAt, now, isPastAllowed: !isOpen });
  if (isOpen && user.cityId === null) {
    throw createProblem('LOCATION_REQUIRED');
  }
  if (opponentId) {
    await assertCanInviteOpponent(context, { user, opponentId });
  }

  const limit = MAX_UNANSWERED_INVITATIONS;
  if ((await countUnansweredInvitations(context.db, { creatorId: user.id, now })) >= limit) {
    throw createProblem('INVITATION_LIMIT_REACHED', {
      detail: `the limit is ${limit} unanswered invitations`,
      limit,
    });
  }
}

/** Stores an invitation that passed assertCanInvite, notifies the opponent, and returns the row. */
export async function createMatch(context, params) {
  const { user, opponentId = null, isOpen = false, scheduledAt, format } = params;
  const now = context.clock.now();
  const match = await insertMatch(context.db, {
    creatorId: user.id,
    creatorLevel: user.level,
    opponentId,
    isOpen,
    openCityId: isOpen ? user.cityId : null,
    openRadiusKm: isOpen ? user.radiusKm : null,
    inviteCode: opponentId ? null : generateInviteCode(),
    scheduledAt,
    place: cleanLine(params.place ?? '') || null,
    bookingId: params.bookingId ?? null,
    format,
    note: cleanMultilineText(params.note ?? '') || null,
    state: 'invited',
    expiresAt: calculateInvitationExpiry({ opponentId, isOpen, scheduledAt, now }),
    idempotencyKey: params.idempotencyKey ?? null,
    createdAt: now,
  });

  const payload = { matchId: match.id };
  await enqueueJob(context, 'expireInvitation', payload, { runAt: match.expiresAt });
  if (match.opponentId) {
    publishEvent(context, { userIds: [match.opponentId], event: 'invitation', payload });
  }
  await notifyMatchPlayers(context, {
    match,
    type: scheduledAt > now ? 'invitation' : 'playedMatchInvitation',
    actorId: user.id,
    data: { request: 'invitation' },
  });
  return match;
}

/** Makes `opponentId` the opponent of a locked invitation and records both players' levels. */
export async function markMatchAccepted(context, { match, opponentId }) {
  const { creatorId } = match;
  const creator = await getVisibleUser(context, { userId: creatorId, viewerId: opponentId });
  const opponent = await getVisibleUser(context, { userId: opponentId, viewerId: creatorId });
  await dismissRequestNotifications(context, { match, request: 'invitation' });
  return updateMatch(context.db, {
    matchId: match.id,
    state: 'accepted',
    opponentId,
    creatorLevel: creator.level,
    opponentLevel: opponent.level,
    acceptedAt: context.clock.now(),
  });
}

/** Accepts a locked invitation as it stands, notifies its creator, and returns the API match. */
export async function acceptLockedInvitation(context, { match, user }) {
  const acceptedMatch = await markMatchAccepted(context, { match, opponentId: user.id });
  await notifyMatchPlayers(context, {
    match: acceptedMatch,
    type: match.scheduledAt > context.clock.now() ? 'matchAccepted' : 'playedMatchAccepted',
    actorId: user.id,
  });
  return getMatch(context, { matchId: match.id, viewerId: user.id });
}

export function acceptMatch(outerContext, { user, matchId }) {
  return runInTransaction(outerContext, async (context) => {
    const match = await lockMatchForAction(context, { matchId, userId: user.id, action: 'accept' });
    // Accepting the original time withdraws the invited player's own counter-proposal.
    if (match.proposal?.proposedBy === user.id) {
      await closeProposal(context, { match, proposal: match.proposal, state: 'withdrawn' });
    }
    return acceptLockedInvitation(context, { match, user });
  });
}
