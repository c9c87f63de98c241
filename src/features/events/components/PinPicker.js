import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Text } from '../../../components';
import { createStyles } from '../../../theme';
import { normalizePoint } from '../mapPins';
import { MapPin } from './MapPin';
import { PinMap } from './PinMap';

const INITIAL_RADIUS_KM = 4;

/** A full screen on which a tap moves the pin. `onConfirm` receives `{ lat, lon }`. */
export function PinPicker({
  title,
  hint,
  initialPoint,
  confirmLabel,
  isPending,
  onConfirm,
  onBack,
}) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const [point, setPoint] = useState(null);
  const { lat, lon } = point ?? initialPoint;

  return (
    <Screen
      title={title}
      onBack={onBack}
      isScrollable={false}
      subheader={
        <Text color="textMuted" align="center">
          {hint}
        </Text>
      }
      footer={
        <Button
          label={confirmLabel}
          isDisabled={!point}
          isPending={isPending}
          onPress={() => onConfirm(point)}
        />
      }
    >
      <PinMap
        center={initialPoint}
        radiusKm={INITIAL_RADIUS_KM}
        pins={[{ id: 'pin', lat, lon, element: <MapPin icon="map-marker" /> }]}
        failureMessage={t('map.pinUnavailable')}
        onPressMap={(pressedPoint) => setPoint(normalizePoint(pressedPoint))}
        style={styles.map}
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ map: { flex: 1 } }));
