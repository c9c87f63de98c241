import { useTranslation } from 'react-i18next';
import { Chip, ListGroup, ListRow, Row, SectionLabel, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { formatDistance } from '../../../utils';
import { CitySearchSheet } from '../../profile';
import { MAX_DISTANCE_KM } from '../useEventArea';

export function EventAreaSheet({ area, isOpen, onClose }) {
  const { t } = useTranslation('events');
  const { radiusKm } = useCurrentUser();

  function endTrip() {
    area.selectCity(area.homeCity);
    onClose();
  }

  function selectDistance(km) {
    area.selectDistance(km);
    onClose();
  }

  return (
    <CitySearchSheet
      isOpen={isOpen}
      onClose={onClose}
      onSelect={area.selectCity}
      title={t('area.title')}
    >
      <Text variant="caption" color="textMuted">
        {t('area.hint')}
      </Text>
      {area.isTrip && area.homeCity && (
        <ListGroup>
          <ListRow
            icon="home"
            title={t('area.backHome', { city: area.homeCity.name })}
            onPress={endTrip}
          />
        </ListGroup>
      )}
      <SectionLabel title={t('area.distance')} />
      <Row isWrapping>
        {area.distanceOptions.map(({ value: km, label }) => (
          <Chip
            key={km}
            label={label}
            role="radio"
            isSelected={km === area.km}
            onPress={() => selectDistance(km)}
          />
        ))}
      </Row>
      {!area.isTrip && radiusKm < MAX_DISTANCE_KM && (
        <Text variant="caption" color="textMuted">
          {t('area.widensRadius', { distance: formatDistance(radiusKm) })}
        </Text>
      )}
    </CitySearchSheet>
  );
}
