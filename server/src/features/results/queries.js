import { queryRow, queryRows } from '../../database/query.js';

const CLEAR_DISPUTE_SQL =
  'dispute_reason = NULL, disputed_by = NULL, disputed_at = NULL, corrected_sets = NULL';
const UNSETTLED_MATCH_SQL = `(m.creator_id = :userId OR m.opponent_id = :userId)
  AND m.state IN ('pending_validation', 'disputed')`;

export function findResult(db, { matchId }) {
  return queryRow(db, 'SELECT * FROM match_results WHERE match_id = :matchId', { matchId });
}

/** Stores a new version of the score, which replaces any dispute or not-played report. */
export function upsertScore(db, { matchId, sets, winnerId, submittedBy, now }) {
  return queryRow(
    db,
    `INSERT INTO match_results (match_id, result_version, sets, winner_id, submitted_by, submitted_at)
     VALUES (:matchId, 1, :sets, :winnerId, :submittedBy, :now)
     ON CONFLICT (match_id) DO UPDATE SET
       result_version = match_results.result_version + 1,
       sets = excluded.sets,
       winner_id = excluded.winner_id,
       submitted_by = excluded.submitted_by,
       submitted_at = excluded.submitted_at,
       not_played_by = NULL,
       not_played_at = NULL,
       ${CLEAR_DISPUTE_SQL}
     RETURNING *`,
    { matchId, sets: JSON.stringify(sets), winnerId, submittedBy, now },
  );
}

export function updateDispute(db, { matchId, userId, reason, correctedSets, now }) {
  return queryRow(
    db,
    `UPDATE match_results
     SET dispute_count = dispute_count + 1, dispute_reason = :reason, disputed_by = :userId,
       disputed_at = :now, corrected_sets = :correctedSets
     WHERE match_id = :matchId
     RETURNING *`,
    { matchId, userId, reason, correctedSets: correctedSets && JSON.stringify(correctedSets), now },
  );
}

export function upsertNotPlayedReport(db, { matchId, userId, now }) {
  return queryRow(
    db,
    `INSERT INTO match_results (match_id, result_version, not_played_by, not_played_at)
     VALUES (:matchId, 0, :userId, :now)
     ON CONFLICT (match_id) DO UPDATE
       SET not_played_by = excluded.not_played_by, not_played_at = excluded.not_played_at
     RETURNING *`,
    { matchId, userId, now },
  );
}

export async function clearScore(db, { matchId }) {
  await queryRows(
    db,
    `UPDATE match_results
     SET sets = NULL, winner_id = NULL, submitted_by = NULL, submitted_at = NULL, ${CLEAR_DISPUTE_SQL}
     WHERE match_id = :matchId`,
    { matchId },
  );
}

export async function updateValidation(db, { matchId, source, points, now }) {
  await db('matchResults').where({ matchId }).update({
    validatedAt: now,
    validationSource: source,
    winnerPoints: points.winner,
    loserPoints: points.loser,
  });
}

export async function insertPlayerResults(db, { playerResults }) {
  await db('playerResults').insert(playerResults);
}

/** Locks the pending and disputed matches of `userId` until the transaction ends. */
export async function lockUnsettledMatches(db, { userId }) {
  await queryRows(
    db,
    `SELECT id FROM matches m WHERE ${UNSETTLED_MATCH_SQL} ORDER BY id FOR UPDATE`,
    { userId },
  );
}

/** Flags the unsettled results of a deleted account and removes the reasons that it wrote. */
export async function markResultsOfDeletedPlayer(db, { userId }) {
  await queryRows(
    db,
    `UPDATE match_results r
     SET has_deleted_player = true,
       dispute_reason = CASE WHEN r.disputed_by = :userId THEN NULL ELSE r.dispute_reason END
     FROM matches m
     WHERE m.id = r.match_id AND ${UNSETTLED_MATCH_SQL}`,
    { userId },
  );
}

export function listDisputedResults(db) {
  return queryRows(
    db,
    `SELECT r.*, m.creator_id, m.scheduled_at, m.format,
       creator.display_name AS creator_name, opponent.display_name AS opponent_name
     FROM match_results r
     JOIN matches m ON m.id = r.match_id
     JOIN users creator ON creator.id = m.creator_id
     JOIN users opponent ON opponent.id = m.opponent_id
     WHERE r.disputed_at IS NOT NULL
     ORDER BY r.disputed_at`,
  );
}
