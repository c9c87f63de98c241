import { useTranslation } from 'react-i18next';

import { createMoment, formatDate, getDayKey, useDisclosure } from '../../utils';
import { DateTimePrompt } from './DateTimePrompt';
import { FormField } from './FormField';
import { PickerButton } from './PickerButton';
import { useField } from './useField';

/** The field's value is a 'YYYY-MM-DD' day key or null. */
export function DateField({ control, name, label, hint, minimumDate, maximumDate, style }) {
  const { t } = useTranslation('common');
  const { field, error } = useField({ control, name });
  const prompt = useDisclosure();

  return (
    <FormField label={label} hint={hint} error={error} style={style}>
      <PickerButton
        label={label}
        icon="calendar-blank-outline"
        text={field.value ? formatDate(field.value) : null}
        placeholder={t('fields.date')}
        isInvalid={Boolean(error)}
        onPress={prompt.open}
      />
      {prompt.isOpen && (
        <DateTimePrompt
          title={label}
          mode="date"
          initialDate={createMoment(field.value || minimumDate).toDate()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => field.onChange(getDayKey(date))}
          onClose={prompt.close}
        />
      )}
    </FormField>
  );
}
