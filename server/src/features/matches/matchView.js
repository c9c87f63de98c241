import { buildResultFields, listResultActions } from '../results/resultFields.js';
import { getInviteCodeExpiry, getInviteCodeStatus } from './invitationRules.js';
import {
  getMatchState,
  getViewerRole,
  isInvitationExpired,
  isParticipant,
  isProposalActive,
  listMatchActions,
} from './matchState.js';

const HIDDEN_PRIVATE_FIELDS = {
  place: null,
  note: null,
  bookingId: null,
  booking: null,
  inviteCode: null,
  inviteUrl: null,
  inviteExpiresAt: null,
  closedBy: null,
  proposal: null,
};

/** Maps a row of viewQueries.js to the API's Match, or to null when the viewer may not see it. */
export function toMatch(row, { viewerId, now, publicUrl }) {
  const { isFriend, isBlocked, isOpenMatchCandidate } = row;
  const viewer = { id: viewerId, isFriend, isBlocked, isOpenMatchCandidate };
  const role = getViewerRole({ match: row, viewer, now });
  if (!role) {
    return null;
  }

  const proposal = toProposal(row);
  const allowedActions = [
    ...listMatchActions({ match: row, proposal, viewerId, role, now }),
    ...listResultActions({ match: row, result: row.result, viewerId, now }),
  ];
  const isAnswerExpected =
    allowedActions.includes('accept') || allowedActions.includes('acceptProposal');

  return {
    id: row.id,
    state: getMatchState(row, now),
    creatorId: row.creatorId,
    opponentId: row.opponentId,
    creator: row.creator,
    opponent: row.opponent,
    scheduledAt: row.scheduledAt,
    format: row.format,
    surface: row.surface,
    isOpen: row.isOpen,
    city: row.city,
    isExpired: isInvitationExpired(row, now),
    commentCount: row.commentCount,
    createdAt: row.createdAt,
    allowedActions,
    clash: isAnswerExpected ? toClash(row) : null,
    ...(isParticipant(row, viewerId)
      ? toPrivateFields(row, { proposal, now, publicUrl })
      : HIDDEN_PRIVATE_FIELDS),
    ...buildResultFields({ match: row, result: row.result, viewerId }),
  };
}

export function toClash(row) {
  return row.clashMatchId && { matchId: row.clashMatchId, scheduledAt: row.clashScheduledAt };
}

function toPrivateFields(row, { proposal, now, publicUrl }) {
  const hasValidCode = row.inviteCode !== null && getInviteCodeStatus(row, now) === 'valid';
  return {
    place: row.place,
    note: row.note,
    bookingId: row.bookingId,
    booking: toBooking(row),
    inviteCode: hasValidCode ? row.inviteCode : null,
    inviteUrl: hasValidCode ? `${publicUrl}/i/${row.inviteCode}` : null,
    inviteExpiresAt: hasValidCode ? getInviteCodeExpiry(row) : null,
    closedBy: row.closedBy,
    proposal: isProposalActive({ match: row, proposal, now }) ? proposal : null,
  };
}

function toProposal(row) {
  return (
    row.proposalId && {
      id: row.proposalId,
      proposedBy: row.proposedBy,
      scheduledAt: row.proposedScheduledAt,
      place: row.proposedPlace,
    }
  );
}

function toBooking(row) {
  return (
    row.bookingId && {
      timeZone: row.timeZone,
      clubName: row.clubName,
      courtName: row.courtName,
      start: row.bookingStart,
      end: row.bookingEnd,
      isMadeWithMatch: row.isMadeWithMatch,
    }
  );
}
