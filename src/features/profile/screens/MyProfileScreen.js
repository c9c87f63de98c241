import { useTranslation } from 'react-i18next';

import { useGetMeQuery } from '../../../api';
import {
  Button,
  CourtCover,
  EmptyState,
  ListGroup,
  ListRow,
  OfflineBanner,
  Row,
  Screen,
  SectionHeader,
} from '../../../components';
import { useCurrentUser, useScreenRefresh } from '../../../hooks';
import { createStyles } from '../../../theme';
import { PlayerStatsSection } from '../../stats';
import { AvailabilityList } from '../components/AvailabilityList';
import { CityPrompt } from '../components/CityPrompt';
import { ProfileAvatar, ProfileSummary } from '../components/ProfileSummary';

const MENU_ITEMS = [
  { routeName: 'Stats', icon: 'chart-line' },
  { routeName: 'ResultsGrid', icon: 'table' },
  { routeName: 'Trophies', icon: 'trophy-outline' },
  { routeName: 'Friends', icon: 'account-multiple-outline' },
  { routeName: 'Settings', icon: 'cog-outline' },
];

export function MyProfileScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const userQuery = useGetMeQuery();
  const refreshProfile = useScreenRefresh(userQuery, ['Results']);

  function editAvailability() {
    navigation.navigate('EditProfile', { step: 'availability' });
  }

  return (
    <Screen variant="tab" title={t('mine.title')} onRefresh={refreshProfile}>
      <OfflineBanner query={userQuery} />
      <CourtCover surface={user.surface} hasBall />
      <Row align="flex-start" justify="space-between">
        <ProfileAvatar player={user} style={styles.avatar} />
        <Button
          label={t('edit.title')}
          icon="pencil-outline"
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
      <ProfileSummary player={user} />
      {user.lat === null && <CityPrompt isCompact />}
      <PlayerStatsSection playerId={user.id} />
      <ListGroup>
        {MENU_ITEMS.map(({ routeName, icon }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={t(`mine.menu.${routeName}.title`)}
            subtitle={t(`mine.menu.${routeName}.subtitle`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListGroup>
      <SectionHeader
        title={t('mine.availability')}
        actionLabel={user.availability.length > 0 && t('mine.changeAvailability')}
        onAction={editAvailability}
      />
      {user.availability.length > 0 ? (
        <AvailabilityList blocks={user.availability} tone="accent" />
      ) : (
        <EmptyState
          isCompact
          icon="clock-outline"
          title={t('mine.noAvailabilityTitle')}
          message={t('mine.noAvailabilityMessage')}
          action={{ label: t('mine.addAvailability'), onPress: editAvailability }}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  avatar: { marginLeft: spacing.md },
}));
