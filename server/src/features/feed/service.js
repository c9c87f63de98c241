import { buildPage, decodeCursor } from '../../database/paging.js';
import { addMilliseconds, DAY_MS } from '../../utils/dates.js';
import { TROPHIES } from '../trophies/trophies.js';
import { deleteEntriesBefore, listFeedRows } from './queries.js';

const HOME_ITEM_COUNT = 3;
const RETENTION_MS = 365 * DAY_MS;

function toFeedMatch(row) {
  const { matchId, state, scheduledAt, format, creator, opponent, winnerId, commentCount } = row;
  return {
    id: matchId,
    state,
    scheduledAt,
    format,
    creatorId: creator.id,
    opponentId: opponent.id,
    creator,
    opponent,
    sets: row.sets ?? [],
    winnerId,
    commentCount,
  };
}

function toFeedItem(row) {
  const item = { id: row.itemId, occurredAt: row.occurredAt };
  if (row.trophyCode) {
    const trophy = TROPHIES.find(({ code }) => code === row.trophyCode);
    return { ...item, kind: 'trophy', player: row.player, trophy };
  }
  const kind = row.state === 'validated' ? 'result' : 'upcomingMatch';
  return { ...item, kind, match: toFeedMatch(row) };
}

export async function listFeedItems({ db, clock }, { userId, cursor, limit }) {
  const after = decodeCursor(cursor, ['instant', 'text']);
  const rows = await listFeedRows(db, { userId, now: clock.now(), after, rowCount: limit + 1 });
  return buildPage(rows, {
    limit,
    getCursorValues: (row) => [row.occurredAt, row.itemId],
    mapRow: toFeedItem,
  });
}

export async function loadHomeSections(context, { user }) {
  const { items } = await listFeedItems(context, { userId: user.id, limit: HOME_ITEM_COUNT });
  return { activity: items };
}

export function deleteOldFeedEntries({ db, clock }) {
  return deleteEntriesBefore(db, { cutoff: addMilliseconds(clock.now(), -RETENTION_MS) });
}
