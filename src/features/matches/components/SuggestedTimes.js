import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionLabel, Text, TileGrid, TimeTile } from '../../../components';
import { formatDate, formatTime, getFirstName } from '../../../utils';

/** Sets the form's `scheduledAt` to a suggested time, and says whose free times they are. */
export function SuggestedTimes({ suggestions, control, ...labelProps }) {
  const { t } = useTranslation('matches');
  const { field } = useController({ control, name: 'scheduledAt' });
  const { times, timeSource, opponent } = suggestions;
  const name = getFirstName(opponent);
  const title = t(`times.title.${timeSource}`, { name });
  const isFallback = timeSource !== (opponent ? 'shared' : 'mine');

  return (
    <>
      <SectionLabel title={title} {...labelProps} />
      <TileGrid role="radiogroup" aria-label={title}>
        {times.map((time) => (
          <TimeTile
            key={time}
            overline={formatDate(time)}
            time={formatTime(time)}
            isSelected={time === field.value}
            onPress={() => field.onChange(time)}
          />
        ))}
      </TileGrid>
      {isFallback && (
        <Text variant="caption" color="textMuted">
          {t(`times.hint.${timeSource}`, { name })}
        </Text>
      )}
    </>
  );
}
