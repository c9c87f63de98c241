import { createProblem } from '../../problems/index.js';
import { assertClubAdmin } from '../clubs/service.js';
import { searchPlayersByName } from '../players/nameSearch.js';
import { toPlayerSummary } from '../players/playerSummary.js';
import { listPlayersWithMembership } from './candidateQueries.js';

// Players within this distance are sorted by it. The others follow them, by name.
const SORT_RADIUS_KM = 200;

export function toCandidate(player) {
  return { ...toPlayerSummary(player), city: player.city, membership: player.membership };
}

export async function getCandidatesById(context, { clubId, adminId, userIds }) {
  const players = await listPlayersWithMembership(context.db, { clubId, adminId, userIds });
  return new Map(players.map((player) => [player.id, player]));
}

export async function listMemberCandidates(context, { clubId, adminId, name, cursor, limit }) {
  const { lat, lon } = await assertClubAdmin(context, { clubId, userId: adminId });
  const { items: players, nextCursor } = await searchPlayersByName(context.db, {
    viewerId: adminId,
    name,
    origin: { lat, lon, radiusKm: SORT_RADIUS_KM },
    cursor,
    limit,
  });
  const userIds = players.map((player) => player.id);
  const candidatesById = await getCandidatesById(context, { clubId, adminId, userIds });
  const items = players.map((player) => toCandidate(candidatesById.get(player.id)));
  return { items, nextCursor };
}

/** Throws unless each of `userIds` is a member already, or a visible player who has not left. */
export async function assertAddablePlayers(context, { clubId, adminId, userIds }) {
  const candidatesById = await getCandidatesById(context, { clubId, adminId, userIds });
  for (const userId of userIds) {
    const candidate = candidatesById.get(userId);
    if (!candidate || (!candidate.isVisible && candidate.membership !== 'member')) {
      throw createProblem('PLAYER_NOT_FOUND', { userId });
    }
    if (candidate.membership === 'left') {
      throw createProblem('PLAYER_LEFT_CLUB', { userId, personName: candidate.displayName });
    }
  }
}
