import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components';
import { formatDistance, joinDetails, useDisclosure } from '../../../utils';
import { useEventArea } from '../useEventArea';
import { EventAreaSheet } from './EventAreaSheet';

export function EventsLocationButton() {
  const { t } = useTranslation('events');
  const area = useEventArea();
  const sheet = useDisclosure();
  const label = area.city
    ? joinDetails(area.city.name, formatDistance(area.km))
    : t('area.chooseCity');

  return (
    <>
      <Chip
        label={label}
        icon={area.isTrip ? 'bag-suitcase' : 'map-marker'}
        isSelected={area.isTrip}
        onPress={sheet.open}
      />
      <EventAreaSheet area={area} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
