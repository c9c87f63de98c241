import { useWatch } from 'react-hook-form';

import { formatTimeOfDay, MINUTES_PER_DAY } from '../../utils';
import { PickerField } from './PickerField';

/** Picks a wall-clock 'HH:MM'. A start runs from 00:00; an end (`isEnd`) runs up to 24:00. */
export function TimeOfDayField({ control, name, isEnd = false, stepMinutes = 30, ...fieldProps }) {
  const currentTime = useWatch({ control, name });
  const steppedTimes = Array.from({ length: MINUTES_PER_DAY / stepMinutes }, (_, index) =>
    formatTimeOfDay((isEnd ? index + 1 : index) * stepMinutes),
  );
  // A stored time between two steps stays selectable.
  const times = [...new Set([...steppedTimes, currentTime])].filter(Boolean).sort();

  return (
    <PickerField
      control={control}
      name={name}
      options={times.map((time) => ({ value: time, label: time }))}
      {...fieldProps}
    />
  );
}
