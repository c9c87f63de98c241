import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPagedItems } from '../../../api';
import { Button } from '../../../components';
import { createStyles } from '../../../theme';
import { CityPrompt } from '../../profile';
import { useListEventsInfiniteQuery } from '../api';
import { useEventArea } from '../useEventArea';
import { EventCardList } from './EventCardList';
import { EventFilters } from './EventFilters';
import { EventMap } from './EventMap';
import { EventsEmptyState } from './EventsEmptyState';
import { StateScroller } from './StateScroller';

export function EventsSegment() {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const area = useEventArea();
  const [filters, setFilters] = useState({});
  const [isMapOpen, setIsMapOpen] = useState(false);
  const canSearch = Boolean(area.city || filters.saved);
  const search = {
    lat: area.city?.lat,
    lon: area.city?.lon,
    km: area.km,
    ...filters,
    query: filters.query || undefined,
  };
  const eventsQuery = useListEventsInfiniteQuery(search, { skip: !canSearch });
  const hasEvents = getPagedItems(eventsQuery.currentData).length > 0;

  function changeFilters(changes) {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }));
  }

  function renderResults() {
    if (!canSearch) {
      return (
        <StateScroller>
          <CityPrompt />
        </StateScroller>
      );
    }
    if (isMapOpen) {
      return <EventMap key={JSON.stringify(search)} search={search} />;
    }
    return (
      <EventCardList
        query={eventsQuery}
        empty={
          <EventsEmptyState area={area} search={search} onClearFilters={() => setFilters({})} />
        }
        footer={<View style={styles.toggleSpacer} />}
      />
    );
  }

  return (
    <View style={styles.segment}>
      <EventFilters area={area} filters={filters} onChange={changeFilters} />
      {renderResults()}
      {canSearch && (isMapOpen || hasEvents) && (
        <View style={styles.toggle}>
          <Button
            label={t(isMapOpen ? 'map.showList' : 'map.showMap')}
            icon={isMapOpen ? 'format-list-bulleted' : 'map-outline'}
            variant="inverse"
            size="medium"
            onPress={() => setIsMapOpen(!isMapOpen)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  segment: { flex: 1 },
  toggle: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
  toggleSpacer: { height: sizes.touchTarget + spacing.md },
}));
