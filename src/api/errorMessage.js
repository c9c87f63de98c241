import i18next from 'i18next';

/** Translates an API error by its code. The problem's fields are the message's variables. */
export function getErrorMessage(error) {
  return i18next.t([`errors:${error.code}`, 'errors:UNKNOWN'], {
    replace: error,
    count: error.count,
  });
}
