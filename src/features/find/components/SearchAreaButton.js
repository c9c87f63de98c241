import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Chip, OptionSheet } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { formatDistance, joinDetails, useDisclosure } from '../../../utils';
import { listRadiusOptions, useRadiusUpdate } from '../../profile';

/** Shows the profile's city and search radius, and lets the player change either. */
export function SearchAreaButton() {
  const { t } = useTranslation('find');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const sheet = useDisclosure();
  const radiusUpdate = useRadiusUpdate();

  function editCity() {
    sheet.close();
    navigation.navigate('EditProfile', { step: 'location' });
  }

  if (user.lat === null) {
    return <Chip icon="map-marker-question" label={user.city} onPress={editCity} />;
  }
  return (
    <>
      <Chip
        icon="map-marker"
        label={joinDetails(user.city, formatDistance(user.radiusKm))}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('area.title', { city: user.city })}
        options={listRadiusOptions(user.radiusKm)}
        value={user.radiusKm}
        onSelect={radiusUpdate.submit}
      >
        <Button
          label={t('area.changeCity')}
          icon="map-marker"
          variant="secondary"
          onPress={editCity}
        />
      </OptionSheet>
    </>
  );
}
