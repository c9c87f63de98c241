import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { useCurrentUser } from '../../../hooks';

/** The empty state of every distance feature for a profile with no coordinates. */
export function CityPrompt(emptyStateProps) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('city.promptTitle')}
      message={t('city.promptMessage', { city: user.city })}
      action={{
        label: t('city.choose'),
        icon: 'map-marker',
        onPress: () => navigation.navigate('EditProfile', { step: 'location' }),
      }}
      {...emptyStateProps}
    />
  );
}
