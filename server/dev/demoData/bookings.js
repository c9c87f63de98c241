import { createBooking } from '../../src/features/bookings/service.js';
import { createCourt } from '../../src/features/courts/service.js';
import { addDays, convertToInstant, listSlots } from '../../src/features/courts/slots.js';
import { addMilliseconds, MINUTE_MS } from '../../src/utils/dates.js';
import { getLocalDay } from '../../src/utils/wallClock.js';
import { cancelBooking } from '../../src/workflows/cancelBooking.js';
import { closeCourts } from '../../src/workflows/closeCourts.js';
import { createFixedClock } from '../fixedClock.js';

const TIME_ZONE = 'Europe/Madrid';
const COURT_DEFAULTS = { openFrom: '08:00', openTo: '23:00', slotMinutes: 60 };

// `bookedSlots` has one character a slot for today and for tomorrow; '#' is a booking.
const COURTS = [
  { name: 'Court 1', surface: 'clay', bookedSlots: ['.#.##.#.###.##.', '.#.#......#....'] },
  { name: 'Court 2', surface: 'clay', bookedSlots: ['##.##..###.###.', '.#.#...#..##...'] },
  { name: 'Court 3', surface: 'hard', bookedSlots: ['..###.#..####..', '..##.......#...'] },
  { name: 'Court 4', surface: 'hard', slotMinutes: 90, bookedSlots: ['###..###.#', '.#....#...'] },
  { name: 'Court 5', surface: 'grass', slotMinutes: 90, bookedSlots: ['.##..#.#..', '..#.......'] },
  { name: 'Court 6', surface: 'carpet', active: false, bookedSlots: [] },
];

function getRelativeDay(context, dayOffset) {
  return addDays(getLocalDay(context.clock.now(), TIME_ZONE), dayOffset);
}

function getRelativeInstant(context, dayOffset, time) {
  return convertToInstant(getRelativeDay(context, dayOffset), time, TIME_ZONE);
}

/** Returns a context whose clock is before `instant`, also when `instant` has passed. */
function getContextBefore(context, instant) {
  const clock = createFixedClock(addMilliseconds(instant, -MINUTE_MS));
  return clock.now() < context.clock.now() ? { ...context, clock } : context;
}

function bookSlot(context, { userId, court, start }) {
  return createBooking(getContextBefore(context, start), { userId, courtId: court.id, start });
}

async function seedCourts(context, { clubId, userId, courtCount }) {
  const courts = [];
  for (const definition of COURTS.slice(0, courtCount)) {
    const fields = { ...COURT_DEFAULTS, ...definition };
    courts.push(await createCourt(context, { clubId, userId, fields }));
  }
  return courts;
}

/** Assigns the slots to the members in rotation, until each holds two future bookings. */
async function seedMemberBookings(context, { courts, memberIds }) {
  const slots = courts
    .flatMap((court, courtIndex) =>
      COURTS[courtIndex].bookedSlots.flatMap((pattern, dayOffset) =>
        listSlots(court, getRelativeDay(context, dayOffset), TIME_ZONE)
          .filter((_, slotIndex) => pattern[slotIndex] === '#')
          .map(({ start }) => ({ court, start })),
      ),
    )
    .sort((first, second) => first.start - second.start);
  const pastSlotCount = slots.filter(({ start }) => start <= context.clock.now()).length;

  for (const [index, slot] of slots.slice(0, pastSlotCount + 2 * memberIds.length).entries()) {
    await bookSlot(context, { ...slot, userId: memberIds[index % memberIds.length] });
  }
}

/** Returns the player's one upcoming booking, which leaves room for another. */
async function seedPlayerBookings(context, { courts, player, admin }) {
  const bookForPlayer = (court, dayOffset, time) =>
    bookSlot(context, {
      userId: player.id,
      court,
      start: getRelativeInstant(context, dayOffset, time),
    });

  await bookForPlayer(courts[2], -20, '19:00');
  const { id: bookingId, start } = await bookForPlayer(courts[0], -13, '11:00');
  await cancelBooking(getContextBefore(context, start), {
    bookingId,
    userId: admin.id,
    reason: 'Heavy rain',
  });
  await bookForPlayer(courts[1], -6, '10:00');
  return bookForPlayer(courts[1], 1, '10:00');
}

async function seedClosures(context, { clubId, userId, courts }) {
  const closures = [
    {
      label: 'Junior lessons',
      courtIds: [courts[0].id, courts[2].id],
      start: getRelativeInstant(context, 1, '12:00'),
      end: getRelativeInstant(context, 1, '14:00'),
      repeatUntil: getRelativeDay(context, 71),
    },
    {
      label: 'Maintenance',
      courtIds: [courts[4].id],
      start: getRelativeInstant(context, 4, '08:00'),
      end: getRelativeInstant(context, 5, '14:00'),
    },
  ];
  for (const closure of closures) {
    await closeCourts(context, { clubId, userId, closure });
  }
}

/** Returns the first club's `courts` and the demo player's upcoming `playerBooking`. */
export async function seedBookings(context, { player, opponent, admin, clubs }) {
  const [{ id: clubId }, ...otherClubs] = clubs;
  for (const club of otherClubs) {
    await seedCourts(context, { clubId: club.id, userId: club.admin.id, courtCount: 3 });
  }

  const courts = await seedCourts(context, { clubId, userId: admin.id, courtCount: COURTS.length });
  const memberships = await context
    .db('memberships')
    .where({ clubId })
    .whereNotIn('userId', [player.id, opponent.id, admin.id]);
  const memberIds = memberships.map(({ userId }) => userId);
  await seedClosures(context, { clubId, userId: admin.id, courts });
  await seedMemberBookings(context, { courts, memberIds });
  return { courts, playerBooking: await seedPlayerBookings(context, { courts, player, admin }) };
}
