import { createTestEvent } from '../../../test/fixtures/events';
import { initializeI18n } from '../../i18n';
import {
  formatCountdown,
  formatEventDay,
  formatFullSchedule,
  insertDateHeadings,
} from './eventDates';
import en from './locales/en.json';
import es from './locales/es.json';

beforeAll(() => initializeI18n({ events: { en, es } }));
beforeEach(() => jest.useFakeTimers({ now: new Date('2030-01-09T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('insertDateHeadings on Wednesday 9 January', () => {
  it.each([
    ['2030-01-02T09:00:00Z', 'Today'],
    ['2030-01-09T22:59:00Z', 'Today'],
    ['2030-01-09T23:00:00Z', 'This week'],
    ['2030-01-13T22:59:00Z', 'This week'],
    ['2030-01-13T23:00:00Z', 'Next week'],
    ['2030-01-21T09:00:00Z', 'January'],
    ['2031-02-01T09:00:00Z', 'February 2031'],
  ])('puts a start at %s under %s', (startsAt, expectedHeading) => {
    expect(insertDateHeadings([createTestEvent({ startsAt })])[0].heading).toBe(expectedHeading);
  });

  it('inserts one heading for consecutive events that share it', () => {
    const rows = insertDateHeadings([createTestEvent({ id: 'a' }), createTestEvent({ id: 'b' })]);

    expect(rows.map((row) => row.heading ?? row.id)).toEqual(['This week', 'a', 'b']);
  });
});

describe('formatFullSchedule', () => {
  it.each([
    [null, 'Starts at 17:00 (Tokyo time)'],
    ['2030-01-13T10:00:00Z', '17:00–19:00 (Tokyo time)'],
    ['2030-01-15T10:00:00Z', '17:00 (Tokyo time), until Tue 15 Jan, 19:00'],
  ])("formats endsAt %s in the club's time zone", (endsAt, expectedText) => {
    expect(formatFullSchedule(createTestEvent({ timeZone: 'Asia/Tokyo', endsAt }))).toBe(
      expectedText,
    );
  });
});

describe('formatCountdown on Wednesday 9 January at 13:00', () => {
  it.each([
    ['2030-01-09T22:59:00Z', 'today'],
    ['2030-01-09T23:00:00Z', 'tomorrow'],
    ['2030-01-16T23:00:00Z', 'in 8 days'],
  ])('formats a start at %s as "%s"', (startsAt, expectedText) => {
    expect(formatCountdown(createTestEvent({ startsAt }))).toBe(expectedText);
  });
});

describe('formatEventDay', () => {
  it('includes the year of a start in another year', () => {
    const event = createTestEvent({ startsAt: '2031-01-17T09:00:00Z' });

    expect(formatEventDay(event)).toBe('Fri 17 Jan 2031');
  });
});
