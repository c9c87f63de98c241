import { createProblem } from '../../problems/index.js';
import { assertClubAdmin } from '../clubs/service.js';
import { searchPlayersByName } from '../players/nameSearch.js';
import { toPlayerSummary } from '../players/playerSummary.js';
import { listMembershipStates } from './candidateQueries.js';

// Players within this distance are sorted by it. The others follow them, by name.
const SORT_RADIUS_KM = 200;

export function toCandidate(player) {
  return { ...toPlayerSummary(player), city: player.city, membership: player.membership ?? 'none' };
}

async function getStatesByUserId(context, params) {
  const states = await listMembershipStates(context.db, params);
  return new Map(states.map((state) => [state.id, state]));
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
  const statesByUserId = await getStatesByUserId(context, { clubId, adminId, userIds });
  const items = players.map((player) =>
    toCandidate({ ...player, ...statesByUserId.get(player.id) }),
  );
  return { items, nextCursor };
}

/** Throws unless each of `userIds` is a member already, or a visible player who has not left. */
export async function assertAddablePlayers(context, { clubId, adminId, userIds }) {
  const statesByUserId = await getStatesByUserId(context, { clubId, adminId, userIds });
  for (const userId of userIds) {
    const state = statesByUserId.get(userId);
    if (!state || (!state.isVisible && state.membership !== 'member')) {
      throw createProblem('PLAYER_NOT_FOUND', { userId });
    }
    if (state.membership === 'left') {
      throw createProblem('PLAYER_LEFT_CLUB', { userId, personName: state.displayName });
    }
  }
}
