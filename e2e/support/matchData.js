import { DAY_MS } from '../../src/utils/durations';

/** Returns 10:00 UTC, `dayOffset` days from today, as an ISO 8601 instant. */
export function getMatchTime(dayOffset) {
  const time = new Date(Date.now() + dayOffset * DAY_MS);
  time.setUTCHours(10, 0, 0, 0);
  return time.toISOString();
}

/** With no `opponentId` the invitation has a link. */
export function sendInvitation(creator, fields) {
  return creator.api.post('/matches', {
    scheduledAt: getMatchTime(3),
    place: 'Parque Norte',
    format: 'bo3',
    ...fields,
  });
}

export async function createAcceptedMatch(creator, opponent, fields) {
  const { id } = await sendInvitation(creator, { opponentId: opponent.id, ...fields });
  return opponent.api.post(`/matches/${id}/accept`);
}

export async function listMatches(player, tab) {
  return (await player.api.get(`/matches?tab=${tab}`)).items;
}
