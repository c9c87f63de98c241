import { listRegisteredPeople } from '../clubInvites/invitations.js';
import { assertClubAdmin } from '../clubs/service.js';
import { listAddablePlayersNearby } from '../members/candidateQueries.js';
import { getCandidatesById, toCandidate } from '../members/candidates.js';
import { buildSearchName } from '../players/nameSearch.js';
import { classifyEntries } from './classifyEntries.js';
import { readMemberList } from './readMemberList.js';

const SUGGESTION_RADIUS_KM = 50;

export async function classifyMemberList(context, { club, adminId, list }) {
  const entries = list.entries.map((entry) => ({
    ...entry,
    searchName: buildSearchName(entry.listedName),
  }));
  const registeredPeople = await listRegisteredPeople(context, { clubId: club.id });
  const nearbyPlayers = await listAddablePlayersNearby(context.db, {
    club,
    adminId,
    radiusKm: SUGGESTION_RADIUS_KM,
    searchNames: entries.map((entry) => entry.searchName),
  });
  return classifyEntries({ entries, registeredPeople, nearbyPlayers });
}

function toPreviewRow(row, candidatesById) {
  return {
    rowNumber: row.rowNumber,
    name: row.listedName,
    memberNumber: row.memberNumber,
    status: row.status,
    candidates: row.candidates.map(({ id }) => toCandidate(candidatesById.get(id))),
    recognizedName: row.member?.displayName ?? row.invitation?.listedName,
    otherRowNumber: row.otherRowNumber,
    cause: row.cause,
  };
}

/** `source` is `{ buffer }` or `{ text }`. */
export async function previewMemberImport(context, { clubId, adminId, source }) {
  const club = await assertClubAdmin(context, { clubId, userId: adminId });
  const list = await readMemberList(source);
  const rows = await classifyMemberList(context, { club, adminId, list });
  const userIds = rows.flatMap((row) => row.candidates.map(({ id }) => id));
  const candidatesById = await getCandidatesById(context, { clubId, adminId, userIds });
  return { rows: rows.map((row) => toPreviewRow(row, candidatesById)), sheetName: list.sheetName };
}
