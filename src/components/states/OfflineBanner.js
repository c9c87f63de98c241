import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks';
import { formatShortDate, formatTime, getDayKey } from '../../utils';
import { Text } from '../display/Text';
import { Banner } from './Banner';

function formatLastUpdate(t, updatedAt) {
  const isToday = getDayKey(updatedAt) === getDayKey(Date.now());
  return t(isToday ? 'offline.lastUpdatedAt' : 'offline.lastUpdatedOn', {
    date: formatShortDate(updatedAt),
    time: formatTime(updatedAt),
  });
}

/** Gives the age of `query`'s cached data while the app is offline or after a failed refetch. */
export function OfflineBanner({ query = {}, style }) {
  const { t } = useTranslation('common');
  const isOffline = useIsOffline();

  if (!isOffline && !query.isError) {
    return null;
  }
  return (
    <Banner
      tone="inverse"
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      message={
        <>
          <Text variant="control" color="onInverseSurface">
            {t(isOffline ? 'offline.bannerTitle' : 'offline.staleTitle')}
          </Text>
          {query.fulfilledTimeStamp && ` ${formatLastUpdate(t, query.fulfilledTimeStamp)}`}
        </>
      }
      actionLabel={isOffline ? null : t('actions.retry')}
      onAction={() => query.refetch()}
      style={style}
    />
  );
}
