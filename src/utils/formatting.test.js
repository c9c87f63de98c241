import i18next from 'i18next';

import en from '../i18n/locales/common/en.json';
import es from '../i18n/locales/common/es.json';
import {
  createTextSchema,
  formatDate,
  formatDateTime,
  formatDayAndTime,
  formatDuration,
  formatElapsedTime,
  formatPlayerLocation,
  formatZoneLabel,
  getDeviceTimeZone,
  getInitials,
  getPlayerName,
  listDayKeys,
} from '.';

const MADRID = { timeZone: 'Europe/Madrid' };

beforeEach(async () => {
  await i18next.init({ lng: 'en', resources: { en: { common: en }, es: { common: es } } });
  jest.useFakeTimers({ now: new Date('2027-01-09T18:00:00Z') });
});

afterEach(() => jest.useRealTimers());

describe('dates', () => {
  test('formats an instant in the given time zone', () => {
    expect(formatDateTime('2027-01-12T23:30:00Z', MADRID)).toBe('Wed 13 Jan, 00:30');
  });

  test('adds the year to a date in another year', () => {
    expect(formatDate('2026-12-19T10:00:00Z', MADRID)).toBe('Sat 19 Dec 2026');
  });

  test.each([
    [false, 'Sáb 16 ene'],
    [true, 'sáb 16 ene'],
  ])('formats a Spanish date with isInline %s as "%s"', async (isInline, expectedText) => {
    await i18next.changeLanguage('es');
    expect(formatDate('2027-01-16', { isInline })).toBe(expectedText);
  });

  test.each([
    ['2027-01-08T09:00:00Z', 'Yesterday, 10:00'],
    ['2027-01-09T22:30:00Z', 'Today, 23:30'],
    ['2027-01-09T23:30:00Z', 'Tomorrow, 00:30'],
    ['2027-01-15T09:00:00Z', 'Friday, 10:00'],
    ['2027-01-16T09:00:00Z', 'Sat 16 Jan, 10:00'],
  ])('names the day of %s as "%s"', (instant, expectedText) => {
    expect(formatDayAndTime(instant, MADRID)).toBe(expectedText);
  });

  test('lists each day once across a daylight-saving change', () => {
    const dayKeys = listDayKeys({ start: '2027-03-27T22:30:00Z', dayCount: 3, ...MADRID });
    expect(dayKeys).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
  });

  test("labels a time zone that differs from the device's", () => {
    expect(formatZoneLabel(Date.now(), { timeZone: 'Australia/Lord_Howe' })).toBe('Lord Howe time');
  });

  test("does not label the device's time zone", () => {
    expect(formatZoneLabel(Date.now(), { timeZone: getDeviceTimeZone() })).toBeNull();
  });
});

describe('relative time', () => {
  test.each([
    [0.2, '1 min'],
    [59, '59 min'],
    [41 * 60 + 59, '41 h'],
    [5 * 24 * 60, '5 d'],
  ])('formats %s minutes as "%s"', (minutes, expectedText) => {
    expect(formatDuration(minutes * 60_000)).toBe(expectedText);
  });

  test('shows an instant ahead of the device clock as "now"', () => {
    expect(formatElapsedTime('2027-01-09T18:02:00Z')).toBe('now');
  });
});

describe('players', () => {
  test.each([
    [0, 'In your city'],
    [0.3, 'Getafe, 1 km'],
    [12.6, 'Getafe, 13 km'],
    [null, 'Getafe'],
  ])('formats distanceKm %s as "%s"', (distanceKm, expectedText) => {
    expect(formatPlayerLocation({ city: 'Getafe', distanceKm })).toBe(expectedText);
  });

  test.each([
    ['álvaro muñoz', 'ÁM'],
    [' Rafa ', 'R'],
    ['🎾 de la Vega', '🎾V'],
  ])('abbreviates "%s" as %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });

  test('names a player with no display name "Deleted player"', () => {
    expect(getPlayerName({ displayName: null })).toBe('Deleted player');
  });
});

describe('createTextSchema', () => {
  test('counts an emoji as one character', () => {
    expect(createTextSchema({ maxLength: 2 }).isValidSync('🎾🎾')).toBe(true);
  });

  test('refuses whitespace as a required value', () => {
    expect(createTextSchema({ maxLength: 2, isRequired: true }).isValidSync('  ')).toBe(false);
  });
});
