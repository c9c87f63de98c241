import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { normalizeInviteCode } from '../../utils/inviteCode.js';
import { getInviteCodeExpiry, getInviteCodeStatus } from '../matches/invitationRules.js';
import { acceptLockedInvitation } from '../matches/invitationService.js';
import { isParticipant } from '../matches/matchState.js';
import { toClash } from '../matches/matchView.js';
import { lockMatch } from '../matches/service.js';
import { findMatchViewByInviteCode } from '../matches/viewQueries.js';
import { findInviteCodeKind } from './queries.js';

const PROBLEM_CODE_BY_STATUS = {
  unknown: 'INVITE_NOT_FOUND',
  used: 'INVITE_ALREADY_USED',
  cancelled: 'INVITE_CANCELLED',
  expired: 'INVITE_EXPIRED',
};

/**
 * Looks up a typed code. A code of a suspended or blocking player reads as unknown.
 *
 * @returns {Promise<{ status: 'valid' | 'unknown' | 'used' | 'cancelled' | 'expired', match }>}
 */
export async function findInvite({ db, clock }, { code, userId = null }) {
  const inviteCode = normalizeInviteCode(code);
  const match = await findMatchViewByInviteCode(db, { inviteCode, userId });
  return match?.isCreatorVisible
    ? { status: getInviteCodeStatus(match, clock.now()), match }
    : { status: 'unknown', match: null };
}

function assertAcceptable({ status, match, userId }) {
  const isPlayer = match !== null && userId !== null && isParticipant(match, userId);
  const extra = isPlayer ? { matchId: match.id } : {};
  if (status !== 'valid') {
    throw createProblem(PROBLEM_CODE_BY_STATUS[status], extra);
  }
  if (isPlayer) {
    throw createProblem('OWN_INVITE', extra);
  }
}

/** `userId` is null for a signed-out caller. */
export async function getMatchInvite(context, { code, userId }) {
  const { status, match } = await findInvite(context, { code, userId });
  assertAcceptable({ status, match, userId });
  return {
    code: match.inviteCode,
    creator: match.creator,
    scheduledAt: match.scheduledAt,
    place: match.place,
    note: match.note,
    format: match.format,
    surface: match.surface,
    expiresAt: getInviteCodeExpiry(match),
    clash: toClash(match),
  };
}

export function acceptMatchInvite(outerContext, { user, code }) {
  return runInTransaction(outerContext, async (context) => {
    const userId = user.id;
    const invite = await findInvite(context, { code, userId });
    assertAcceptable({ ...invite, userId });

    // Check again under the row lock: another player may have accepted since the look-up.
    const match = await lockMatch(context, { matchId: invite.match.id });
    assertAcceptable({ status: getInviteCodeStatus(match, context.clock.now()), match, userId });
    return acceptLockedInvitation(context, { match, user });
  });
}

export async function resolveInviteCode({ db }, { code: typedCode }) {
  const code = normalizeInviteCode(typedCode);
  const kind = await findInviteCodeKind(db, { code });
  if (!kind) {
    throw createProblem('INVITE_NOT_FOUND');
  }
  return { kind, code };
}
