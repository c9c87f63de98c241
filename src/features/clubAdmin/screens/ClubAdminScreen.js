import { useTranslation } from 'react-i18next';

import { useGetClubDashboardQuery } from '../../../api';
import { IconButton, QueryState, Screen, Skeleton } from '../../../components';
import { useScreenRefresh } from '../../../hooks';
import { Dashboard } from '../components/Dashboard';

export function ClubAdminScreen({ route, navigation }) {
  const { clubId } = route.params;
  const { t } = useTranslation('clubAdmin');
  const dashboardQuery = useGetClubDashboardQuery({ id: clubId });
  const refreshScreen = useScreenRefresh(dashboardQuery, ['Courts', 'Bookings', 'Events']);

  return (
    <Screen
      title={dashboardQuery.currentData?.name ?? t('title')}
      onRefresh={refreshScreen}
      headerRight={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('ClubSettings', { clubId })}
        />
      }
    >
      <QueryState query={dashboardQuery} skeleton={<Skeleton shape="detail" />}>
        {(dashboard) => <Dashboard clubId={clubId} dashboard={dashboard} />}
      </QueryState>
    </Screen>
  );
}
