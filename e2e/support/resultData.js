import { HOUR_MS } from '../../src/utils/durations';

export const CREATOR_WIN = [
  { a: 6, b: 4 },
  { a: 6, b: 3 },
];
export const OPPONENT_WIN = [
  { a: 4, b: 6 },
  { a: 6, b: 7, tbA: 5, tbB: 7 },
];

export async function createMatchPlayers(createPlayer) {
  return {
    creator: await createPlayer({ displayName: 'Ana Soler' }),
    opponent: await createPlayer({ displayName: 'Bruno Gil' }),
  };
}

export async function createPlayedMatch({ creator, opponent, format = 'bo3' }) {
  const { id } = await creator.api.post('/matches', {
    opponentId: opponent.id,
    scheduledAt: new Date(Date.now() - 3 * HOUR_MS).toISOString(),
    place: 'Parque Norte',
    format,
  });
  return opponent.api.post(`/matches/${id}/accept`);
}

/** The creator submits `sets`. */
export async function createPendingMatch({ creator, opponent, format, sets = CREATOR_WIN }) {
  const { id } = await createPlayedMatch({ creator, opponent, format });
  return creator.api.post(`/matches/${id}/result`, { sets });
}

export async function createValidatedMatch(params) {
  const { id, resultVersion } = await createPendingMatch(params);
  return params.opponent.api.post(`/matches/${id}/validate`, {
    decision: 'confirm',
    resultVersion,
  });
}

/** With no `sets`, the dispute says that the match was not played. */
export function disputeMatch({ match: { id, resultVersion }, player, reason, sets }) {
  return player.api.post(`/matches/${id}/validate`, {
    decision: 'dispute',
    resultVersion,
    reason,
    sets,
  });
}

export async function pressDigits(page, digits) {
  for (const digit of digits) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
}
