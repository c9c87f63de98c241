import { DateTime } from 'luxon';
import { insertMatch } from '../../src/features/matches/queries.js';
import { addMatchToTotals } from '../../src/features/ranking/service.js';
import { parseScore } from '../../src/features/results/scoreText.js';
import { saveScore, saveValidation } from '../../src/features/results/service.js';
import { awardTrophies, markTrophiesSeen } from '../../src/features/trophies/service.js';
import { TROPHIES } from '../../src/features/trophies/trophies.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/utils/dates.js';
import { submitResult } from '../../src/workflows/submitResult.js';
import { disputeResult } from '../../src/workflows/validateResult.js';
import { createFixedClock } from '../fixedClock.js';
import { generateMatchHistory } from './matchHistory.js';
import { seedPrizes } from './prizes.js';

/** Returns a played match, and a context whose clock is three hours after its start. */
async function seedPlayedMatch(context, { creator, opponent, dayCount, hour, place, state }) {
  const scheduledAt = DateTime.fromJSDate(context.clock.now(), { zone: creator.timeZone })
    .minus({ days: dayCount })
    .set({ hour })
    .startOf('hour')
    .toJSDate();
  const createdAt = addMilliseconds(scheduledAt, -3 * DAY_MS);
  const match = await insertMatch(context.db, {
    creatorId: creator.id,
    opponentId: opponent.id,
    creatorLevel: creator.level,
    opponentLevel: opponent.level,
    format: 'bo3',
    state: state ?? 'accepted',
    scheduledAt,
    place,
    createdAt,
    acceptedAt: createdAt,
  });
  const clock = createFixedClock(addMilliseconds(scheduledAt, 3 * HOUR_MS));
  return { match, pastContext: { ...context, clock } };
}

// Calls the services of the validation workflow without its notifications and jobs, which nobody
// needs for old matches and which would take most of the seeding time.
async function seedValidatedMatch(context, { winner, loser, sets, ...fields }) {
  const { match, pastContext } = await seedPlayedMatch(context, {
    creator: winner,
    opponent: loser,
    state: 'validated',
    ...fields,
  });
  const result = await saveScore(pastContext, { match, sets, submittedBy: winner.id });
  await saveValidation(pastContext, { match, result, source: 'opponent' });
  await addMatchToTotals(pastContext, { matchId: match.id });
  await awardTrophies(pastContext, { userId: winner.id });
  await awardTrophies(pastContext, { userId: loser.id });
}

async function seedPendingMatch(context, { score, ...fields }) {
  const { match, pastContext } = await seedPlayedMatch(context, fields);
  const sets = parseScore(score);
  await submitResult(pastContext, { matchId: match.id, userId: match.creatorId, sets });
  return { match, pastContext };
}

/** The demo player gets a result to confirm, a missing one and a disputed one. */
async function seedUnsettledMatches(context, { player, players }) {
  const [elena, irene, tomas] = players.slice(3);

  await seedPendingMatch(context, {
    creator: elena,
    opponent: player,
    dayCount: 1,
    hour: 9,
    place: 'Club Las Encinas',
    score: '4-6 7-5 3-6',
  });
  await seedPlayedMatch(context, {
    creator: player,
    opponent: tomas,
    dayCount: 2,
    hour: 19,
    place: 'Parque Norte',
  });

  const { match, pastContext } = await seedPendingMatch(context, {
    creator: player,
    opponent: irene,
    dayCount: 4,
    hour: 18,
    place: 'Tenis El Prado',
    score: '6-3 6-4',
  });
  await disputeResult(pastContext, {
    matchId: match.id,
    userId: irene.id,
    resultVersion: 1,
    reason: 'You won, but the second set went to a tiebreak!',
    correctedSets: parseScore('6-3 7-6(7-4)'),
  });
}

export async function seedResults(context, demo) {
  for (const pastMatch of generateMatchHistory(demo.players)) {
    await seedValidatedMatch(context, pastMatch);
  }
  const codes = TROPHIES.map(({ code }) => code);
  for (const { id: userId } of demo.players) {
    await markTrophiesSeen(context, { userId, codes });
  }
  await seedPrizes(context);
  await seedUnsettledMatches(context, demo);
}
