import { useTranslation } from 'react-i18next';

import { useGetClubQuery } from '../../../api';
import {
  Button,
  CoverScreen,
  ListGroup,
  ListRow,
  QueryState,
  Skeleton,
  Text,
} from '../../../components';
import { useScreenRefresh } from '../../../hooks';
import { formatDate } from '../../../utils';
import { ClubCourtsSection } from '../../bookings';
import { ClubEventsSection } from '../../events';
import { ClubHeading } from '../components/ClubHeading';
import { LeaveClubButton } from '../components/LeaveClubButton';
import { getCoverSurface } from '../coverSurface';

export function ClubDetailScreen({ route, navigation }) {
  const { clubId } = route.params;
  const { t } = useTranslation('clubs');
  const clubQuery = useGetClubQuery({ id: clubId });
  const refreshScreen = useScreenRefresh(clubQuery, ['Courts', 'Events']);
  const club = clubQuery.currentData;
  const roleLabel = t(club?.isAdmin ? 'role.admin' : 'role.member');

  return (
    <CoverScreen
      title={club?.name}
      surface={getCoverSurface(clubId)}
      hasBall
      coverContent={club && <ClubHeading badge={roleLabel} name={club.name} />}
      onRefresh={refreshScreen}
      footer={
        club && (
          <Button
            label={t('bookCourt')}
            icon="calendar-plus"
            onPress={() => navigation.navigate('CourtDay', { clubId })}
          />
        )
      }
    >
      <QueryState query={clubQuery} skeleton={<Skeleton shape="rows" />}>
        {() => (
          <>
            <ListGroup>
              <ListRow
                icon="map-marker"
                title={club.address || club.city}
                subtitle={club.address && club.city}
              />
              <ListRow
                icon="card-account-details-outline"
                title={club.memberNumber ? t('detail.memberNumber', club) : roleLabel}
                subtitle={t('detail.memberSince', {
                  date: formatDate(club.memberSince, { isInline: true }),
                })}
              />
              {club.isAdmin && (
                <ListRow
                  icon="shield-account-outline"
                  title={t('openAdmin')}
                  subtitle={t('detail.adminHint')}
                  onPress={() => navigation.navigate('ClubAdmin', { clubId })}
                />
              )}
            </ListGroup>
            <ClubCourtsSection clubId={clubId} />
            <ClubEventsSection clubId={clubId} />
            {club.isAdmin ? (
              <Text variant="caption" color="textMuted" align="center">
                {t('errors.MEMBER_IS_ADMIN')}
              </Text>
            ) : (
              <LeaveClubButton club={club} />
            )}
          </>
        )}
      </QueryState>
    </CoverScreen>
  );
}
