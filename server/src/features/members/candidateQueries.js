import { queryRows } from '../../database/query.js';
import { buildRadiusBindings } from '../../utils/geo.js';
import { NEARBY_CITIES_SQL } from '../cities/queries.js';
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

/** The players around `club` whom `adminId` may add, nearest first. */
export function listAddablePlayersNearby(db, { club, adminId, radiusKm }) {
  return queryRows(
    db,
    `SELECT u.id, u.display_name, u.level, u.city
     FROM (${NEARBY_CITIES_SQL}) c
     JOIN users u ON u.city_id = c.id
     WHERE ${buildVisibleUserCondition('u', ':adminId')}
       AND NOT ${IS_MEMBER_SQL} AND NOT ${HAS_LEFT_SQL}
     ORDER BY c.distance_km, u.id`,
    {
      clubId: club.id,
      adminId,
      ...buildRadiusBindings({ lat: club.lat, lon: club.lon, radiusKm }),
    },
  );
}
