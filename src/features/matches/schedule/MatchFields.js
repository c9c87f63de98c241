import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryState, SectionLabel, Segments, Skeleton, TextField } from '../../../components';
import { MAX_NOTE_LENGTH } from '../matchLimits';
import { includeRequestedTime } from './matchDraft';
import { PlaceSection } from './PlaceSection';
import { TimeSection } from './TimeSection';

const FORMATS = ['bo3', 'bo5'];

export function MatchFields({ draft, period }) {
  const { t } = useTranslation('matches');
  const { control } = draft.form;
  const { field: formatField } = useController({ control, name: 'format' });

  return (
    <QueryState
      query={draft.suggestionsQuery}
      skeleton={
        <>
          <Skeleton shape="tiles" count={3} height={68} />
          <Skeleton shape="rows" count={3} />
        </>
      }
    >
      {(suggestions) => (
        <>
          <TimeSection
            control={control}
            suggestions={{
              ...suggestions,
              times: includeRequestedTime(suggestions.times, draft.requestedTime),
            }}
            scheduledAt={draft.scheduledAt}
            period={period}
          />
          <PlaceSection draft={draft} lastPlace={suggestions.place} />
          <SectionLabel title={t('fields.format')} />
          <Segments
            label={t('fields.format')}
            options={FORMATS.map((value) => ({ value, label: t(`common:format.${value}`) }))}
            value={formatField.value}
            onChange={formatField.onChange}
          />
          <TextField
            control={control}
            name="note"
            label={t('fields.note')}
            isLabelHidden
            icon="message-outline"
            maxLength={MAX_NOTE_LENGTH}
            enterKeyHint="done"
          />
        </>
      )}
    </QueryState>
  );
}
