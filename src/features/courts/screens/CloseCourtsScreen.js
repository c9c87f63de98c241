import { useTranslation } from 'react-i18next';

import { useGetBookingsOverviewQuery } from '../../../api';
import { QueryState, Screen, Skeleton } from '../../../components';
import { ClosureEditor } from '../components/ClosureEditor';

/** Closes courts, by default on `route.params.day` or else today. */
export function CloseCourtsScreen({ route }) {
  const { t } = useTranslation('courts');
  const { clubId, day } = route.params;
  const overviewQuery = useGetBookingsOverviewQuery({ id: clubId, day });

  if (!overviewQuery.data) {
    return (
      <Screen title={t('close.title')}>
        <QueryState
          query={overviewQuery}
          skeleton={<Skeleton shape="cards" count={5} height={64} />}
        />
      </Screen>
    );
  }
  return <ClosureEditor clubId={clubId} overview={overviewQuery.data} />;
}
