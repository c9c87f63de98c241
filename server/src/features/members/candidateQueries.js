import { queryRows } from '../../database/query.js';
import { buildRadiusBindings } from '../../utils/geo.js';
import { NEARBY_CITIES_SQL } from '../cities/queries.js';
import { buildSearchName } from '../players/nameSearch.js';
import { buildVisibleUserCondition } from '../players/visibility.js';

const IS_MEMBER_SQL = 'EXISTS (SELECT FROM memberships WHERE club_id = :clubId AND user_id = u.id)';
const HAS_LEFT_SQL =
  'EXISTS (SELECT FROM club_departures WHERE club_id = :clubId AND user_id = u.id)';

/** Returns `{ id, displayName, membership, isVisible }` for each of `userIds` that exists. */
export function listMembershipStates(db, { clubId, adminId, userIds }) {
  return queryRows(
    db,
    `SELECT u.id, u.display_name, ${buildVisibleUserCondition('u', ':adminId')} AS is_visible,
       CASE WHEN ${IS_MEMBER_SQL} THEN 'member' WHEN ${HAS_LEFT_SQL} THEN 'left' ELSE 'none' END
         AS membership
     FROM users u
     WHERE u.id = ANY(:userIds)`,
    { clubId, adminId, userIds },
  );
}

/**
 * The players around `club` whom `adminId` may add, nearest first. Only those with two words that
 * occur in `names` are returned, because no other player can match one of them.
 */
export function listAddablePlayersNearby(db, { club, adminId, radiusKm, names }) {
  const words = [...new Set(names.flatMap((name) => buildSearchName(name).split(' ')))];
  const { id: clubId, lat, lon } = club;
  return queryRows(
    db,
    `WITH nearby_cities AS MATERIALIZED (${NEARBY_CITIES_SQL})
     SELECT u.id, u.display_name, u.level, u.city
     FROM (
       SELECT w.user_id, c.distance_km
       FROM nearby_cities c
       JOIN user_name_words w ON w.city_id = c.id
       WHERE w.word IN (SELECT unnest(CAST(:words AS text[])))
       GROUP BY w.user_id, c.distance_km
       HAVING count(*) >= 2
     ) found
     JOIN users u ON u.id = found.user_id
     WHERE ${buildVisibleUserCondition('u', ':adminId')}
       AND NOT ${IS_MEMBER_SQL} AND NOT ${HAS_LEFT_SQL}
     ORDER BY found.distance_km, u.id`,
    { clubId, adminId, words, ...buildRadiusBindings({ lat, lon, radiusKm }) },
  );
}
