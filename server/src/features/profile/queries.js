import { queryRow } from '../../database/query.js';

export function findUserById(db, { userId }) {
  return queryRow(db, 'SELECT * FROM users WHERE id = :userId', { userId });
}

/** Returns the row, or undefined when the account has been suspended or deleted. */
export async function updateOpenAccount(db, { userId, changes }) {
  const [user] = await db('users')
    .where({ id: userId })
    .whereIn('status', ['new', 'active'])
    .update(changes, '*');
  return user;
}

/** Returns the row, or undefined when no account with this id has `expectedStatus`. */
export async function updateUserStatus(db, { userId, expectedStatus, status }) {
  const [user] = await db('users')
    .where({ id: userId, status: expectedStatus })
    .update({ status }, '*');
  return user;
}

export async function updateProfileText(db, { userId, displayName, searchName, description }) {
  await db('users')
    .where({ id: userId })
    .whereNot({ status: 'deleted' })
    .update({ displayName, searchName, description });
}

/** The row stays, with nothing personal in it, because past matches refer to it. */
export async function anonymizeUser(db, { userId }) {
  await db.raw(
    `UPDATE users SET status = 'deleted', auth_subject = NULL, display_name = NULL,
       search_name = NULL, description = DEFAULT, city = NULL, city_id = NULL, country_code = NULL,
       lat = NULL, lon = NULL, time_zone = DEFAULT, radius_km = DEFAULT, racquet = NULL,
       surface = NULL, level = NULL, availability = DEFAULT, match_start_minutes = DEFAULT,
       locale = DEFAULT, push_token = NULL, muted_notification_categories = DEFAULT
     WHERE id = :userId`,
    { userId },
  );
}
