import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, SectionHeader } from '../../../components';

export function ActivitySection() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('activity.title')} />
      <EmptyState
        isCompact
        icon="account-multiple-outline"
        title={t('activity.emptyTitle')}
        message={t('activity.emptyMessage')}
        action={{ label: t('activity.findFriends'), onPress: () => navigation.navigate('Friends') }}
      />
    </>
  );
}
