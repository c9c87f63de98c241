import { string } from 'yup';

import { createMoment } from '../../utils';

export const MAX_PLACE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 300;

/**
 * Returns the limits of a match's time as the props of a `DateTimeField`.
 *
 * @param {'past' | 'future' | 'any'} period
 */
export function getMatchTimeLimits(period) {
  const now = Date.now();
  return {
    minimumDate:
      period === 'future' ? new Date(now) : createMoment(now).subtract(7, 'days').toDate(),
    maximumDate: period === 'past' ? new Date(now) : createMoment(now).add(1, 'year').toDate(),
  };
}

export function createMatchTimeSchema(period) {
  return string().test('period', `matches:validation.${period}Time`, (instant) => {
    const { minimumDate, maximumDate } = getMatchTimeLimits(period);
    return createMoment(instant).isBetween(minimumDate, maximumDate);
  });
}
