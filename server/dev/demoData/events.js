import { DateTime } from 'luxon';
import { cancelEvent, createEvent } from '../../src/features/events/adminService.js';
import { saveEvent } from '../../src/features/events/service.js';
import { createPastContext } from '../pastContext.js';

const POSTED_DAYS_BEFORE = 2;

// `start` is [days from today, hour]. `savers` is a slice of `demo.players`.
const EVENTS = [
  {
    clubIndex: 0,
    kind: 'tournament',
    title: 'Clay Court Open',
    description:
      'A one-day singles draw for amateurs, with a consolation round so everyone plays at least twice. Balls and water are on the club.',
    signupUrl: 'https://example.com/clay-court-open',
    start: [8, 9],
    savers: [3, 17],
  },
  {
    clubIndex: 1,
    kind: 'clinic',
    title: 'Serve and return',
    description: 'Two hours on the first two shots of every point, in groups of four per coach.',
    signupUrl: 'https://example.com/serve-and-return',
    start: [3, 19],
    durationHours: 2,
    savers: [0, 2],
  },
  {
    clubIndex: 2,
    kind: 'event',
    title: 'Family open day',
    description: 'Free courts, mini tennis for children and racquets to borrow. Just turn up.',
    start: [14, 11],
    durationHours: 6,
    savers: [27, 33],
  },
  {
    clubIndex: 0,
    kind: 'event',
    title: 'Mixed doubles social',
    description: 'We change partners every 20 minutes and finish on the terrace. All levels.',
    start: [1, 18],
    durationHours: 3,
    savers: [9, 15],
  },
  {
    clubIndex: 0,
    kind: 'clinic',
    title: 'Footwork in the park',
    description: 'Movement drills with our fitness coach. Bring running shoes and water.',
    lat: 40.4195,
    lon: -3.7486,
    address: 'Casa de Campo, by the lake',
    start: [20, 10],
    durationHours: 2,
    savers: [0, 0],
  },
  {
    clubIndex: 1,
    kind: 'tournament',
    title: 'Academia Norte Cup',
    description: 'Three days of singles and doubles on hard courts, with a draw for each level.',
    signupUrl: 'https://example.com/academia-norte-cup',
    start: [41, 16],
    durationHours: 52,
    savers: [10, 19],
  },
  {
    clubIndex: 2,
    kind: 'clinic',
    title: 'Net play for doubles',
    description: 'Volleys, smashes and where to stand.',
    start: [17, 20],
    savers: [0, 1],
    isCancelled: true,
  },
  {
    clubIndex: 0,
    kind: 'tournament',
    title: 'Members’ Championship',
    description: 'The yearly singles draw for members of the club.',
    start: [-27, 9],
    durationHours: 34,
    savers: [0, 21],
  },
];

async function seedEvent(context, { clubs, players }, definition) {
  const { clubIndex, start, durationHours, savers, isCancelled, ...fields } = definition;
  const { id: clubId, admin, timeZone } = clubs[clubIndex];
  const [dayOffset, hour] = start;
  const today = DateTime.fromJSDate(context.clock.now(), { zone: timeZone }).startOf('day');
  const startsAt = today.plus({ days: dayOffset }).set({ hour });
  const endsAt = durationHours && startsAt.plus({ hours: durationHours });
  const input = { ...fields, startsAt: startsAt.toISO(), endsAt: endsAt?.toISO() };

  const postingContext = createPastContext(context, Math.max(-dayOffset, 0) + POSTED_DAYS_BEFORE);
  const { id: eventId } = await createEvent(postingContext, { clubId, user: admin, input });
  for (const user of players.slice(...savers)) {
    await saveEvent(postingContext, { eventId, user });
  }
  if (isCancelled) {
    await cancelEvent(createPastContext(context, 1), { eventId, user: admin });
  }
}

export async function seedEvents(context, demo) {
  for (const definition of EVENTS) {
    await seedEvent(context, demo, definition);
  }
}
