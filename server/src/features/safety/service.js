import { buildPage, decodeCursor } from '../../database/paging.js';
import { createProblem } from '../../problems/index.js';
import { cleanMultilineText } from '../../utils/text.js';
import { getVisibleComment } from '../comments/service.js';
import { getEventRow } from '../events/service.js';
import { toPlayerSummary } from '../players/playerSummary.js';
import { findUserById } from '../profile/queries.js';
import { deleteBlock, deleteUserBlocks, listBlockedPlayerRows } from './blockQueries.js';
import {
  anonymizeReporter,
  deleteAuthorReports,
  deleteReport,
  upsertReport,
} from './reportQueries.js';

/** Ignores blocks, so that blocking first protects nobody from being blocked or reported. */
export async function getPlayerWithProfile({ db }, { playerId }) {
  const player = await findUserById(db, { userId: playerId });
  if (!player?.displayName) {
    throw createProblem('PLAYER_NOT_FOUND', { detail: `player ${playerId} has no profile` });
  }
  return player;
}

export async function listBlockedPlayers({ db }, { userId, cursor, limit }) {
  const after = decodeCursor(cursor, ['instant', 'uuid']);
  const rows = await listBlockedPlayerRows(db, { blockerId: userId, after, rowCount: limit + 1 });
  return buildPage(rows, {
    limit,
    getCursorValues: (row) => [row.blockedAt, row.id],
    mapRow: (row) => ({ ...toPlayerSummary(row), blockedAt: row.blockedAt }),
  });
}

export function unblockPlayer({ db }, { userId, playerId }) {
  return deleteBlock(db, { blockerId: userId, blockedId: playerId });
}

const joinTexts = (...texts) => texts.filter(Boolean).join(' | ');

// Each returns the `authorId` and `content` of a report.
const SUBJECT_LOADERS = {
  async player(context, { subjectId }) {
    const player = await getPlayerWithProfile(context, { playerId: subjectId });
    return {
      authorId: player.id,
      content: joinTexts(player.displayName, player.city, player.description),
    };
  },
  async comment(context, { subjectId, userId }) {
    const comment = await getVisibleComment(context, { commentId: subjectId, userId });
    return { authorId: comment.authorId, content: comment.text };
  },
  async event(context, { subjectId }) {
    const { clubName, title, description, signupUrl } = await getEventRow(context, {
      eventId: subjectId,
    });
    return { authorId: null, content: joinTexts(clubName, title, description, signupUrl) };
  },
};

export async function createReport(context, { userId, subjectType, subjectId, reason, details }) {
  const { authorId, content } = await SUBJECT_LOADERS[subjectType](context, { subjectId, userId });
  if (authorId === userId) {
    throw createProblem('CANNOT_TARGET_SELF');
  }
  await upsertReport(context.db, {
    reporterId: userId,
    subjectType,
    subjectId,
    authorId,
    content,
    reason,
    details: cleanMultilineText(details),
    createdAt: context.clock.now(),
  });
}

export async function dismissReport({ db }, { reportId }) {
  if (!(await deleteReport(db, { reportId }))) {
    throw createProblem('NOT_FOUND', { detail: `report ${reportId} does not exist` });
  }
}

/** The user's own reports stay for the operator, without their name and words. */
export async function deleteUserSafetyData({ db }, { userId }) {
  await deleteUserBlocks(db, { userId });
  await deleteAuthorReports(db, { authorId: userId });
  await anonymizeReporter(db, { reporterId: userId });
}
