import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/**
 * Wraps `useController` and returns the field's error as text. An error message is either an
 * i18n key, interpolated with `messageValues`, or text that is already translated.
 */
export function useField({ control, name, messageValues }) {
  const { t, i18n } = useTranslation('common');
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  const error = message && i18n.exists(message) ? t(message, messageValues) : message;
  return { field, error };
}
