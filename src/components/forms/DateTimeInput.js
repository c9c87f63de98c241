import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createMoment, formatDate, formatTime } from '../../utils';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Row';
import { DateTimePrompt } from './DateTimePrompt';
import { PickerButton } from './PickerButton';

/**
 * `value` is an ISO 8601 instant or null, shown in `timeZone`. With no value the pickers open at
 * `defaultDate`, or else at the next full hour.
 */
export function DateTimeInput({
  label,
  value,
  onChange,
  timeZone,
  minimumDate,
  maximumDate,
  defaultDate,
  isClearable,
  isInvalid,
}) {
  const { t } = useTranslation('common');
  const [openMode, setOpenMode] = useState(null);

  function getInitialDate() {
    const nextHour = createMoment(Date.now(), timeZone).add(1, 'hour').startOf('hour');
    return new Date(value ?? defaultDate ?? nextHour);
  }

  return (
    <>
      <Row>
        <PickerButton
          label={t('fields.dateLabel', { label })}
          icon="calendar-blank-outline"
          text={value ? formatDate(value, { timeZone }) : null}
          placeholder={t('fields.date')}
          isInvalid={isInvalid}
          onPress={() => setOpenMode('date')}
          style={styles.date}
        />
        <PickerButton
          label={t('fields.timeLabel', { label })}
          icon="clock-outline"
          text={value ? formatTime(value, { timeZone }) : null}
          placeholder={t('fields.time')}
          isInvalid={isInvalid}
          onPress={() => setOpenMode('time')}
          style={styles.time}
        />
        {isClearable && Boolean(value) && (
          <IconButton
            icon="close"
            label={t('fields.clearLabel', { label })}
            variant="plain"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {openMode && (
        <DateTimePrompt
          title={label}
          mode={openMode}
          initialDate={getInitialDate()}
          timeZone={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => onChange(createMoment(date).startOf('minute').toISOString())}
          onClose={() => setOpenMode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { flex: 3 },
  time: { flex: 2, minWidth: 104 },
});
