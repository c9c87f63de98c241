import i18next from 'i18next';
import { string } from 'yup';

/** Joins the non-empty `details` with a middle dot. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function formatNumber(value) {
  return i18next.t('common:number', { value });
}

/** The server's length limits count Unicode code points, not UTF-16 code units. */
export function countCodePoints(text) {
  return [...text].length;
}

/** Builds the yup schema for a `TextField`. Its error messages are i18n keys. */
export function createTextSchema({ maxLength, isRequired = false }) {
  const schema = string()
    .trim()
    .test(
      'maxLength',
      'common:validation.tooLong',
      (text) => countCodePoints(text ?? '') <= maxLength,
    );
  return isRequired ? schema.required('common:validation.required') : schema;
}
