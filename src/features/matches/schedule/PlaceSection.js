import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionLabel, TextField } from '../../../components';
import {
  formatDate,
  formatTime,
  formatTimeRange,
  formatZoneLabel,
  joinDetails,
} from '../../../utils';
import { MAX_PLACE_LENGTH } from '../matchLimits';
import { getCourtKey, isCourtUsableAt, NO_COURT } from './matchDraft';

export function PlaceSection({ draft, lastPlace }) {
  const { t } = useTranslation('matches');
  const { form, courts, court: selectedCourt, scheduledAt } = draft;
  const { errors } = useFormState({ control: form.control, name: 'place' });
  const isLastPlaceElsewhere =
    lastPlace !== null && courts.every(({ clubName }) => clubName !== lastPlace);
  const changeField = (name, value) => form.setValue(name, value, { shouldDirty: true });
  const selectNoCourt = () => changeField('courtKey', NO_COURT);

  function selectCourt(court) {
    changeField('courtKey', getCourtKey(court));
    if (!isCourtUsableAt(court, scheduledAt)) {
      changeField('scheduledAt', court.start);
    }
  }

  function describeCourt({ bookingId, start, end, timeZone }) {
    const options = { timeZone, isInline: true };
    const description = bookingId
      ? t('place.myBooking', {
          date: formatDate(start, options),
          timeRange: formatTimeRange(start, end, options),
        })
      : t('place.freeCourt', { time: formatTime(start, options) });
    return joinDetails(description, formatZoneLabel(start, options));
  }

  return (
    <>
      <SectionLabel title={t('fields.where')} />
      {courts.length > 0 && (
        <ListGroup role="radiogroup" aria-label={t('fields.where')}>
          {courts.map((court) => (
            <ListRow
              key={getCourtKey(court)}
              role="radio"
              icon={court.bookingId ? 'ticket-confirmation-outline' : 'calendar-check'}
              title={joinDetails(court.clubName, court.courtName)}
              subtitle={describeCourt(court)}
              isSelected={court === selectedCourt}
              onPress={() => selectCourt(court)}
            />
          ))}
          <ListRow
            role="radio"
            icon="map-marker-outline"
            title={t('place.elsewhere')}
            subtitle={
              isLastPlaceElsewhere
                ? t('place.lastTime', { place: lastPlace })
                : t('place.noBooking')
            }
            isSelected={!selectedCourt}
            onPress={selectNoCourt}
          />
        </ListGroup>
      )}
      {(!selectedCourt || errors.place) && (
        <TextField
          control={form.control}
          name="place"
          label={t('fields.place')}
          isLabelHidden
          placeholder={t('fields.toBeAgreed')}
          icon="map-marker-outline"
          maxLength={MAX_PLACE_LENGTH}
          enterKeyHint="done"
          // Otherwise a court that is free at a time chosen later would replace the typed place.
          onFocus={selectNoCourt}
        />
      )}
    </>
  );
}
