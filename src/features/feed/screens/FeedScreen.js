import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, PagedList, Screen } from '../../../components';
import { useListFeedItemsInfiniteQuery } from '../api';
import { ActivityItem } from '../components/ActivityItem';

const renderItem = ({ item }) => <ActivityItem item={item} />;
const getItemType = (item) => item.kind;

export function FeedScreen({ navigation }) {
  const { t } = useTranslation('feed');
  const feedQuery = useListFeedItemsInfiniteQuery();
  const openFriends = () => navigation.navigate('Friends');

  return (
    <Screen
      title={t('title')}
      headerRight={
        <IconButton
          icon="account-multiple-outline"
          label={t('friends:title')}
          onPress={openFriends}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={feedQuery}
        renderItem={renderItem}
        getItemType={getItemType}
        empty={
          <EmptyState
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), icon: 'account-plus', onPress: openFriends }}
          />
        }
      />
    </Screen>
  );
}
