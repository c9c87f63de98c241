const STATES_VISIBLE_TO_FRIENDS = ['accepted', 'pending_validation', 'validated', 'disputed'];

/** Returns the state that the API reports: the stored state, advanced to `now`. */
export function getMatchState(match, now) {
  if (isInvitationExpired(match, now)) {
    return 'cancelled';
  }
  if (match.state === 'accepted' && match.scheduledAt <= now) {
    return 'played';
  }
  return match.state;
}

/** True from `expiresAt` for an invitation that nobody answered, whether or not the job has run. */
export function isInvitationExpired(match, now) {
  const isUnanswered =
    match.state === 'invited' ||
    (match.state === 'cancelled' && match.acceptedAt === null && match.closedBy === null);
  return isUnanswered && match.expiresAt !== null && match.expiresAt <= now;
}

export function isParticipant(match, userId) {
  return match.creatorId === userId || match.opponentId === userId;
}

/** Returns null while a link invitation or an open match has no opponent. */
export function getOtherPlayerId(match, userId) {
  return match.creatorId === userId ? match.opponentId : match.creatorId;
}

export function listParticipantIds(match) {
  return match.opponentId ? [match.creatorId, match.opponentId] : [match.creatorId];
}

/**
 * Returns how a viewer relates to a match, or null when the match is hidden from them.
 * A `candidate` is a player who may accept an open match.
 *
 * @returns {'creator' | 'opponent' | 'candidate' | 'friend' | 'public' | null}
 */
export function getViewerRole({ match, viewer, now }) {
  if (match.creatorId === viewer.id) {
    return 'creator';
  }
  if (match.opponentId === viewer.id) {
    return 'opponent';
  }
  if (viewer.isBlocked) {
    return null;
  }
  if (viewer.isOpenMatchCandidate && getMatchState(match, now) === 'invited') {
    return 'candidate';
  }
  if (viewer.isFriend && STATES_VISIBLE_TO_FRIENDS.includes(match.state)) {
    return 'friend';
  }
  return match.state === 'validated' ? 'public' : null;
}

/** A pending proposal lapses at its own time, and when the match is played or closed. */
export function isProposalActive({ match, proposal, now }) {
  return (
    Boolean(proposal) &&
    proposal.scheduledAt > now &&
    ['invited', 'accepted'].includes(getMatchState(match, now))
  );
}

/** Lists the viewer's actions, apart from those on the result. */
export function listMatchActions({ match, proposal, viewerId, role, now }) {
  const state = getMatchState(match, now);
  const isPlayer = role === 'creator' || role === 'opponent';
  const isInvited = state === 'invited';
  const hasProposal = isPlayer && isProposalActive({ match, proposal, now });
  const isProposalReceived = hasProposal && proposal.proposedBy !== viewerId;
  const isMovable =
    (isInvited || state === 'accepted') && match.opponentId !== null && match.scheduledAt > now;

  const isAllowedByAction = {
    accept: isInvited && (role === 'opponent' || role === 'candidate'),
    decline: isInvited && role === 'opponent',
    cancel: (isInvited && role === 'creator') || (state === 'accepted' && isPlayer),
    reschedule: isPlayer && isMovable,
    acceptProposal: isProposalReceived,
    declineProposal: isProposalReceived,
    withdrawProposal: hasProposal && !isProposalReceived,
    comment: isPlayer || role === 'friend',
  };
  return Object.keys(isAllowedByAction).filter((action) => isAllowedByAction[action]);
}
