import { publishEvent } from '../../realtime/publishEvent.js';
import { listAdminIds } from '../members/queries.js';
import { markSubjectNotificationsRead, notifyUsers } from '../notifications/service.js';

const CLUB_UPDATE_EVENT = 'club:update';

/** Builds a notification type from one `(data) => ({ title, body })` function per locale. */
export function defineClubNotification({ getLink = () => '/clubs', ...renderersByLocale }) {
  return {
    category: 'club',
    tab: 'Clubs',
    render: ({ data, actorName, locale }) => ({
      ...renderersByLocale[locale]({ ...data, actorName }),
      link: getLink(data),
    }),
  };
}

/** Notifies players of a change to their standing in `club`, and refreshes their club screens. */
export async function notifyClubChange(context, { userIds, type, actorId, club }) {
  if (userIds.length === 0) {
    return;
  }
  const data = { clubId: club.id, clubName: club.name, change: type };
  await notifyUsers(context, { userIds, type, actorId, data });
  publishEvent(context, { userIds, event: CLUB_UPDATE_EVENT, payload: { clubId: club.id } });
}

export function markClubChangeRead(context, { userId, type, clubId }) {
  return markSubjectNotificationsRead(context, {
    userIds: [userId],
    data: { clubId, change: type },
  });
}

/** Refreshes the open screens of a club's admins. */
export async function publishAdminUpdate(context, { clubId }) {
  const userIds = await listAdminIds(context.db, { clubId });
  if (userIds.length > 0) {
    publishEvent(context, { userIds, event: CLUB_UPDATE_EVENT, payload: { clubId } });
  }
}
