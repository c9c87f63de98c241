import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconTile } from '../../../components';
import { useServices } from '../../../services';
import { useTheme } from '../../../theme';
import { StateScroller } from './StateScroller';

/** A themed map, or `failureMessage` when the build has no map token or the tiles fail to load. */
export function PinMap({ failureMessage, isCompact, ...mapProps }) {
  const { t } = useTranslation('events');
  const { isDark } = useTheme();
  const { isMapAvailable, MapView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const handleLoadError = useCallback(() => setHasFailed(true), []);

  if (isMapAvailable && !hasFailed) {
    return <MapView isDark={isDark} onLoadError={handleLoadError} {...mapProps} />;
  }
  const retryAction = {
    label: t('common:actions.retry'),
    icon: 'refresh',
    onPress: () => setHasFailed(false),
  };
  const failure = (
    <EmptyState
      icon="map-marker-off"
      illustration={<IconTile icon="map-marker-off" size={72} />}
      title={t(hasFailed ? 'map.failed' : 'map.unavailable')}
      message={failureMessage}
      action={hasFailed ? retryAction : undefined}
      isCompact={isCompact}
    />
  );
  return isCompact ? failure : <StateScroller>{failure}</StateScroller>;
}
