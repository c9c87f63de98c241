import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components';
import { formatZoneLabel } from '../../../utils';
import { shiftEnd, suggestEnd } from '../eventForm';

/** The start and the optional end, in `timeZone`. A new start keeps the event's duration. */
export function EventTimeFields({ control, timeZone }) {
  const { t } = useTranslation('events');
  const { field: startField } = useController({ control, name: 'startsAt' });
  const { field: endField } = useController({ control, name: 'endsAt' });
  const startsAt = startField.value;

  function changeStart(nextStartsAt) {
    startField.onChange(nextStartsAt);
    endField.onChange(shiftEnd({ startsAt, endsAt: endField.value, nextStartsAt }));
  }

  return (
    <>
      <DateTimeField
        control={control}
        name="startsAt"
        label={t('form.start')}
        hint={formatZoneLabel(startsAt, { timeZone })}
        timeZone={timeZone}
        minimumDate={new Date()}
        onChange={changeStart}
      />
      <DateTimeField
        control={control}
        name="endsAt"
        label={t('form.end')}
        timeZone={timeZone}
        minimumDate={new Date(startsAt)}
        defaultDate={suggestEnd(startsAt)}
        isClearable
      />
    </>
  );
}
