import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  calculateDayRange,
  calculateDigestDay,
  calculateDigestTime,
  calculateListedUntil,
  calculateReminderTime,
} from '../../src/features/events/eventTimes.js';

const timeZone = 'Europe/Madrid';

describe('calculateListedUntil', () => {
  const startsAt = new Date('2027-01-17T08:00:00Z');

  it('returns endsAt when the event has one', () => {
    const endsAt = new Date('2027-01-19T18:00:00Z');
    assert.deepEqual(calculateListedUntil({ startsAt, endsAt, timeZone }), endsAt);
  });

  it('returns the next local midnight when endsAt is null', () => {
    const listedUntil = calculateListedUntil({ startsAt, endsAt: null, timeZone });
    assert.deepEqual(listedUntil, new Date('2027-01-17T23:00:00Z'));
  });
});

describe('calculateReminderTime', () => {
  it('returns 18:00 local time on the previous day across a daylight-saving change', () => {
    const time = calculateReminderTime({ startsAt: new Date('2027-03-28T07:30:00Z'), timeZone });
    assert.deepEqual(time, new Date('2027-03-27T17:00:00Z'));
  });
});

describe('calculateDigestDay', () => {
  it('returns the first day whose digest is sent after createdAt', () => {
    const property = fc.property(
      fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true }),
      fc.constantFrom(timeZone, 'Pacific/Auckland', 'America/Santiago', 'Asia/Kathmandu'),
      (createdAt, zone) => {
        const day = calculateDigestDay({ createdAt, timeZone: zone });
        const previousDay = DateTime.fromISO(day).minus({ days: 1 }).toISODate();
        return (
          calculateDigestTime({ day: previousDay, timeZone: zone }) <= createdAt &&
          createdAt < calculateDigestTime({ day, timeZone: zone })
        );
      },
    );
    fc.assert(property, { seed: 5, numRuns: 2000 });
  });
});

describe('calculateDayRange', () => {
  it('returns the coming weekend on a Monday', () => {
    const now = new Date('2027-01-10T23:30:00Z');
    assert.deepEqual(calculateDayRange({ dates: 'weekend', now, timeZone }), {
      firstDay: '2027-01-16',
      lastDay: '2027-01-17',
    });
  });

  it('returns the current weekend on a Sunday', () => {
    const now = new Date('2027-01-10T12:00:00Z');
    assert.deepEqual(calculateDayRange({ dates: 'weekend', now, timeZone }), {
      firstDay: '2027-01-09',
      lastDay: '2027-01-10',
    });
  });
});
