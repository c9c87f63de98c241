import { createTestEvent } from '../../../test/fixtures/events';
import { initializeI18n } from '../../i18n';
import { buildDuplicateValues, shiftEnd } from './eventForm';

beforeAll(() => initializeI18n({}));
afterEach(() => jest.useRealTimers());

describe('buildDuplicateValues', () => {
  const event = createTestEvent({ endsAt: '2030-01-13T12:00:00.000Z' });

  it('moves an upcoming event one week later', () => {
    jest.useFakeTimers({ now: new Date('2029-12-01T12:00:00Z') });

    expect(buildDuplicateValues(event)).toMatchObject({
      startsAt: '2030-01-20T08:00:00.000Z',
      endsAt: '2030-01-20T12:00:00.000Z',
    });
  });

  it('keeps the weekday and wall-clock time of a past event across daylight saving', () => {
    jest.useFakeTimers({ now: new Date('2030-05-01T12:00:00Z') });

    expect(buildDuplicateValues(event).startsAt).toBe('2030-05-05T07:00:00.000Z');
  });
});

describe('shiftEnd', () => {
  const starts = { startsAt: '2030-01-13T08:00:00.000Z', nextStartsAt: '2030-01-12T09:00:00.000Z' };

  it.each([null, '2030-01-12T12:00:00.000Z'])(
    'keeps endsAt %s, which has no duration',
    (endsAt) => {
      expect(shiftEnd({ ...starts, endsAt })).toBe(endsAt);
    },
  );
});
