import i18next from 'i18next';

import { formatTimeRange, formatZoneLabel, getPlayerName, joinDetails } from '../../utils';

/** @typedef {import('../../api/apiTypes').Match} Match */

const PAST_STATES = ['played', 'pending_validation', 'validated', 'disputed'];
const REMATCH_STATES = [...PAST_STATES, 'declined', 'cancelled'];

const STATUS_STYLES = {
  invitedMe: { tone: 'accent', icon: 'email-outline' },
  didYouPlay: { tone: 'accent', icon: 'help-circle-outline' },
  open: { tone: 'accent', icon: 'account-search-outline' },
  waiting: { tone: 'neutral', icon: 'clock-outline' },
  changeProposed: { tone: 'warning', icon: 'calendar-edit' },
  accepted: { tone: 'success', icon: 'check' },
  declined: { tone: 'error', icon: 'close' },
  cancelled: { tone: 'error', icon: 'close' },
  expired: { tone: 'neutral', icon: 'timer-sand-complete' },
  played: { tone: 'warning', icon: 'scoreboard-outline' },
  pending_validation: { tone: 'warning', icon: 'clock-outline' },
  disputed: { tone: 'error', icon: 'alert-outline' },
  validated: { tone: 'success', icon: 'check-decagram' },
};

export function isInPast(instant) {
  return Date.parse(instant) <= Date.now();
}

export function isMatchPlayer(match, userId) {
  return match.creatorId === userId || match.opponentId === userId;
}

/** Returns the creator to anyone else, and to the creator the opponent or null. */
export function getOtherPlayer(match, userId) {
  return match.creatorId === userId ? match.opponent : match.creator;
}

export function canRematch(match, userId) {
  const otherPlayer = getOtherPlayer(match, userId);
  return (
    isMatchPlayer(match, userId) &&
    REMATCH_STATES.includes(match.state) &&
    otherPlayer?.isDeleted === false
  );
}

export function wasPlayed(match) {
  return PAST_STATES.includes(match.state);
}

function getStatusName(match) {
  if (match.isExpired) {
    return 'expired';
  }
  if (match.proposal) {
    return 'changeProposed';
  }
  if (match.state !== 'invited') {
    return match.state;
  }
  if (!match.allowedActions.includes('accept')) {
    return 'waiting';
  }
  if (match.isOpen) {
    return 'open';
  }
  return isInPast(match.scheduledAt) ? 'didYouPlay' : 'invitedMe';
}

/**
 * @param {Match} match
 * @returns The props of the `Tag` that shows the match's status.
 */
export function getMatchStatus(match) {
  const name = getStatusName(match);
  return { label: i18next.t(`matches:status.${name}`), ...STATUS_STYLES[name] };
}

export function formatOpponentName(match, userId) {
  const otherPlayer = getOtherPlayer(match, userId);
  if (otherPlayer) {
    return getPlayerName(otherPlayer);
  }
  return i18next.t(match.isOpen ? 'matches:recipient.open' : 'matches:recipient.link');
}

export function formatPlace(place) {
  return place || i18next.t('matches:placeToBeAgreed');
}

export function formatCourtSlot({ courtName, start, end, timeZone }) {
  const timeRange = formatTimeRange(start, end, { timeZone });
  return joinDetails(courtName, timeRange, formatZoneLabel(start, { timeZone }));
}

/** Only the two players see the place. Others see the city of an open match, or nothing. */
export function formatMatchLocation(match, userId) {
  return isMatchPlayer(match, userId) ? formatPlace(match.place) : match.city;
}
