import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Row, Touchable } from '../../../components';
import { createStyles } from '../../../theme';
import { ClubCover } from './ClubCover';

export function ClubCard({ club }) {
  const styles = useStyles();
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const params = { clubId: club.id };

  return (
    <Card hasPadding={false} style={styles.card}>
      <Touchable aria-label={club.name} onPress={() => navigation.navigate('ClubDetail', params)}>
        <ClubCover
          clubId={club.id}
          badge={t(club.isAdmin ? 'role.admin' : 'role.member')}
          name={club.name}
          caption={club.city}
          style={styles.cover}
        />
      </Touchable>
      <Row isWrapping style={styles.actions}>
        {club.isAdmin && (
          <Button
            label={t('openAdmin')}
            icon="shield-account-outline"
            variant="secondary"
            size="medium"
            onPress={() => navigation.navigate('ClubAdmin', params)}
            style={styles.action}
          />
        )}
        <Button
          label={t('bookCourt')}
          icon="calendar-plus"
          size="medium"
          onPress={() => navigation.navigate('CourtDay', params)}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { overflow: 'hidden' },
  cover: { minHeight: 128, borderRadius: 0 },
  actions: { padding: spacing.card },
  action: { flexGrow: 1 },
}));
