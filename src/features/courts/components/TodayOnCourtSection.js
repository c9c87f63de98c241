import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetBookingsOverviewQuery } from '../../../api';
import { Card, QueryState, SectionHeader, Skeleton } from '../../../components';
import { useClubUpdates } from '../../bookings';
import { NoCourtsState } from './NoCourtsState';
import { OccupancyChart } from './OccupancyChart';

export function TodayOnCourtSection({ clubId }) {
  const { t } = useTranslation('courts');
  const navigation = useNavigation();
  const overviewQuery = useGetBookingsOverviewQuery({ id: clubId });
  useClubUpdates(clubId);

  function openOverview() {
    navigation.navigate('BookingsOverview', { clubId });
  }

  function describeCourt({ name, occupancyPercent }) {
    return `${name}: ${t('overview.occupancy', { percent: occupancyPercent })}`;
  }

  return (
    <>
      <SectionHeader
        title={t('overview.today')}
        actionLabel={t('overview.title')}
        onAction={openOverview}
      />
      <QueryState
        isSection
        query={overviewQuery}
        skeleton={<Skeleton shape="cards" count={1} height={160} />}
        isEmpty={({ courts }) => courts.length === 0}
        empty={<NoCourtsState clubId={clubId} isCompact />}
      >
        {(overview) => (
          <Card aria-label={overview.courts.map(describeCourt).join(', ')} onPress={openOverview}>
            <OccupancyChart overview={overview} />
          </Card>
        )}
      </QueryState>
    </>
  );
}
