import { createBooking } from '../../src/features/bookings/service.js';
import { createCourt } from '../../src/features/courts/service.js';
import { convertToInstant } from '../../src/features/courts/slots.js';
import { addTestMember, createTestClub } from './clubFixtures.js';

/** The Tuesday after the Monday on which the test clock starts. */
export const TOMORROW = '2030-01-08';

export function getMadridInstant(time, day = TOMORROW) {
  return convertToInstant(day, time, 'Europe/Madrid');
}

/** By default a clay court, open 08:00-22:00 in 60-minute slots. `club` is a test club. */
export function createTestCourt(server, { club, ...fields }) {
  return createCourt(server.context, {
    clubId: club.id,
    userId: club.admin.id,
    fields: {
      name: 'Court 1',
      surface: 'clay',
      openFrom: '08:00',
      openTo: '22:00',
      slotMinutes: 60,
      ...fields,
    },
  });
}

/** By default tomorrow at 10:00 in Madrid. */
export function createTestBooking(
  server,
  { court, user, start = getMadridInstant('10:00'), isMadeWithMatch },
) {
  return createBooking(server.context, {
    userId: user.id,
    courtId: court.id,
    start: new Date(start),
    isMadeWithMatch,
  });
}

/** Creates a Madrid club with its admin, one court and one plain member. */
export async function createTestClubWithCourt(server, courtFields) {
  const club = await createTestClub(server);
  return {
    club,
    admin: club.admin,
    court: await createTestCourt(server, { club, ...courtFields }),
    member: await addTestMember(server, { club }),
  };
}

export function requestBooking(
  server,
  { court, user, start = getMadridInstant('10:00'), memberId },
) {
  return server.requestAs(user).post('/bookings').send({ courtId: court.id, start, memberId });
}

/** Returns the slots that `user` sees on `court`, or undefined when the court is hidden. */
export async function fetchCourtSlots(server, { court, user, day = TOMORROW }) {
  const { body } = await server
    .requestAs(user)
    .get(`/clubs/${court.clubId}/slots`)
    .query({ day })
    .expect(200);
  return body.courts.find(({ id }) => id === court.id)?.slots;
}

/** Returns the slot that `user` sees on `court` at the Madrid wall-clock `time`. */
export async function fetchSlot(server, { court, user, time = '10:00', day }) {
  const slots = await fetchCourtSlots(server, { court, user, day });
  return slots.find(({ start }) => start === getMadridInstant(time, day).toISOString());
}

/** Like `createTestClubWithCourt`, with a `booking` of the member tomorrow at 10:00. */
export async function createTestClubWithBooking(server, { isMadeWithMatch } = {}) {
  const { court, member, ...rest } = await createTestClubWithCourt(server);
  const booking = await createTestBooking(server, { court, user: member, isMadeWithMatch });
  return { ...rest, court, member, booking };
}

export function requestCancellation(server, { booking, user, reason }) {
  return server
    .requestAs(user)
    .post(`/bookings/${booking.id}/cancel`)
    .send(reason && { reason });
}

export async function fetchBookings(server, { user, tab }) {
  const { body } = await server.requestAs(user).get('/bookings').query({ tab }).expect(200);
  return body.items;
}

/** By default closes `court` tomorrow from 10:00 to 12:00 for "Lessons". */
export function requestClosure(server, { court, user, isPreview, ...fields }) {
  return server
    .requestAs(user)
    .post(`/clubs/${court.clubId}/closures${isPreview ? '/preview' : ''}`)
    .send({
      courtIds: [court.id],
      label: 'Lessons',
      start: getMadridInstant('10:00'),
      end: getMadridInstant('12:00'),
      ...fields,
    });
}
