import { useTranslation } from 'react-i18next';

import { Banner, Card, Column, IconTile, ListGroup, ListRow, Tag, Text } from '../../../components';
import { createStyles } from '../../../theme';
import { formatDate } from '../../../utils';

export const REQUEST_STATE_STYLES = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  approved: { icon: 'check-circle-outline', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'neutral' },
};

export function ClubRequestStatus({ clubRequest }) {
  const styles = useStyles();
  const { t } = useTranslation('clubs');
  const { state, clubName, city, role, contactDetails, rejectionReason, createdAt } = clubRequest;
  const { icon, tone } = REQUEST_STATE_STYLES[state];

  return (
    <>
      <Card>
        <Column align="center" gap="sm" style={styles.summary}>
          <IconTile icon={icon} tone={tone} size={64} />
          <Tag tone={tone} label={t(`request.${state}.tag`)} style={styles.tag} />
          <Text role="heading" variant="headline" align="center">
            {t(`request.${state}.title`)}
          </Text>
          <Text color="textMuted" align="center">
            {t(`request.${state}.message`)}
          </Text>
        </Column>
      </Card>
      {Boolean(rejectionReason) && (
        <Banner tone="warning" title={t('request.reason')} message={rejectionReason} />
      )}
      <ListGroup>
        <ListRow icon="map-marker" title={clubName} subtitle={city} />
        <ListRow icon="card-account-phone-outline" title={contactDetails} subtitle={role} />
        <ListRow icon="calendar" title={formatDate(createdAt)} subtitle={t('request.sentOn')} />
      </ListGroup>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { paddingVertical: spacing.md },
  tag: { alignSelf: 'center' },
}));
