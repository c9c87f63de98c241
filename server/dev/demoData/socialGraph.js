import { addFriend } from '../../src/features/friends/service.js';
import { blockPlayer } from '../../src/workflows/blockPlayer.js';
import { createPastContext } from '../pastContext.js';

const FRIENDSHIP_AGE_DAYS = 340;

// Every number is an index in demo.players. A pair is [requester, recipient].
const FRIENDSHIPS = [
  [0, 1],
  [3, 0],
  [0, 4],
  [5, 0],
  [0, 7],
  [0, 10],
  [1, 2],
  [1, 3],
  [1, 4],
  [2, 12],
  [3, 4],
];
const PENDING_REQUESTS = [
  [6, 0],
  [0, 12],
  [9, 1],
];
const BLOCKED_PLAYER_INDEX = 39;

export async function seedSocialGraph(context, { players }) {
  function addFriendAt(dayCount, [userIndex, playerIndex]) {
    const pair = { userId: players[userIndex].id, playerId: players[playerIndex].id };
    return addFriend(createPastContext(context, dayCount), pair);
  }

  for (const indexes of FRIENDSHIPS) {
    await addFriendAt(FRIENDSHIP_AGE_DAYS, indexes);
    await addFriendAt(FRIENDSHIP_AGE_DAYS, indexes.toReversed());
  }
  for (const indexes of PENDING_REQUESTS) {
    await addFriendAt(1, indexes);
  }
  await blockPlayer(createPastContext(context, 20), {
    userId: players[0].id,
    playerId: players[BLOCKED_PLAYER_INDEX].id,
  });
}
