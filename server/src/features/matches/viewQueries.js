import { convertRow } from '../../database/createDatabase.js';
import { queryRows } from '../../database/query.js';
import { buildCommentCountSql } from '../comments/queries.js';
import { buildPlayerSummarySql } from '../players/playerSummary.js';
import { buildFriendCondition, buildNotBlockedCondition } from '../players/visibility.js';

// LIMIT keeps each lateral subquery an index look-up per match, whatever the table's size.
const PROPOSAL_SQL = `
  SELECT * FROM match_proposals WHERE match_id = m.id AND state = 'pending' LIMIT 1`;

// The viewer's other accepted match within 2 hours of the time that they are asked to accept.
const CLASH_SQL = `
  SELECT other.id, other.scheduled_at
  FROM matches other, LATERAL (
    SELECT CASE WHEN proposal.recipient_id = :userId THEN proposal.scheduled_at
      ELSE m.scheduled_at END AS scheduled_at
  ) asked
  WHERE (m.state = 'invited' OR proposal.id IS NOT NULL)
    AND (other.creator_id = :userId OR other.opponent_id = :userId)
    AND other.state = 'accepted' AND other.id <> m.id
    AND other.scheduled_at > asked.scheduled_at - interval '2 hours'
    AND other.scheduled_at < asked.scheduled_at + interval '2 hours'
  ORDER BY other.scheduled_at, other.id
  LIMIT 1`;

const BOOKING_SQL = `
  SELECT club.time_zone, club.name AS club_name, court.name AS court_name, b.is_made_with_match,
    b.starts_at AS booking_start, b.ends_at AS booking_end, court.surface AS court_surface
  FROM bookings b
  JOIN courts court ON court.id = b.court_id
  JOIN clubs club ON club.id = b.club_id
  WHERE m.booking_id IS NOT NULL AND b.id = m.booking_id
  LIMIT 1`;

// The creator may have changed city since posting. Until then their profile has its localized name.
const OPEN_CITY_SQL = `CASE
  WHEN m.open_city_id = creator.city_id THEN creator.city
  WHEN m.is_open THEN (SELECT name FROM cities WHERE id = m.open_city_id) END`;

// What getViewerRole needs to know about a viewer who does not play the match.
const THIRD_PARTY_COLUMNS = [
  `(${buildFriendCondition('m.creator_id', ':userId')}
    OR ${buildFriendCondition('m.opponent_id', ':userId')}) AS is_friend`,
  `NOT (${buildNotBlockedCondition('m.creator_id', ':userId')}
    AND ${buildNotBlockedCondition('m.opponent_id', ':userId')}) AS is_blocked`,
  `m.is_open AND creator.status = 'active' AND EXISTS (
    SELECT 1 FROM users viewer, cities city
    WHERE viewer.id = :userId AND city.id = m.open_city_id AND viewer.level = m.creator_level
      AND distance_km(city.lat, city.lon, viewer.lat, viewer.lon) <= m.open_radius_km
  ) AS is_open_match_candidate`,
];

/**
 * Joins the matches that `sourceSql` selects to everything that toMatch needs.
 * The viewer is `bindings.userId`.
 */
export async function queryMatchViews(
  db,
  { sourceSql, bindings, extraColumns = [], direction = 'ASC' },
) {
  const rows = await queryRows(
    db,
    `SELECT ${['m.*', 'booking.*', ...extraColumns].join(', ')},
       ${buildPlayerSummarySql('creator')} AS creator,
       ${buildPlayerSummarySql('opponent')} AS opponent,
       COALESCE(booking.court_surface, NULLIF(creator.surface, 'any'), 'hard') AS surface,
       ${OPEN_CITY_SQL} AS city,
       (SELECT to_json(r) FROM match_results r WHERE r.match_id = m.id) AS result,
       ${buildCommentCountSql('m.id', ':userId')} AS comment_count,
       proposal.id AS proposal_id, proposal.proposed_by,
       proposal.scheduled_at AS proposed_scheduled_at, proposal.place AS proposed_place,
       clash.id AS clash_match_id, clash.scheduled_at AS clash_scheduled_at
     FROM (${sourceSql}) m
     JOIN users creator ON creator.id = m.creator_id
     LEFT JOIN users opponent ON opponent.id = m.opponent_id
     LEFT JOIN LATERAL (${PROPOSAL_SQL}) proposal ON true
     LEFT JOIN LATERAL (${BOOKING_SQL}) booking ON true
     LEFT JOIN LATERAL (${CLASH_SQL}) clash ON true
     ORDER BY m.scheduled_at ${direction}, m.id ${direction}`,
    bindings,
  );
  for (const row of rows) {
    row.result = convertRow(row.result);
  }
  return rows;
}

export function listMatchViewsByIds(db, { matchIds, userId }) {
  return queryMatchViews(db, {
    // The subquery hides the array's length, so PostgreSQL reuses one plan for every call.
    sourceSql:
      'SELECT * FROM matches WHERE id = ANY(ARRAY(SELECT unnest(CAST(:matchIds AS uuid[]))))',
    extraColumns: THIRD_PARTY_COLUMNS,
    bindings: { matchIds, userId },
  });
}

/** `userId` is null for a signed-out viewer. */
export async function findMatchViewByInviteCode(db, { inviteCode, userId }) {
  const [row] = await queryMatchViews(db, {
    sourceSql: 'SELECT * FROM matches WHERE invite_code = :inviteCode',
    extraColumns: [
      `creator.status <> 'suspended' AND ${buildNotBlockedCondition('m.creator_id', ':userId')}
        AS is_creator_visible`,
      'creator.time_zone AS creator_time_zone',
    ],
    bindings: { inviteCode, userId },
  });
  return row ?? null;
}
