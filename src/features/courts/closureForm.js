import * as yup from 'yup';

import { createMoment, createTextSchema } from '../../utils';

export const CLOSURE_LABEL_MAX_LENGTH = 40;

const DEFAULT_START_HOUR = 9;
const DEFAULT_DURATION_HOURS = 2;

export const closureSchema = yup.object({
  label: createTextSchema({ maxLength: CLOSURE_LABEL_MAX_LENGTH, isRequired: true }),
  courtIds: yup.array().min(1, 'courts:close.errors.noCourts'),
  repeatUntil: yup
    .string()
    .nullable()
    .when('isWeekly', {
      is: true,
      then: (schema) => schema.required('courts:close.errors.noRepeatUntil'),
    }),
});

/** Starts the closure on the morning of `day`, or at the next whole hour when that has passed. */
export function getClosureFormValues({ day, timeZone }) {
  const defaultStart = createMoment(day, timeZone).startOf('day').hour(DEFAULT_START_HOUR);
  const nextHour = createMoment(Date.now(), timeZone).startOf('hour').add(1, 'hour');
  const start = defaultStart.isAfter(nextHour) ? defaultStart : nextHour;
  return {
    label: '',
    courtIds: [],
    start: start.toISOString(),
    end: start.clone().add(DEFAULT_DURATION_HOURS, 'hours').toISOString(),
    isWeekly: false,
    repeatUntil: null,
  };
}

export function buildClosureBody({ isWeekly, repeatUntil, ...fields }) {
  return isWeekly ? { ...fields, repeatUntil } : fields;
}

/** Returns the field that caused the `reason` of an INVALID_CLOSURE_PERIOD problem. */
export function getInvalidFieldName(reason, { isWeekly }) {
  const fieldNameByReason = {
    past: 'start',
    endNotAfterStart: 'end',
    tooLongToRepeat: 'end',
    repeatUntilBeforeStart: 'repeatUntil',
    tooFarAhead: isWeekly ? 'repeatUntil' : 'end',
  };
  return fieldNameByReason[reason];
}
