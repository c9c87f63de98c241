import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { addDays, findSlot, listSlots, listSlotTimes } from '../../src/features/courts/slots.js';

const MADRID = 'Europe/Madrid';
const ALL_DAY_COURT = { openFrom: '00:00', openTo: '24:00', slotMinutes: 60 };

for (const [day, expectedSlotCount] of [
  ['2027-03-28', 23],
  ['2027-10-31', 25],
]) {
  test(`gives a 24-hour court ${expectedSlotCount} slots on the daylight-saving day ${day}`, () => {
    assert.equal(listSlots(ALL_DAY_COURT, day, MADRID).length, expectedSlotCount);
  });
}

test('closes at the next midnight on a day that has no 00:00', () => {
  const slots = listSlots(ALL_DAY_COURT, '2027-09-05', 'America/Santiago');

  assert.equal(slots.at(-1).end.toISOString(), '2027-09-06T03:00:00.000Z');
});

test('drops a last slot that would end after closing', () => {
  assert.deepEqual(listSlotTimes({ openFrom: '08:00', openTo: '12:00', slotMinutes: 90 }), [
    { start: '08:00', end: '09:30' },
    { start: '09:30', end: '11:00' },
  ]);
});

test('formats the end of the day as 24:00', () => {
  assert.deepEqual(listSlotTimes(ALL_DAY_COURT).at(-1), { start: '23:00', end: '24:00' });
});

test('finds every listed slot by its start, in any time zone and on any day', () => {
  const property = fc.property(
    fc.constantFrom(MADRID, 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'),
    fc.integer({ min: 0, max: 364 }),
    fc.integer({ min: 30, max: 120 }),
    (timeZone, dayIndex, slotMinutes) => {
      const court = { ...ALL_DAY_COURT, slotMinutes };
      for (const slot of listSlots(court, addDays('2027-01-01', dayIndex), timeZone)) {
        assert.deepEqual(findSlot(court, slot.start, timeZone), slot);
      }
    },
  );

  fc.assert(property, { seed: 1 });
});
