import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' };

/** Android opens a system dialog when the picker mounts. iOS renders the picker inline. */
export const isDateTimePickerDialog = Platform.OS === 'android';

export function DateTimePicker({ mode, timeZone, isDark, onChange, onDismiss, ...pickerProps }) {
  // The Android dialog resets its selection whenever the identity of either handler changes.
  const handleValueChange = useLatestCallback((_event, date) => onChange(date));
  const handleDismiss = useLatestCallback(() => onDismiss?.());

  return (
    <NativeDateTimePicker
      {...pickerProps}
      mode={mode}
      display={isDateTimePickerDialog ? 'default' : IOS_DISPLAY_BY_MODE[mode]}
      timeZoneName={timeZone}
      themeVariant={isDark ? 'dark' : 'light'}
      is24Hour
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
