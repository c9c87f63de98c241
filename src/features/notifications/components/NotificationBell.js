import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';

export function NotificationBell({ unreadCount }) {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label={t('inbox.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
