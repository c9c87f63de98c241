import moment from 'moment-timezone';

import { createClub } from './clubData';

const TIME_ZONE = 'Europe/Madrid';

/** Returns the Madrid wall-clock `time` ('HH:MM') of tomorrow as an ISO string. */
export function getTomorrowAt(time) {
  const day = moment.tz(TIME_ZONE).add(1, 'day').format('YYYY-MM-DD');
  return moment.tz(`${day}T${time}`, TIME_ZONE).toISOString();
}

/** Creates a Madrid club with one clay court, open 08:00-22:00 in 60-minute slots. */
export async function createClubWithCourt(fixtures, clubOptions) {
  const club = await createClub(fixtures, clubOptions);
  const court = await club.admin.api.post(`/clubs/${club.id}/courts`, {
    name: 'Court 1',
    surface: 'clay',
    openFrom: '08:00',
    openTo: '22:00',
    slotMinutes: 60,
  });
  return { club, court };
}

export function bookTomorrow(player, court, time) {
  return player.api.post('/bookings', { courtId: court.id, start: getTomorrowAt(time) });
}
