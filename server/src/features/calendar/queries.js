import { queryRow } from '../../database/query.js';

export async function insertCalendarLink(db, { tokenHash, entry, expiresAt }) {
  await db('calendarLinks').insert({ tokenHash, entry: JSON.stringify(entry), expiresAt });
}

export function findCalendarLink(db, { tokenHash, now }) {
  return queryRow(
    db,
    'SELECT entry FROM calendar_links WHERE token_hash = :tokenHash AND expires_at > :now',
    { tokenHash, now },
  );
}

export async function deleteCalendarLinksExpiredAt(db, { now }) {
  await db('calendarLinks').where('expiresAt', '<=', now).delete();
}

// The table holds only the links of the last few minutes, so `uid` needs no index.
export async function deleteCalendarLinksByUid(db, { uid }) {
  await db('calendarLinks').whereRaw(`entry ->> 'uid' = ?`, [uid]).delete();
}
