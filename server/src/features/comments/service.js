import { buildPage, decodeCursor } from '../../database/paging.js';
import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { publishEvent } from '../../realtime/publishEvent.js';
import { getMatchRoom } from '../../realtime/rooms.js';
import { cleanMultilineText, requireText } from '../../utils/text.js';
import { listParticipantIds } from '../matches/matchState.js';
import { getMatch, listMatchesByIds, lockMatch } from '../matches/service.js';
import { deleteActorNotifications, notifyUsers } from '../notifications/service.js';
import { toPlayerSummary } from '../players/playerSummary.js';
import * as queries from './queries.js';

function toComment(row, viewerId) {
  const { id, matchId, authorId, author, text, createdAt } = row;
  const idempotencyKey = authorId === viewerId ? row.idempotencyKey : null;
  return { id, matchId, authorId, author, text, createdAt, idempotencyKey };
}

/** Whether the user may read and write the comments of a match. */
export async function hasCommentAccess(context, { matchId, userId }) {
  const [match] = await listMatchesByIds(context, { matchIds: [matchId], viewerId: userId });
  return Boolean(match?.allowedActions.includes('comment'));
}

async function getCommentableMatch(context, { matchId, userId }) {
  const match = await getMatch(context, { matchId, viewerId: userId });
  if (!match.allowedActions.includes('comment')) {
    throw createProblem('COMMENTS_NOT_ALLOWED');
  }
  return match;
}

// The payload has no text: a socket stays in the room after its user loses access.
function publishCommentUpdate(context, { matchId, userIds }) {
  const room = getMatchRoom(matchId);
  return publishEvent(context, { userIds, room, event: 'comment', payload: { matchId } });
}

/** Notifies the two players and the friends who have commented before. */
async function announceComment(context, { match, comment }) {
  const { id: commentId, matchId, authorId, text } = comment;
  const friendIds = await queries.listCommentingFriendIds(context.db, { matchId });
  const userIds = await queries.listUnblockedUserIds(context.db, {
    userIds: [...listParticipantIds(match), ...friendIds],
    authorId,
  });
  await publishCommentUpdate(context, { matchId, userIds });
  await notifyUsers(context, {
    userIds: userIds.filter((userId) => userId !== authorId),
    type: 'comment',
    actorId: authorId,
    data: { matchId, commentId, text },
  });
}

export async function listComments(context, { matchId, userId, cursor, limit }) {
  const after = decodeCursor(cursor, ['integer']);
  const [rows] = await Promise.all([
    queries.listCommentRows(context.db, { matchId, viewerId: userId, after, rowCount: limit + 1 }),
    getCommentableMatch(context, { matchId, userId }),
  ]);
  return buildPage(rows, {
    limit,
    getCursorValues: (row) => [row.sequenceNumber],
    mapRow: (row) => toComment(row, userId),
  });
}

export function createComment(outerContext, { user, matchId, text, idempotencyKey = null }) {
  return runInTransaction(outerContext, async (context) => {
    const match = await getCommentableMatch(context, { matchId, userId: user.id });
    const key = { authorId: user.id, matchId, idempotencyKey };
    const newComment = await queries.insertComment(context.db, {
      ...key,
      text: requireText(cleanMultilineText(text), 'text'),
      createdAt: context.clock.now(),
    });
    if (newComment) {
      await announceComment(context, { match, comment: newComment });
    }
    const comment = newComment ?? (await queries.findCommentByIdempotencyKey(context.db, key));
    return toComment({ ...comment, author: toPlayerSummary(user) }, user.id);
  });
}

function createCommentNotFoundProblem(commentId) {
  return createProblem('NOT_FOUND', { detail: `comment ${commentId} is absent or not visible` });
}

async function getCommentRow({ db }, { commentId }) {
  const comment = await queries.findComment(db, { commentId });
  if (!comment) {
    throw createCommentNotFoundProblem(commentId);
  }
  return comment;
}

/** An author keeps access to their comment after losing access to its match. */
export async function getVisibleComment(context, { commentId, userId }) {
  const comment = await getCommentRow(context, { commentId });
  const { authorId, matchId } = comment;
  if (authorId !== userId && !(await hasCommentAccess(context, { matchId, userId }))) {
    throw createCommentNotFoundProblem(commentId);
  }
  return comment;
}

/** Deletes any comment, with the notifications that quote it. */
export function removeComment(outerContext, { commentId }) {
  return runInTransaction(outerContext, async (context) => {
    const { id, matchId, authorId } = await getCommentRow(context, { commentId });
    const match = await lockMatch(context, { matchId });
    await queries.deleteCommentRow(context.db, { commentId });
    await deleteActorNotifications(context, {
      actorId: authorId,
      type: 'comment',
      data: { commentId: id },
    });
    await publishCommentUpdate(context, { matchId, userIds: listParticipantIds(match) });
  });
}

export async function deleteOwnComment(context, { commentId, userId }) {
  const { authorId } = await getVisibleComment(context, { commentId, userId });
  if (authorId !== userId) {
    throw createProblem('FORBIDDEN', { detail: 'only the author can delete a comment' });
  }
  await removeComment(context, { commentId });
}

export async function deleteUserComments(context, { userId }) {
  await queries.deleteCommentsOfAuthor(context.db, { authorId: userId });
  await deleteActorNotifications(context, { actorId: userId, type: 'comment' });
}
