import { queryRow } from '../../database/query.js';

/** @returns {Promise<'match' | 'club' | null>} */
export async function findInviteCodeKind(db, { code }) {
  const row = await queryRow(
    db,
    `SELECT 'match' AS kind FROM matches WHERE invite_code = :code
     UNION ALL SELECT 'club' FROM clubs WHERE join_code = :code
     UNION ALL SELECT 'club' FROM club_invitations WHERE code = :code
     LIMIT 1`,
    { code },
  );
  return row?.kind ?? null;
}
