import { queryRows } from '../../database/query.js';
import { buildCommentCountSql } from '../comments/queries.js';
import { buildPlayerSummarySql } from '../players/playerSummary.js';
import { buildNotBlockedCondition } from '../players/visibility.js';

// Null for a suspended player.
function buildPlayerSql(idSql) {
  return `(SELECT ${buildPlayerSummarySql('u')} FROM users u
    WHERE u.id = ${idSql} AND u.status <> 'suspended')`;
}

// No row for a match that was cancelled, has no validated result yet, or has a blocked player.
const LISTED_MATCH_SQL = `
  SELECT m.state, m.scheduled_at, m.format, r.sets, r.winner_id,
    ${buildPlayerSql('m.creator_id')} AS creator, ${buildPlayerSql('m.opponent_id')} AS opponent,
    ${buildCommentCountSql('m.id', ':userId')} AS comment_count
  FROM matches m LEFT JOIN match_results r ON r.match_id = m.id
  WHERE m.id = e.match_id
    AND (m.state = 'validated' OR (m.state = 'accepted' AND m.scheduled_at > :now))
    AND ${buildNotBlockedCondition('m.creator_id', ':userId')}
    AND ${buildNotBlockedCondition('m.opponent_id', ':userId')}
  LIMIT 1`;

/** Newest first. A match between two friends has two entries, and gives one row. */
export function listFeedRows(db, { userId, now, after, rowCount }) {
  const [afterOccurredAt, afterItemId] = after ?? [null, null];
  return queryRows(
    db,
    `SELECT e.*, listed_match.*, trophy.player
     FROM (
       SELECT DISTINCT ON (occurred_at, item_id) occurred_at, item_id, actor_id, match_id, trophy_code
       FROM feed_entries
       WHERE user_id = :userId
         ${after ? 'AND (occurred_at, item_id) < (:afterOccurredAt, :afterItemId)' : ''}
       ORDER BY occurred_at DESC, item_id DESC
     ) e
     LEFT JOIN LATERAL (${LISTED_MATCH_SQL}) listed_match ON true
     LEFT JOIN LATERAL (
       SELECT ${buildPlayerSql('e.actor_id')} AS player WHERE e.trophy_code IS NOT NULL LIMIT 1
     ) trophy ON true
     WHERE trophy.player IS NOT NULL
       OR (listed_match.creator IS NOT NULL AND listed_match.opponent IS NOT NULL)
     ORDER BY e.occurred_at DESC, e.item_id DESC LIMIT :rowCount`,
    { userId, now, afterOccurredAt, afterItemId, rowCount },
  );
}

export async function deleteEntriesBefore(db, { cutoff }) {
  await db('feedEntries').where('occurredAt', '<', cutoff).delete();
}
