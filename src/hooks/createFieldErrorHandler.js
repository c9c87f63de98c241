import { getErrorMessage } from '../api';

/** Builds an `onError` for `useSubmit` that shows the problems in `codes` beside one form field. */
export function createFieldErrorHandler({ setError, fieldName, codes }) {
  return function showFieldError(error) {
    const isFieldError = codes.includes(error.code);
    if (isFieldError) {
      setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
    return isFieldError;
  };
}
