import { queryRows } from '../../database/query.js';

/** A player's second report of a subject updates the reason and details of their first. */
export async function upsertReport(db, report) {
  await db('reports')
    .insert(report)
    .onConflict(['subjectId', 'reporterId'])
    .merge(['reason', 'details']);
}

export function listReports(db) {
  return queryRows(
    db,
    `SELECT r.id, r.created_at, r.subject_type, r.subject_id, r.author_id,
       author.display_name AS author, reporter.display_name AS reporter,
       r.reason, r.details, r.content
     FROM reports r
     LEFT JOIN users author ON author.id = r.author_id
     LEFT JOIN users reporter ON reporter.id = r.reporter_id
     ORDER BY r.created_at, r.id`,
  );
}

/** Returns whether the report existed. */
export async function deleteReport(db, { reportId }) {
  const rowCount = await db('reports').where({ id: reportId }).delete();
  return rowCount > 0;
}

export async function deleteSubjectReports(db, { subjectId }) {
  await db('reports').where({ subjectId }).delete();
}

export async function deleteAuthorReports(db, { authorId }) {
  await db('reports').where({ authorId }).delete();
}

export async function anonymizeReporter(db, { reporterId }) {
  await db('reports').where({ reporterId }).update({ reporterId: null, details: '' });
}
