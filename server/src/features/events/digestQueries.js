import { queryRows } from '../../database/query.js';
import { buildRadiusBindings, buildWithinRadiusCondition } from '../../utils/geo.js';
import {
  buildAreaBindings,
  buildViewerBindings,
  IS_IN_AREA_SQL,
  SUMMARY_COLUMNS_SQL,
} from './eventSql.js';

export function listCitiesWithPlayers(db, { lat, lon, radiusKm }) {
  return queryRows(
    db,
    `SELECT city.id, city.lat, city.lon, city.time_zone
     FROM cities city
     WHERE ${buildWithinRadiusCondition('city')}
       AND EXISTS (SELECT FROM users u WHERE u.city_id = city.id AND u.status = 'active')`,
    buildRadiusBindings({ lat, lon, radiusKm }),
  );
}

export function listEventsCreatedBetween(db, { lat, lon, radiusKm, start, end, now }) {
  return queryRows(
    db,
    `SELECT ${SUMMARY_COLUMNS_SQL}, e.created_at
     FROM events e JOIN clubs c ON c.id = e.club_id
     WHERE e.created_at >= :start AND e.created_at < :end
       AND e.listed_until > :now AND NOT e.is_cancelled AND ${IS_IN_AREA_SQL}
     ORDER BY e.starts_at, e.id`,
    {
      start,
      end,
      now,
      ...buildViewerBindings({ lat, lon }),
      ...buildAreaBindings({ lat, lon, radiusKm }),
    },
  );
}

/** Returns the city's players by radius and latest digest date, at most `batchSize` to a row. */
export function listRecipientBatches(db, { cityId, batchSize }) {
  return queryRows(
    db,
    `SELECT radius_km, sent_on, json_agg(id ORDER BY id) AS user_ids
     FROM (
       SELECT u.id, u.radius_km, d.sent_on,
         row_number() OVER (PARTITION BY u.radius_km, d.sent_on ORDER BY u.id) - 1 AS row_index
       FROM users u LEFT JOIN event_digests d ON d.user_id = u.id
       WHERE u.city_id = :cityId AND u.status = 'active'
     ) recipients
     GROUP BY radius_km, sent_on, row_index / :batchSize`,
    { cityId, batchSize },
  );
}

/** Records `sentOn` for those of `userIds` who have had no digest on it, and returns their ids. */
export async function claimDigests(db, { userIds, sentOn }) {
  const digests = await queryRows(
    db,
    `INSERT INTO event_digests (user_id, sent_on)
     SELECT unnest(CAST(:userIds AS uuid[])), CAST(:sentOn AS date)
     ON CONFLICT (user_id) DO UPDATE SET sent_on = excluded.sent_on
       WHERE event_digests.sent_on < excluded.sent_on
     RETURNING user_id`,
    { userIds, sentOn },
  );
  return digests.map((digest) => digest.userId);
}

export async function deleteDigestOfUser(db, { userId }) {
  await db('eventDigests').where({ userId }).delete();
}
