import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services';
import { useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';

/** Shows the system date or time picker while mounted: a dialog on Android, a sheet on iOS. */
export function DateTimePrompt({ title, initialDate, onConfirm, onClose, ...pickerProps }) {
  const { t, i18n } = useTranslation('common');
  const { isDark } = useTheme();
  const { DateTimePicker, isDateTimePickerDialog } = useServices();
  const [draftDate, setDraftDate] = useState(initialDate);

  function confirmDate(date) {
    onClose();
    onConfirm(date);
  }

  const picker = (
    <DateTimePicker
      value={draftDate}
      locale={i18n.language}
      isDark={isDark}
      accessibilityLabel={t(`fields.${pickerProps.mode}`)}
      onChange={isDateTimePickerDialog ? confirmDate : setDraftDate}
      onDismiss={onClose}
      {...pickerProps}
    />
  );

  if (isDateTimePickerDialog) {
    return picker;
  }
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      {picker}
      <Button label={t('actions.done')} onPress={() => confirmDate(draftDate)} />
    </Sheet>
  );
}
