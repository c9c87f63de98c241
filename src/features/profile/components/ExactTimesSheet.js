import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { number, object, string } from 'yup';

import { Button, PickerField, Sheet, TimeOfDayField } from '../../../components';
import { formatWeekday } from '../../../utils';
import { WEEK_DAYS } from '../availability';

const blockSchema = object({
  day: number().required(),
  start: string().required(),
  end: string().test(
    'afterStart',
    'profile:availability.endBeforeStart',
    (end, { parent }) => end > parent.start,
  ),
});

export function ExactTimesSheet({ block, onSave, onClose }) {
  const { t } = useTranslation('profile');
  const { control, handleSubmit } = useForm({
    defaultValues: block,
    resolver: yupResolver(blockSchema),
  });

  return (
    <Sheet isOpen title={t('availability.exactTimes')} onClose={onClose}>
      <PickerField
        control={control}
        name="day"
        label={t('availability.day')}
        options={WEEK_DAYS.map((day) => ({ value: day, label: formatWeekday(day) }))}
      />
      <TimeOfDayField control={control} name="start" label={t('availability.start')} />
      <TimeOfDayField control={control} name="end" label={t('availability.end')} isEnd />
      <Button label={t('availability.saveTimes')} onPress={handleSubmit(onSave)} />
    </Sheet>
  );
}
