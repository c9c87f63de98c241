import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';

export function NoCourtsState({ clubId, isCompact }) {
  const { t } = useTranslation('courts');
  const navigation = useNavigation();
  return (
    <EmptyState
      isCompact={isCompact}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('list.emptyAction'),
        icon: 'plus',
        onPress: () => navigation.navigate('EditCourt', { clubId }),
      }}
    />
  );
}
