import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, SectionHeader } from '../../../components';
import { ActivityItem } from '../../feed';

export function ActivitySection({ activity }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const hasActivity = activity.length > 0;

  return (
    <>
      <SectionHeader
        title={t('activity.title')}
        actionLabel={hasActivity && t('common:actions.seeAll')}
        onAction={() => navigation.navigate('Feed')}
      />
      {hasActivity ? (
        activity.map((item) => <ActivityItem key={item.id} item={item} />)
      ) : (
        <EmptyState
          isCompact
          icon="account-multiple-outline"
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
          action={{
            label: t('activity.findFriends'),
            onPress: () => navigation.navigate('Friends'),
          }}
        />
      )}
    </>
  );
}
