import { queryRow } from '../../database/query.js';
import { buildRadiusBindings } from '../../utils/geo.js';
import { NEARBY_CITIES_SQL } from '../cities/queries.js';
import { buildNotBlockedCondition } from '../players/visibility.js';
import { buildPlayerMatchesSql } from './playerMatchesSql.js';
import { queryMatchViews } from './viewQueries.js';

export const HOME_SECTION_SIZE = 5;

const IS_UNANSWERED = `(m.state = 'invited' AND m.expires_at > :now)`;
const IS_UPCOMING = `(m.state = 'accepted' AND m.scheduled_at > :now)`;
const IS_PLAYED = `(m.state = 'accepted' AND m.scheduled_at <= :now)`;

// A scalar subquery, because the planner may answer EXISTS by hashing every pending proposal.
const buildHasProposalCondition = (userColumn) => `((
  SELECT p.${userColumn} FROM match_proposals p
  WHERE p.match_id = m.id AND p.state = 'pending' AND p.scheduled_at > :now
) IS NOT DISTINCT FROM :userId)`;
const HAS_RECEIVED_PROPOSAL = buildHasProposalCondition('recipient_id');
const HAS_SENT_PROPOSAL = buildHasProposalCondition('proposed_by');

const TABS = {
  invitations: {
    condition: `${IS_UNANSWERED} OR (${IS_UPCOMING} AND ${HAS_RECEIVED_PROPOSAL})`,
    direction: 'ASC',
  },
  upcoming: { condition: IS_UPCOMING, direction: 'ASC' },
  past: {
    condition: `m.scheduled_at <= :now
      AND m.state IN ('accepted', 'pending_validation', 'validated', 'disputed')`,
    direction: 'DESC',
  },
};

const HOME_SECTIONS = {
  upcomingMatches: { condition: IS_UPCOMING },
  invitations: {
    condition: `(${IS_UNANSWERED} AND m.opponent_id = :userId AND NOT ${HAS_SENT_PROPOSAL})
      OR ((${IS_UNANSWERED} OR ${IS_UPCOMING}) AND ${HAS_RECEIVED_PROPOSAL})`,
  },
  resultsToValidate: {
    condition: `m.state = 'pending_validation'
      AND (SELECT submitted_by FROM match_results WHERE match_id = m.id) <> :userId`,
  },
  missingResults: {
    condition: `m.state = 'disputed' OR (${IS_PLAYED}
      AND (SELECT not_played_by FROM match_results WHERE match_id = m.id) IS DISTINCT FROM :userId)`,
    direction: 'DESC',
  },
};

// The open matches source selects only matches that the viewer may accept.
const CANDIDATE_COLUMN = 'm.is_open AS is_open_match_candidate';

function buildKeysetCondition(after, direction) {
  const operator = direction === 'ASC' ? '>' : '<';
  return after ? `(m.scheduled_at, m.id) ${operator} (:afterScheduledAt, :afterId)` : 'true';
}

function buildKeysetBindings(after) {
  return after ? { afterScheduledAt: after[0], afterId: after[1] } : {};
}

// Each city's candidates come from indexes alone. Only the matches of the page are read in full.
function buildOpenMatchesSql({ after, limit }) {
  return `
    SELECT * FROM matches WHERE id = ANY (ARRAY(
      SELECT m.id FROM (${NEARBY_CITIES_SQL}) nearby_city, LATERAL (
        SELECT m.id, m.scheduled_at FROM matches m
        WHERE m.is_open AND m.state = 'invited' AND m.open_city_id = nearby_city.id
          AND m.creator_level = :level AND m.scheduled_at > :now
          AND m.open_radius_km >= nearby_city.distance_km AND m.creator_id <> :userId
          AND NOT EXISTS (SELECT FROM users WHERE id = m.creator_id AND status <> 'active')
          AND ${buildNotBlockedCondition('m.creator_id', ':userId')}
          AND ${buildKeysetCondition(after, 'ASC')}
        ORDER BY m.scheduled_at, m.id LIMIT ${limit}
      ) m
      ORDER BY m.scheduled_at, m.id LIMIT ${limit}))`;
}

function buildOpenMatchesBindings(user) {
  return { level: user.level, ...buildRadiusBindings(user) };
}

export function listTabMatchViews(db, { userId, tab, now, after, rowCount }) {
  const { condition, direction } = TABS[tab];
  return queryMatchViews(db, {
    sourceSql: buildPlayerMatchesSql({
      condition: `(${condition}) AND ${buildKeysetCondition(after, direction)}`,
      direction,
      limit: ':rowCount',
    }),
    direction,
    bindings: { userId, now, rowCount, ...buildKeysetBindings(after) },
  });
}

/** `user` must have coordinates. */
export function listOpenMatchViews(db, { user, now, after, rowCount }) {
  return queryMatchViews(db, {
    sourceSql: buildOpenMatchesSql({ after, limit: ':rowCount' }),
    extraColumns: [CANDIDATE_COLUMN],
    bindings: {
      userId: user.id,
      now,
      rowCount,
      ...buildOpenMatchesBindings(user),
      ...buildKeysetBindings(after),
    },
  });
}

/** Reads every match list of Home in one round trip. Each row has its `section`. */
export function listHomeMatchViews(db, { user, now }) {
  const limit = HOME_SECTION_SIZE;
  const hasLocation = user.cityId !== null;
  const sources = Object.entries(HOME_SECTIONS).map(([section, options]) => ({
    section,
    sql: buildPlayerMatchesSql({ ...options, limit }),
  }));
  if (hasLocation) {
    sources.push({ section: 'openMatches', sql: buildOpenMatchesSql({ limit }) });
  }
  return queryMatchViews(db, {
    sourceSql: sources
      .map(({ section, sql }) => `SELECT '${section}' AS section, m.* FROM (${sql}) m`)
      .join(' UNION ALL '),
    extraColumns: [CANDIDATE_COLUMN],
    bindings: { userId: user.id, now, ...(hasLocation && buildOpenMatchesBindings(user)) },
  });
}

/** Counts every match of Home's `invitations` section, beyond HOME_SECTION_SIZE. */
export async function countReceivedInvitations(db, { userId, now }) {
  const sql = buildPlayerMatchesSql(HOME_SECTIONS.invitations);
  const { count } = await queryRow(db, `SELECT count(*) FROM (${sql}) m`, { userId, now });
  return count;
}
