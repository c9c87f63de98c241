import { queryRows } from '../../database/query.js';
import { buildRadiusBindings } from '../../utils/geo.js';
import { NEARBY_CITIES_SQL } from '../cities/queries.js';
import { buildNotBlockedCondition, buildVisibleUserCondition } from '../players/visibility.js';

// A scalar subquery, because the planner may answer EXISTS by hashing every member of the club.
const IS_MEMBER_SQL =
  '((SELECT true FROM memberships WHERE club_id = :clubId AND user_id = u.id) IS TRUE)';
const HAS_LEFT_SQL =
  'EXISTS (SELECT FROM club_departures WHERE club_id = :clubId AND user_id = u.id)';

/** Returns each of `userIds` that exists, with its `membership` and whether it `isVisible`. */
export function listPlayersWithMembership(db, { clubId, adminId, userIds }) {
  return queryRows(
    db,
    `SELECT u.id, u.display_name, u.level, u.city,
       ${buildVisibleUserCondition('u', ':adminId')} AS is_visible,
       CASE WHEN ${IS_MEMBER_SQL} THEN 'member' WHEN ${HAS_LEFT_SQL} THEN 'left' ELSE 'none' END
         AS membership
     FROM users u
     WHERE u.id = ANY(:userIds)`,
    { clubId, adminId, userIds },
  );
}

/**
 * Returns `{ id, searchName }` of the players around `club` whom `adminId` may add, nearest first,
 * and of those only the ones who can match: two of their words occur in `searchNames`. It reads
 * only the name index, because a long list selects most players of a city.
 */
export function listAddablePlayersNearby(db, { club, adminId, radiusKm, searchNames }) {
  const words = [...new Set(searchNames.flatMap((searchName) => searchName.split(' ')))];
  const { id: clubId, lat, lon } = club;
  return queryRows(
    db,
    `SELECT u.id, u.search_name
     FROM (${NEARBY_CITIES_SQL}) c
     CROSS JOIN LATERAL (
       SELECT w.user_id AS id, w.search_name
       FROM user_name_words w
       WHERE w.city_id = c.id
       GROUP BY w.user_id, w.search_name
       HAVING count(*) FILTER (WHERE w.word IN (SELECT unnest(CAST(:words AS text[])))) >= 2
     ) u
     WHERE ${buildNotBlockedCondition('u.id', ':adminId')}
       AND u.id NOT IN (
         SELECT user_id FROM memberships WHERE club_id = :clubId
         UNION ALL SELECT user_id FROM club_departures WHERE club_id = :clubId
       )
     ORDER BY c.distance_km, u.id`,
    { clubId, adminId, words, ...buildRadiusBindings({ lat, lon, radiusKm }) },
  );
}
