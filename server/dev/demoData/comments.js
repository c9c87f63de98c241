import { createComment } from '../../src/features/comments/service.js';
import { acceptMatch } from '../../src/features/matches/invitationService.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/dates.js';
import { scheduleMatch } from '../../src/workflows/scheduleMatch.js';
import { createPastContext } from '../pastContext.js';

/** `comments` is `[author, text]` pairs, oldest first. They are an hour apart and end an hour ago. */
async function seedThread(context, { matchId, comments }) {
  for (const [index, [user, text]] of comments.entries()) {
    const hourCount = comments.length - index;
    await createComment(createPastContext(context, hourCount / 24), { user, matchId, text });
  }
}

async function findLatestWinId({ db }, user) {
  const { matchId } = await db('playerResults')
    .where({ userId: user.id, isWin: true })
    .orderBy('validatedAt', 'desc')
    .first();
  return matchId;
}

/** Adds an upcoming match between two friends of the demo player, and comments on four matches. */
export async function seedComments(context, { player, opponent, players, nextMatch }) {
  const [elena, irene, tomas] = players.slice(3);
  const yesterdayContext = createPastContext(context, 1);
  const friendsMatch = await scheduleMatch(yesterdayContext, {
    user: elena,
    opponentId: tomas.id,
    scheduledAt: addMilliseconds(nextMatch.scheduledAt, DAY_MS),
    place: 'Parque Norte',
    format: 'bo3',
  });
  await acceptMatch(yesterdayContext, { user: tomas, matchId: friendsMatch.id });

  await seedThread(context, {
    matchId: friendsMatch.id,
    comments: [
      [irene, 'This one is going to three sets.'],
      [tomas, 'Two, if my serve turns up.'],
    ],
  });
  await seedThread(context, {
    matchId: nextMatch.id,
    comments: [
      [player, 'Shall we meet 15 minutes early to warm up?'],
      [opponent, 'Perfect. See you at the gate.'],
    ],
  });
  await seedThread(context, {
    matchId: await findLatestWinId(context, player),
    comments: [
      [opponent, 'What a match! I play the winner.'],
      [irene, 'Well played, both of you.'],
      [player, 'Same time next week?'],
    ],
  });
  await seedThread(context, {
    matchId: await findLatestWinId(context, opponent),
    comments: [[player, 'Save some of that for our match!']],
  });
}
