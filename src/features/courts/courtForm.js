import i18next from 'i18next';
import * as yup from 'yup';

import { createTextSchema } from '../../utils';

export const COURT_NAME_MAX_LENGTH = 40;

/** 30 to 120 minutes, in steps of 5. */
export const SLOT_LENGTHS = Array.from({ length: 19 }, (_, index) => 30 + index * 5);

const FIRST_COURT_SETTINGS = {
  surface: 'clay',
  openFrom: '08:00',
  openTo: '22:00',
  slotMinutes: 60,
};

/** `court` is the one being edited, if any, and `courts` are all of the club's. */
export function createCourtSchema(court, courts) {
  const otherNames = courts
    .filter(({ id }) => id !== court?.id)
    .map(({ name }) => name.toLowerCase());
  return yup.object({
    name: createTextSchema({ maxLength: COURT_NAME_MAX_LENGTH, isRequired: true }).test(
      'unique',
      'courts:form.nameTaken',
      (name) => !otherNames.includes(name.toLowerCase()),
    ),
  });
}

/** Returns the values of `court`. A new court gets the next number and the last court's settings. */
export function getCourtFormValues(court, courts) {
  const { surface, openFrom, openTo, slotMinutes } = court ?? courts.at(-1) ?? FIRST_COURT_SETTINGS;
  return {
    name: court?.name ?? i18next.t('courts:form.defaultName', { number: courts.length + 1 }),
    active: court?.active ?? true,
    surface,
    openFrom,
    openTo,
    slotMinutes,
  };
}
