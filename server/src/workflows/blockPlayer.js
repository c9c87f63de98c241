import { runInTransaction } from '../database/transaction.js';
import { assertOtherPlayer, removeFriend } from '../features/friends/service.js';
import { deleteActorNotifications } from '../features/notifications/service.js';
import { insertBlock } from '../features/safety/blockQueries.js';
import { getPlayerWithProfile } from '../features/safety/service.js';
import { cancelMatchesBetween } from './closeMatch.js';

export function blockPlayer(outerContext, { userId, playerId }) {
  return runInTransaction(outerContext, async (context) => {
    assertOtherPlayer({ userId, playerId });
    await getPlayerWithProfile(context, { playerId });
    // This also takes the pair's lock, so no friend request can be stored before the block is.
    await removeFriend(context, { userId, playerId });
    await insertBlock(context.db, {
      blockerId: userId,
      blockedId: playerId,
      now: context.clock.now(),
    });
    await cancelMatchesBetween(context, { userId, otherUserId: playerId });
    await deleteActorNotifications(context, { type: 'comment', actorId: playerId, userId });
    await deleteActorNotifications(context, { type: 'comment', actorId: userId, userId: playerId });
  });
}
