import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimePrompt, IconButton, Row } from '../../../components';
import { createStyles } from '../../../theme';
import { createMoment, getDayKey, useDisclosure } from '../../../utils';
import { ClubDateStrip } from '../../bookings';

/** A date strip that starts `today`, or on the day chosen in the calendar, which may be past. */
export function OverviewDayPicker({ today, lastBookableDay, value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation('courts');
  const calendar = useDisclosure();
  const [calendarDay, setCalendarDay] = useState(null);
  const firstDay = calendarDay ?? today;

  function handleConfirm(date) {
    const day = getDayKey(date);
    setCalendarDay(day);
    onChange(day);
  }

  return (
    <>
      <Row>
        <IconButton icon="calendar-search" label={t('overview.goToDate')} onPress={calendar.open} />
        <View style={styles.stripViewport}>
          <ClubDateStrip
            key={firstDay}
            firstDay={firstDay}
            lastBookableDay={lastBookableDay}
            value={value}
            onChange={onChange}
          />
        </View>
      </Row>
      {calendar.isOpen && (
        <DateTimePrompt
          title={t('overview.goToDate')}
          mode="date"
          initialDate={createMoment(value).toDate()}
          maximumDate={lastBookableDay && createMoment(lastBookableDay).toDate()}
          onConfirm={handleConfirm}
          onClose={calendar.close}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The strip extends through both screen margins. This clips its left one, beside the button.
  stripViewport: {
    flex: 1,
    marginRight: -spacing.screen,
    paddingRight: spacing.screen,
    overflow: 'hidden',
  },
}));
