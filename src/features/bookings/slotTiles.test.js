import {
  createTestBooking,
  createTestCourt,
  createTestDaySlots,
  createTestSlot,
  getClubDay,
  getTomorrowAt,
} from '../../../test/fixtures/bookings';
import { initializeI18n } from '../../i18n';
import { buildSlotSections } from './slotTiles';

beforeAll(() => initializeI18n({}));

function listTiles(daySlots, court) {
  return buildSlotSections(daySlots, court)
    .flatMap((section) => section.tiles)
    .map(({ start, status }) => [start, status]);
}

test("groups slots by part of the day in the club's time zone", () => {
  const daySlots = createTestDaySlots({
    slots: [11, 12, 17, 18].map((hour) => createTestSlot(hour)),
  });

  const sections = buildSlotSections(daySlots);

  expect(sections.map(({ name, tiles }) => [name, tiles.length])).toEqual([
    ['morning', 1],
    ['afternoon', 2],
    ['evening', 1],
  ]);
});

test('lists each free time once for any court', () => {
  const daySlots = createTestDaySlots({
    courts: [
      createTestCourt({ slots: [createTestSlot(9, 'booked'), createTestSlot(10)] }),
      createTestCourt({
        slots: [createTestSlot(9), createTestSlot(10), createTestSlot(11, 'booked')],
      }),
    ],
  });

  expect(listTiles(daySlots)).toEqual([
    [getTomorrowAt(9), 'free'],
    [getTomorrowAt(10), 'free'],
  ]);
});

test('leaves out slots that have started', () => {
  const daySlots = createTestDaySlots({ slots: [createTestSlot(9, 'past')] });

  expect(listTiles(daySlots, daySlots.courts[0])).toEqual([]);
});

test('shows an own booking that overlaps two slots once, at its own start', () => {
  const daySlots = createTestDaySlots({
    slots: [createTestSlot(9, 'mine'), createTestSlot(11, 'mine')],
    myBookings: [createTestBooking({ hour: 10 })],
  });

  expect(listTiles(daySlots, daySlots.courts[0])).toEqual([[getTomorrowAt(10), 'mine']]);
});

test('leaves out own bookings of other days', () => {
  const daySlots = createTestDaySlots({
    day: getClubDay(2),
    slots: [],
    myBookings: [createTestBooking()],
  });

  expect(listTiles(daySlots)).toEqual([]);
});
