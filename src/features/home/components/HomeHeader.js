import { useTranslation } from 'react-i18next';
import { Avatar, Column, Row, Text, Touchable } from '../../../components';
import { useCurrentUser, useOpenTab } from '../../../hooks';
import { formatNumber, getFirstName, joinDetails } from '../../../utils';
import { NotificationBell } from '../../notifications';

export function HomeHeader({ rank, unreadNotificationCount }) {
  const { t } = useTranslation('home');
  const user = useCurrentUser();
  const openTab = useOpenTab();
  const rankText = rank && t(`rank.${rank.scope}`, { position: formatNumber(rank.position) });

  return (
    <Row gap="md">
      <Touchable aria-label={t('myProfile')} onPress={() => openTab('Profile')}>
        <Avatar player={user} />
      </Touchable>
      <Column gap="none" isFlexible>
        <Text variant="headline" role="heading" numberOfLines={1}>
          {t('greeting', { name: getFirstName(user) })}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(rankText, t('common:points', { count: user.points }))}
        </Text>
      </Column>
      <NotificationBell unreadCount={unreadNotificationCount} />
    </Row>
  );
}
