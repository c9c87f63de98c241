import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../../components';
import { useDisclosure } from '../../../utils';
import { SuggestedTimes } from '../components/SuggestedTimes';
import { getMatchTimeLimits } from '../matchLimits';

export function TimeSection({ control, suggestions, scheduledAt, period }) {
  const { t } = useTranslation('matches');
  const { errors } = useFormState({ control, name: 'scheduledAt' });
  const timeField = useDisclosure();
  const { times } = suggestions;
  const isCustomTime = times.length === 0 || (scheduledAt !== null && !times.includes(scheduledAt));
  const hasTimeField = timeField.isOpen || isCustomTime || Boolean(errors.scheduledAt);

  return (
    <>
      {period !== 'past' && (
        <SuggestedTimes
          suggestions={suggestions}
          control={control}
          actionLabel={hasTimeField ? undefined : t('times.other')}
          onAction={timeField.open}
        />
      )}
      {hasTimeField && (
        <DateTimeField
          control={control}
          name="scheduledAt"
          label={t(period === 'past' ? 'fields.whenPlayed' : 'times.other')}
          {...getMatchTimeLimits(period)}
        />
      )}
    </>
  );
}
