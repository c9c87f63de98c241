import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetEventMapQuery } from '../../../api';
import {
  Chip,
  Column,
  EmptyState,
  OfflineBanner,
  QueryState,
  Skeleton,
  Tag,
} from '../../../components';
import { createStyles } from '../../../theme';
import {
  buildMarkers,
  fitViewport,
  focusViewport,
  groupMarkers,
  listGroupEvents,
} from '../mapPins';
import { GroupCard } from './GroupCard';
import { GroupPin } from './GroupPin';
import { PinMap } from './PinMap';
import { StateScroller } from './StateScroller';

function MarkerMap({ markers, children }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const [zoomedViewport, setZoomedViewport] = useState(null);
  const [visibleRadiusKm, setVisibleRadiusKm] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const viewport = zoomedViewport ?? fitViewport(markers);
  const radiusKm = visibleRadiusKm ?? viewport.radiusKm;
  const groups = groupMarkers(markers, radiusKm);
  const selectedGroup = groups.find((group) => group.id === selectedId);

  function changeSelection(groupId, nextViewport) {
    setZoomedViewport(nextViewport);
    setVisibleRadiusKm(null);
    setSelectedId(groupId);
  }

  function handlePressGroup(group) {
    const groupViewport = fitViewport(group.markers);
    const splitsWhenZoomed = groupMarkers(group.markers, groupViewport.radiusKm).length > 1;
    const isSingleEvent = listGroupEvents(group).length === 1;
    if (splitsWhenZoomed && !isSingleEvent) {
      changeSelection(null, groupViewport);
    } else {
      changeSelection(group.id, focusViewport(group, radiusKm));
    }
  }

  const pins = groups.map((group) => ({
    id: group.id,
    lat: group.lat,
    lon: group.lon,
    element: (
      <GroupPin
        group={group}
        isSelected={group === selectedGroup}
        onPress={() => handlePressGroup(group)}
      />
    ),
  }));

  return (
    <View style={styles.map}>
      <PinMap
        {...viewport}
        pins={pins}
        failureMessage={t('map.listStillWorks')}
        onPressMap={() => setSelectedId(null)}
        onRadiusChange={setVisibleRadiusKm}
        style={styles.map}
      />
      <Column gap="sm" align="center" style={styles.notices}>
        {children}
        {zoomedViewport && (
          <Chip
            label={t('map.zoomOut')}
            icon="arrow-expand-all"
            onPress={() => changeSelection(null, null)}
          />
        )}
      </Column>
      {selectedGroup && <GroupCard key={selectedGroup.id} group={selectedGroup} />}
    </View>
  );
}

export function EventMap({ search }) {
  const { t } = useTranslation('events');
  const mapQuery = useGetEventMapQuery(search);
  const markers = mapQuery.data ? buildMarkers(mapQuery.data) : [];

  if (markers.length === 0) {
    return (
      <StateScroller>
        <QueryState query={mapQuery} skeleton={<Skeleton shape="covers" count={1} height={300} />}>
          {() => <EmptyState title={t('map.emptyTitle')} message={t('map.emptyMessage')} />}
        </QueryState>
      </StateScroller>
    );
  }
  const { events, hasMoreEvents } = mapQuery.data;
  return (
    <MarkerMap markers={markers}>
      <OfflineBanner query={mapQuery} />
      {hasMoreEvents && <Tag label={t('map.truncated', { eventCount: events.length })} />}
    </MarkerMap>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  map: { flex: 1 },
  notices: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.screen,
    right: spacing.screen,
    pointerEvents: 'box-none',
  },
}));
