import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, SearchField } from '../../../components';
import { FriendList } from '../components/FriendList';
import { FriendSearchResults } from '../components/FriendSearchResults';

export function FriendsScreen({ navigation }) {
  const { t } = useTranslation('friends');
  const [name, setName] = useState('');
  const inviteAction = {
    label: t('invite'),
    icon: 'link-variant',
    onPress: () => navigation.navigate('ScheduleMatch', { mode: 'link' }),
  };

  return (
    <Screen
      title={t('title')}
      headerRight={<IconButton {...inviteAction} />}
      subheader={<SearchField label={t('search.label')} onSearch={setName} />}
      isScrollable={false}
    >
      {name ? (
        <FriendSearchResults name={name} inviteAction={inviteAction} />
      ) : (
        <FriendList inviteAction={inviteAction} />
      )}
    </Screen>
  );
}
