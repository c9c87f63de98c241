import { useTranslation } from 'react-i18next';
import { useGetNearestEventQuery } from '../../../api';
import { EmptyState, getQueryStatus, Skeleton } from '../../../components';
import { formatDistance, useDisclosure } from '../../../utils';
import { MAX_DISTANCE_KM } from '../useEventArea';
import { EventAreaSheet } from './EventAreaSheet';

const DISTANCE_STEP_KM = 5;

export function EventsEmptyState({ area, search, onClearFilters }) {
  const { t } = useTranslation('events');
  const areaSheet = useDisclosure();
  const { km, saved, ...nearestSearch } = search;
  const nearestQuery = useGetNearestEventQuery(nearestSearch, { skip: saved });
  const nearest = nearestQuery.currentData?.location;
  const isFiltered = Boolean(search.kind || search.dates || search.query);
  const clearAction = { label: t('empty.clearFilters'), onPress: onClearFilters };

  if (saved) {
    return (
      <EmptyState
        title={t(isFiltered ? 'empty.savedFilteredTitle' : 'empty.savedTitle')}
        message={t('empty.savedMessage')}
        action={{ label: t('empty.showAll'), onPress: onClearFilters }}
      />
    );
  }
  if (getQueryStatus(nearestQuery) === 'loading') {
    return <Skeleton shape="covers" />;
  }

  const title = t(isFiltered ? 'empty.filteredTitle' : 'empty.title', {
    distance: formatDistance(km),
  });
  if (!nearest || nearest.distanceKm <= km) {
    return isFiltered ? (
      <EmptyState title={title} message={t('empty.filteredMessage')} action={clearAction} />
    ) : (
      <>
        <EmptyState
          title={title}
          message={t(area.isTrip ? 'empty.tripMessage' : 'empty.message')}
          action={{ label: t('empty.changeCity'), icon: 'map-marker', onPress: areaSheet.open }}
        />
        <EventAreaSheet area={area} isOpen={areaSheet.isOpen} onClose={areaSheet.close} />
      </>
    );
  }

  const widenedKm = Math.ceil(nearest.distanceKm / DISTANCE_STEP_KM) * DISTANCE_STEP_KM;
  const widenAction = {
    label: t('empty.widen', { km: widenedKm }),
    isPending: area.isPending,
    onPress: () => area.selectDistance(widenedKm),
  };
  const switchCityAction = {
    label: t('empty.showCity', { city: nearest.city }),
    onPress: () => area.selectCity({ ...nearest, name: nearest.city }),
  };
  return (
    <EmptyState
      title={title}
      message={t('empty.nearest', {
        distance: formatDistance(Math.ceil(nearest.distanceKm)),
        city: nearest.city,
      })}
      action={widenedKm <= MAX_DISTANCE_KM ? widenAction : switchCityAction}
      secondaryActions={isFiltered ? [clearAction] : []}
    />
  );
}
