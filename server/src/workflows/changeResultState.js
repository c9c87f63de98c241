import { listParticipantIds } from '../features/matches/matchState.js';
import { setMatchState } from '../features/matches/service.js';
import { markSubjectNotificationsRead } from '../features/notifications/service.js';

/** Sets the state of a locked match, and marks the notifications that it answers as read. */
export async function changeResultState(context, { match, state }) {
  await setMatchState(context, { matchId: match.id, state });
  await markSubjectNotificationsRead(context, {
    userIds: listParticipantIds(match),
    data: { matchId: match.id, needsAnswer: true },
  });
}
