import { DateTime } from 'luxon';
import { acceptMatch } from '../../src/features/matches/invitationService.js';
import { createProposal } from '../../src/features/matches/proposalService.js';
import { scheduleMatch } from '../../src/workflows/scheduleMatch.js';

const OPEN_MATCH_COUNT = 2;

/** Gives the demo player upcoming matches, each kind of invitation, and open matches to accept. */
export async function seedMatches(context, { player, opponent, players, courts }) {
  const [elena, irene, tomas, ...otherPlayers] = players.slice(3);
  const today = DateTime.fromJSDate(context.clock.now(), { zone: player.timeZone }).startOf('day');
  const getTime = (dayOffset, hour) => today.plus({ days: dayOffset }).set({ hour }).toJSDate();
  const sendInvitation = (user, fields) =>
    scheduleMatch(context, { user, format: 'bo3', ...fields });

  const nextMatch = await sendInvitation(opponent, {
    opponentId: player.id,
    scheduledAt: getTime(2, 19),
    courtId: courts[0].id,
    note: 'I’ll bring new balls.',
  });
  await acceptMatch(context, { user: player, matchId: nextMatch.id });

  const laterMatch = await sendInvitation(player, {
    opponentId: irene.id,
    scheduledAt: getTime(8, 18),
    place: 'Parque Norte',
  });
  await acceptMatch(context, { user: irene, matchId: laterMatch.id });
  await createProposal(context, {
    user: irene,
    matchId: laterMatch.id,
    scheduledAt: getTime(9, 19),
  });

  await sendInvitation(tomas, {
    opponentId: player.id,
    scheduledAt: getTime(5, 18),
    place: 'Polideportivo de Getafe',
    note: 'Time for my revenge?',
  });
  await sendInvitation(player, {
    opponentId: elena.id,
    scheduledAt: getTime(11, 20),
    place: 'Casa de Campo',
  });
  await sendInvitation(player, { scheduledAt: getTime(6, 17), place: 'Parque Norte' });

  const openMatchCreators = otherPlayers
    .filter(({ level, cityId }) => level === player.level && cityId === player.cityId)
    .slice(0, OPEN_MATCH_COUNT);
  for (const [index, creator] of openMatchCreators.entries()) {
    const scheduledAt = getTime(4 + 2 * index, 20);
    await sendInvitation(creator, { isOpen: true, scheduledAt, place: 'Canal de Isabel II' });
  }

  return { nextMatch };
}
