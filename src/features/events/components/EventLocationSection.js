import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../../components';
import { createStyles } from '../../../theme';
import { EVENT_KINDS } from '../eventKinds';
import { openMapsApp } from '../externalLinks';
import { MapPin } from './MapPin';
import { PinMap } from './PinMap';

const MAP_RADIUS_KM = 0.6;

export function EventLocationSection({ event: { id, kind, title, lat, lon } }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  return (
    <>
      <SectionHeader
        title={t('detail.location')}
        actionLabel={t('detail.openInMaps')}
        onAction={() => openMapsApp({ lat, lon, label: title })}
      />
      <View style={styles.frame}>
        <PinMap
          center={{ lat, lon }}
          radiusKm={MAP_RADIUS_KM}
          pins={[{ id, lat, lon, element: <MapPin icon={EVENT_KINDS[kind].icon} /> }]}
          failureMessage={t('map.useMapsApp')}
          isCompact
          isInteractive={false}
          style={styles.map}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ radius }) => ({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  map: { height: 150 },
}));
