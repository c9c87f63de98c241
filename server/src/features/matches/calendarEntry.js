import { createProblem } from '../../problems/index.js';
import { addMilliseconds, HOUR_MS } from '../../utils/dates.js';
import { createCalendarUrl, revokeCalendarUrls } from '../calendar/service.js';
import { isParticipant } from './matchState.js';
import { getMatch } from './service.js';
import { MATCH_TEXTS } from './texts.js';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;

const getCalendarUid = (matchId) => `match-${matchId}`;

export async function createMatchCalendarUrl(context, { user, matchId }) {
  const match = await getMatch(context, { matchId, viewerId: user.id });
  if (!isParticipant(match, user.id)) {
    throw createProblem('FORBIDDEN', { detail: 'only the two players can export a match' });
  }
  if (match.state !== 'accepted') {
    throw createProblem('INVALID_MATCH_STATE', {
      detail: `a calendar link needs state accepted, received ${match.state}`,
    });
  }

  const texts = MATCH_TEXTS[user.locale];
  const otherPlayer = match.creatorId === user.id ? match.opponent : match.creator;
  const matchUrl = `${context.config.publicUrl}/m/${match.id}`;
  return createCalendarUrl(context, {
    uid: getCalendarUid(match.id),
    title: texts.formatCalendarTitle(otherPlayer.displayName),
    description: [texts.formats[match.format], match.note, matchUrl].filter(Boolean).join('\n'),
    location: match.place,
    start: match.scheduledAt,
    end: match.booking?.end ?? addMilliseconds(match.scheduledAt, DEFAULT_DURATION_MS),
  });
}

export function revokeMatchCalendarUrls(context, { matchId }) {
  return revokeCalendarUrls(context, { uid: getCalendarUid(matchId) });
}
