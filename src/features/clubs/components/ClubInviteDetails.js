import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow } from '../../../components';
import { formatShortDate } from '../../../utils';
import { ClubCover } from './ClubCover';

export function ClubInviteDetails({ invite, isAnswered }) {
  const { t } = useTranslation('clubs', { keyPrefix: 'invite' });
  const { kind, clubId, clubName, city, listedName, expiresAt, membership } = invite;

  return (
    <>
      <ClubCover
        clubId={clubId}
        badge={t(`${kind}.badge`)}
        name={clubName}
        caption={city}
        variant="display"
      />
      {isAnswered && (
        <Banner
          tone="success"
          title={t(`${membership}.title`)}
          message={t(`${membership}.message`)}
        />
      )}
      <ListGroup>
        {listedName !== null && (
          <ListRow
            icon="email-check-outline"
            title={t('listedName', { listedName })}
            subtitle={t('validUntil', { date: formatShortDate(expiresAt, { isInline: true }) })}
          />
        )}
        {kind === 'club' && (
          <ListRow
            icon="shield-check-outline"
            title={t('approvalTitle')}
            subtitle={t('approvalHint')}
          />
        )}
        <ListRow icon="calendar-plus" title={t('bookingTitle')} subtitle={t('bookingHint')} />
      </ListGroup>
    </>
  );
}
