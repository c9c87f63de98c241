import { createProblem } from '../../problems/index.js';
import { normalizeInviteCode } from '../../utils/inviteCode.js';
import { findInviteByCode } from './invitationQueries.js';
import { isInvitationExpired } from './invitations.js';

const PROBLEM_CODES_BY_STATE = { used: 'CLUB_INVITE_USED', revoked: 'CLUB_INVITE_REVOKED' };

function findProblemCode(context, invite) {
  if (!invite) {
    return 'CLUB_INVITE_NOT_FOUND';
  }
  if (invite.state === 'pending' && isInvitationExpired(context, invite)) {
    return 'CLUB_INVITE_EXPIRED';
  }
  return PROBLEM_CODES_BY_STATE[invite.state] ?? null;
}

/** Returns `{ invite, problemCode }`. `problemCode` is null when the code can be used. */
export async function lookUpInvite(context, { code: typedCode, viewerId = null }) {
  const code = normalizeInviteCode(typedCode);
  const row = await findInviteByCode(context.db, { code, viewerId });
  return {
    invite: row && { ...row, code, kind: row.invitationId ? 'personal' : 'club' },
    problemCode: findProblemCode(context, row),
  };
}

/** A member gets no error for an unusable code: reopening one's own link leads to the club. */
export async function getClubInvite(context, params) {
  const { invite, problemCode } = await lookUpInvite(context, params);
  if (problemCode && invite?.membership !== 'member') {
    throw createProblem(problemCode, { clubName: invite?.clubName });
  }
  const { kind, code, clubId, clubName, city, listedName, expiresAt, membership } = invite;
  return {
    kind,
    code,
    clubId,
    clubName,
    city,
    listedName: listedName || null,
    expiresAt,
    membership,
  };
}
