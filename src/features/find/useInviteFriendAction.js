import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the `Button` props that open Schedule match with an invite link as the opponent. */
export function useInviteFriendAction() {
  const { t } = useTranslation('find');
  const navigation = useNavigation();
  return {
    label: t('inviteFriend'),
    icon: 'link-variant',
    onPress: () => navigation.navigate('ScheduleMatch', { mode: 'link' }),
  };
}
