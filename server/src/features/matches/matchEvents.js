import { publishEvent } from '../../realtime/publishEvent.js';
import { markSubjectNotificationsRead, notifyUsers } from '../notifications/service.js';
import { listParticipantIds } from './matchState.js';

export function publishMatchUpdate(context, match) {
  publishEvent(context, {
    userIds: listParticipantIds(match),
    event: 'match:update',
    payload: { matchId: match.id },
  });
}

/** Refreshes both players' screens, and notifies each player who is not the actor. */
export async function notifyMatchPlayers(context, { match, type, actorId = null, data }) {
  publishMatchUpdate(context, match);
  await notifyUsers(context, {
    userIds: listParticipantIds(match).filter((userId) => userId !== actorId),
    type,
    actorId,
    data: { matchId: match.id, scheduledAt: match.scheduledAt, place: match.place, ...data },
  });
}

/**
 * Clears the badge and the Accept button of a notification that no longer needs an answer.
 *
 * @param {'invitation' | 'proposal'} params.request
 */
export function dismissRequestNotifications(context, { match, request }) {
  return markSubjectNotificationsRead(context, {
    userIds: listParticipantIds(match),
    data: { matchId: match.id, request },
  });
}
