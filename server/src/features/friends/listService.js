import { buildPage, decodeCursor } from '../../database/paging.js';
import { listRecentOpponents } from '../matches/suggestionQueries.js';
import { searchPlayersByName } from '../players/nameSearch.js';
import { toPlayerSummary } from '../players/playerSummary.js';
import { listFriendRows, listPlayerRows, listRequestRows } from './listQueries.js';

const RECENT_OPPONENT_COUNT = 30;
const MAX_SUGGESTION_COUNT = 10;

function getFriendship({ state, isReceived }) {
  if (state === 'pending') {
    return isReceived ? 'received' : 'sent';
  }
  return state ?? 'none';
}

function toFriendListItem(row) {
  return { ...toPlayerSummary(row), city: row.city, friendship: getFriendship(row) };
}

async function loadFriendListItems(db, { userId, players }) {
  const rows = await listPlayerRows(db, { userId, playerIds: players.map(({ id }) => id) });
  return rows.map(toFriendListItem);
}

export async function listFriends({ db }, { userId, name, cursor, limit }) {
  const after = decodeCursor(cursor, ['text', 'uuid']);
  return buildPage(await listFriendRows(db, { userId, name, after, rowCount: limit + 1 }), {
    limit,
    getCursorValues: (row) => [row.friendSearchName, row.id],
    mapRow: toFriendListItem,
  });
}

export async function listFriendRequests({ db }, { userId, cursor, limit }) {
  const after = decodeCursor(cursor, ['boolean', 'instant', 'uuid']);
  return buildPage(await listRequestRows(db, { userId, after, rowCount: limit + 1 }), {
    limit,
    getCursorValues: (row) => [row.isReceived, row.createdAt, row.id],
    mapRow: toFriendListItem,
  });
}

/** Recent opponents with whom the user has no friendship or request. */
export async function listFriendSuggestions({ db }, { userId }) {
  const players = await listRecentOpponents(db, { userId, limit: RECENT_OPPONENT_COUNT });
  const items = await loadFriendListItems(db, { userId, players });
  return items.filter((item) => item.friendship === 'none').slice(0, MAX_SUGGESTION_COUNT);
}

export async function listFriendCandidates({ db }, { user, name, cursor, limit }) {
  const origin = user.cityId === null ? null : user;
  const page = await searchPlayersByName(db, { viewerId: user.id, name, origin, cursor, limit });
  return {
    ...page,
    items: await loadFriendListItems(db, { userId: user.id, players: page.items }),
  };
}
