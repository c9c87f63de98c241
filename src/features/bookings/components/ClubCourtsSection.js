import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListCourtsQuery } from '../../../api';
import { EmptyState, ListGroup, QueryState, SectionHeader, Skeleton } from '../../../components';
import { CourtRow } from './CourtRow';

function listActiveCourts(courtPage) {
  return courtPage.items.filter((court) => court.active);
}

export function ClubCourtsSection({ clubId }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const courtsQuery = useListCourtsQuery({ id: clubId });

  return (
    <>
      <SectionHeader title={t('courts.title')} />
      <QueryState
        isSection
        query={courtsQuery}
        skeleton={<Skeleton shape="rows" count={3} />}
        isEmpty={(courtPage) => listActiveCourts(courtPage).length === 0}
        empty={
          <EmptyState isCompact title={t('courts.emptyTitle')} message={t('courts.emptyMessage')} />
        }
      >
        {(courtPage) => (
          <ListGroup>
            {listActiveCourts(courtPage).map((court) => (
              <CourtRow
                key={court.id}
                court={court}
                onPress={() => navigation.navigate('CourtDay', { clubId, courtId: court.id })}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </>
  );
}
