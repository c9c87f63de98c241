import { queryRow, queryRows } from '../../database/query.js';
import { buildListedUserJoin, buildPlayerSummarySql } from '../players/playerSummary.js';
import {
  buildFriendCondition,
  buildNotBlockedCondition,
  buildVisibleUserCondition,
} from '../players/visibility.js';

// The FROM and WHERE clauses of a match's comments, without those of blocked and suspended players.
function buildVisibleCommentsSql(matchIdSql, viewerIdSql) {
  return `FROM comments c ${buildListedUserJoin('c.author_id')}
    WHERE c.match_id = ${matchIdSql} AND ${buildVisibleUserCondition('u', viewerIdSql)}`;
}

/** SQL: how many comments listCommentRows gives the viewer. */
export function buildCommentCountSql(matchIdSql, viewerIdSql) {
  return `(SELECT count(*) ${buildVisibleCommentsSql(matchIdSql, viewerIdSql)})`;
}

/** Newest first. */
export function listCommentRows(db, { matchId, viewerId, after, rowCount }) {
  const [afterSequenceNumber] = after ?? [null];
  return queryRows(
    db,
    `SELECT c.*, ${buildPlayerSummarySql('u')} AS author
     ${buildVisibleCommentsSql(':matchId', ':viewerId')}
       ${after ? 'AND c.sequence_number < :afterSequenceNumber' : ''}
     ORDER BY c.sequence_number DESC LIMIT :rowCount`,
    { matchId, viewerId, afterSequenceNumber, rowCount },
  );
}

export function findComment(db, { commentId }) {
  return queryRow(db, 'SELECT * FROM comments WHERE id = :commentId', { commentId });
}

export function findCommentByIdempotencyKey(db, { authorId, matchId, idempotencyKey }) {
  return db('comments').where({ authorId, matchId, idempotencyKey }).first();
}

/** Returns the row, or undefined when the author has already used the idempotency key. */
export async function insertComment(db, fields) {
  const [comment] = await db('comments').insert(fields, '*').onConflict().ignore();
  return comment;
}

/** The players who have commented on a match and are still friends of one of its players. */
export async function listCommentingFriendIds(db, { matchId }) {
  const rows = await queryRows(
    db,
    `SELECT DISTINCT c.author_id FROM comments c JOIN matches m ON m.id = c.match_id
     WHERE c.match_id = :matchId AND m.state <> 'cancelled'
       AND (${buildFriendCondition('m.creator_id', 'c.author_id')}
         OR ${buildFriendCondition('m.opponent_id', 'c.author_id')})
       AND ${buildNotBlockedCondition('m.creator_id', 'c.author_id')}
       AND ${buildNotBlockedCondition('m.opponent_id', 'c.author_id')}`,
    { matchId },
  );
  return rows.map((row) => row.authorId);
}

/** The distinct `userIds` that no block separates from `authorId`. */
export async function listUnblockedUserIds(db, { userIds, authorId }) {
  const rows = await queryRows(
    db,
    `SELECT u.id FROM users u
     WHERE u.id = ANY (:userIds) AND ${buildNotBlockedCondition('u.id', ':authorId')}`,
    { userIds, authorId },
  );
  return rows.map((row) => row.id);
}

export async function deleteCommentRow(db, { commentId }) {
  await db('comments').where({ id: commentId }).delete();
}

export async function deleteCommentsOfAuthor(db, { authorId }) {
  await db('comments').where({ authorId }).delete();
}
