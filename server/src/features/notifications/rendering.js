import { memoize } from '../../utils/memoize.js';

const DELETED_PLAYER_NAMES = { en: 'Deleted player', es: 'Jugador eliminado' };

/** Every feature's `{ category, tab, render }` definitions, by notification type. */
export const collectNotificationTypes = memoize((features) =>
  Object.assign({}, ...features.map((feature) => feature.notificationTypes)),
);

export function getNotificationType({ features }, type) {
  const definition = collectNotificationTypes(features)[type];
  if (!definition) {
    throw new Error(`type must be in a feature's notificationTypes, received ${type}`);
  }
  return definition;
}

/**
 * The API's `Notification`. Its text is never stored, so it follows the recipient's current locale
 * and time zone, and the actor's current name.
 */
export function renderNotification(context, { row, recipient }) {
  const { category, tab, render } = getNotificationType(context, row.type);
  const { locale, timeZone, mutedNotificationCategories } = recipient;
  const actorName = row.actor && (row.actor.displayName ?? DELETED_PLAYER_NAMES[locale]);
  const {
    title,
    body,
    link,
    actions = [],
  } = render({ data: row.data, actorName, locale, timeZone });
  return {
    id: row.id,
    type: row.type,
    category,
    tab,
    actor: row.actor,
    title,
    body,
    link,
    actions: row.isAnswered ? [] : actions,
    isRead: row.isRead,
    shouldAlert: !row.isRead && !mutedNotificationCategories.includes(category),
    createdAt: row.createdAt,
  };
}
