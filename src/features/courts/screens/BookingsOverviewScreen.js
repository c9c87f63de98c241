import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetBookingsOverviewQuery } from '../../../api';
import { Column, IconButton, QueryState, Screen, Skeleton } from '../../../components';
import { createStyles } from '../../../theme';
import { useClubDay, useClubUpdates } from '../../bookings';
import { BookForMemberSheet } from '../components/BookForMemberSheet';
import { ClosureSheet } from '../components/ClosureSheet';
import { MemberBookingSheet } from '../components/MemberBookingSheet';
import { NoCourtsState } from '../components/NoCourtsState';
import { OccupancySummary } from '../components/OccupancySummary';
import { OverviewDayPicker } from '../components/OverviewDayPicker';
import { Timetable } from '../components/Timetable';

export function BookingsOverviewScreen({ route, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation('courts');
  const { clubId } = route.params;
  const { today, day, selectDay } = useClubDay(clubId, { allowsPastDays: true });
  const overviewQuery = useGetBookingsOverviewQuery({ id: clubId, day });
  const [openCell, setOpenCell] = useState(null);
  const { courts = [], lastBookableDay, timeZone } = overviewQuery.data ?? {};
  const sheetProps = { timeZone, onClose: () => setOpenCell(null) };
  useClubUpdates(clubId);

  return (
    <Screen
      title={t('overview.title')}
      isScrollable={false}
      headerRight={
        courts.length > 0 && (
          <IconButton
            icon="calendar-lock-outline"
            label={t('close.title')}
            onPress={() => navigation.navigate('CloseCourts', { clubId, day })}
          />
        )
      }
      subheader={
        <OverviewDayPicker
          today={today}
          lastBookableDay={lastBookableDay}
          value={day}
          onChange={selectDay}
        />
      }
    >
      <Column isFlexible style={styles.content}>
        <QueryState
          query={overviewQuery}
          skeleton={<Skeleton shape="tiles" count={21} />}
          isEmpty={() => courts.length === 0}
          empty={<NoCourtsState clubId={clubId} />}
        >
          {(overview) => (
            <>
              <OccupancySummary overview={overview} />
              <Timetable
                key={day}
                overview={overview}
                onPressCell={setOpenCell}
                onRefresh={overviewQuery.refetch}
              />
            </>
          )}
        </QueryState>
      </Column>
      {openCell?.kind === 'free' && (
        <BookForMemberSheet
          clubId={clubId}
          court={openCell.court}
          slot={openCell.period}
          {...sheetProps}
        />
      )}
      {openCell?.kind === 'booking' && (
        <MemberBookingSheet court={openCell.court} booking={openCell.period} {...sheetProps} />
      )}
      {openCell?.kind === 'closure' && (
        <ClosureSheet closure={openCell.period} courts={courts} {...sheetProps} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
}));
