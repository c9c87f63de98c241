import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { addMilliseconds, DAY_MS } from '../../utils/dates.js';
import { cleanLine } from '../../utils/text.js';
import { resolveProposedPlace } from './courtRules.js';
import { assertValidMatchTime, MAX_DAILY_REFUSALS_PER_RECIPIENT } from './invitationRules.js';
import {
  dismissRequestNotifications,
  notifyMatchPlayers,
  publishMatchUpdate,
} from './matchEvents.js';
import { getOtherPlayerId } from './matchState.js';
import {
  countRefusedProposals,
  findPendingProposal,
  insertProposal,
  updateProposalState,
} from './proposalQueries.js';
import { getMatch, lockMatchForAction } from './service.js';

export async function closeProposal(context, { match, proposal, state }) {
  const now = context.clock.now();
  await updateProposalState(context.db, { proposalId: proposal.id, state, now });
  await dismissRequestNotifications(context, { match, request: 'proposal' });
}

/** Like lockMatchForAction, and also throws unless `proposalId` is the pending proposal. */
export async function lockMatchForProposalAction(context, { proposalId, ...params }) {
  const match = await lockMatchForAction(context, params);
  if (match.proposal.id !== proposalId) {
    throw createProblem('PROPOSAL_CHANGED');
  }
  return match;
}

async function closeReplacedProposal(context, { match, userId }) {
  const proposal = await findPendingProposal(context.db, { matchId: match.id });
  if (proposal) {
    const state = proposal.proposedBy === userId ? 'withdrawn' : 'declined';
    await closeProposal(context, { match, proposal, state });
  }
}

async function assertWithinProposalLimit(context, { proposedBy, recipientId }) {
  const limit = MAX_DAILY_REFUSALS_PER_RECIPIENT;
  const since = addMilliseconds(context.clock.now(), -DAY_MS);
  if ((await countRefusedProposals(context.db, { proposedBy, recipientId, since })) >= limit) {
    throw createProblem('DAILY_PROPOSAL_LIMIT_REACHED', {
      detail: `the limit is ${limit} declined or withdrawn proposals to one player a day`,
      limit,
    });
  }
}

function resolveProposedTerms({ match, changes, now }) {
  const scheduledAt = changes.scheduledAt ?? match.scheduledAt;
  const place = changes.place === undefined ? match.place : cleanLine(changes.place ?? '') || null;
  assertValidMatchTime({ scheduledAt, now, isPastAllowed: false });
  if (scheduledAt.getTime() === match.scheduledAt.getTime() && place === match.place) {
    throw createProblem('PROPOSAL_UNCHANGED');
  }
  return { scheduledAt, place: resolveProposedPlace({ match, scheduledAt, place }) };
}

/** An undefined `scheduledAt` or `place` keeps the match's value. */
export function createProposal(outerContext, { user, matchId, ...changes }) {
  return runInTransaction(outerContext, async (context) => {
    const now = context.clock.now();
    const userId = user.id;
    const match = await lockMatchForAction(context, { matchId, userId, action: 'reschedule' });
    const terms = resolveProposedTerms({ match, changes, now });
    const players = { proposedBy: userId, recipientId: getOtherPlayerId(match, userId) };

    await closeReplacedProposal(context, { match, userId });
    await assertWithinProposalLimit(context, players);
    const proposal = await insertProposal(context.db, {
      matchId,
      ...players,
      ...terms,
      createdAt: now,
    });
    if (userId === match.opponentId) {
      await dismissRequestNotifications(context, { match, request: 'invitation' });
    }
    await notifyMatchPlayers(context, {
      match,
      type: 'matchProposal',
      actorId: userId,
      data: { ...terms, request: 'proposal', proposalId: proposal.id },
    });
    return getMatch(context, { matchId, viewerId: userId });
  });
}

export function declineProposal(outerContext, { user, matchId, proposalId }) {
  return runInTransaction(outerContext, async (context) => {
    const params = { matchId, proposalId, userId: user.id, action: 'declineProposal' };
    const match = await lockMatchForProposalAction(context, params);
    await closeProposal(context, { match, proposal: match.proposal, state: 'declined' });
    await notifyMatchPlayers(context, { match, type: 'proposalDeclined', actorId: user.id });
    return getMatch(context, { matchId, viewerId: user.id });
  });
}

export function withdrawProposal(outerContext, { user, matchId, proposalId }) {
  return runInTransaction(outerContext, async (context) => {
    const params = { matchId, proposalId, userId: user.id, action: 'withdrawProposal' };
    const match = await lockMatchForProposalAction(context, params);
    await closeProposal(context, { match, proposal: match.proposal, state: 'withdrawn' });
    publishMatchUpdate(context, match);
    return getMatch(context, { matchId, viewerId: user.id });
  });
}
