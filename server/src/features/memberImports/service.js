import { listRegisteredPeople } from '../clubInvites/invitations.js';
import { assertClubAdmin } from '../clubs/service.js';
import { listAddablePlayersNearby } from '../members/candidateQueries.js';
import { toCandidate } from '../members/candidates.js';
import { classifyEntries } from './classifyEntries.js';
import { readMemberList } from './readMemberList.js';

const SUGGESTION_RADIUS_KM = 50;

export async function classifyMemberList(context, { club, adminId, entries }) {
  const registeredPeople = await listRegisteredPeople(context, { clubId: club.id });
  const nearbyPlayers = await listAddablePlayersNearby(context.db, {
    club,
    adminId,
    radiusKm: SUGGESTION_RADIUS_KM,
    names: entries.map((entry) => entry.listedName),
  });
  return classifyEntries({ entries, registeredPeople, nearbyPlayers });
}

function toPreviewRow(row) {
  return {
    rowNumber: row.rowNumber,
    name: row.listedName,
    memberNumber: row.memberNumber,
    status: row.status,
    candidates: row.candidates.map(toCandidate),
    recognizedName: row.member?.displayName ?? row.invitation?.listedName,
    otherRowNumber: row.otherRowNumber,
    cause: row.cause,
  };
}

/** `source` is `{ buffer }` or `{ text }`. */
export async function previewMemberImport(context, { clubId, adminId, source }) {
  const club = await assertClubAdmin(context, { clubId, userId: adminId });
  const { entries, sheetName } = await readMemberList(source);
  const rows = await classifyMemberList(context, { club, adminId, entries });
  return { rows: rows.map(toPreviewRow), sheetName };
}
