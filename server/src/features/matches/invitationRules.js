import { DateTime } from 'luxon';
import { createProblem } from '../../problems/index.js';
import { addMilliseconds, DAY_MS } from '../../utils/dates.js';

export const MAX_UNANSWERED_INVITATIONS = 50;
export const MAX_DAILY_REFUSALS_PER_RECIPIENT = 5;

const INVITE_CODE_LIFETIME_MS = 7 * DAY_MS;
// How long after it was played a match can still be recorded or accepted.
const RECORDING_WINDOW_MS = 7 * DAY_MS;

/** Throws unless `scheduledAt` is at most a year ahead and, if allowed, at most 7 days ago. */
export function assertValidMatchTime({ scheduledAt, now, isPastAllowed }) {
  const earliest = addMilliseconds(now, isPastAllowed ? -RECORDING_WINDOW_MS : 1);
  const latest = DateTime.fromJSDate(now, { zone: 'utc' }).plus({ years: 1 }).toJSDate();
  if (!(scheduledAt >= earliest && scheduledAt <= latest)) {
    throw createProblem('INVALID_MATCH_TIME', {
      detail:
        `scheduledAt must be between ${earliest.toISOString()} and ${latest.toISOString()}, ` +
        `received ${scheduledAt.toJSON()}`,
    });
  }
}

export function calculateInvitationExpiry({ opponentId, isOpen, scheduledAt, now }) {
  if (opponentId) {
    return addMilliseconds(scheduledAt, RECORDING_WINDOW_MS);
  }
  return isOpen ? scheduledAt : addMilliseconds(now, INVITE_CODE_LIFETIME_MS);
}

/** An open match can outlive its invite code, and the code cannot outlive the invitation. */
export function getInviteCodeExpiry(match) {
  const codeExpiry = addMilliseconds(match.createdAt, INVITE_CODE_LIFETIME_MS);
  return codeExpiry < match.expiresAt ? codeExpiry : match.expiresAt;
}

/** @returns {'valid' | 'used' | 'cancelled' | 'expired'} */
export function getInviteCodeStatus(match, now) {
  if (match.opponentId) {
    return 'used';
  }
  if (match.closedBy) {
    return 'cancelled';
  }
  return getInviteCodeExpiry(match) <= now ? 'expired' : 'valid';
}
