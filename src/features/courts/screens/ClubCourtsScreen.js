import { useTranslation } from 'react-i18next';

import { useListCourtsQuery } from '../../../api';
import { IconButton, ListGroup, QueryState, Screen } from '../../../components';
import { CourtRow } from '../../bookings';
import { ClosuresSection } from '../components/ClosuresSection';
import { NoCourtsState } from '../components/NoCourtsState';

export function ClubCourtsScreen({ route, navigation }) {
  const { t } = useTranslation('courts');
  const { clubId } = route.params;
  const courtsQuery = useListCourtsQuery({ id: clubId });

  return (
    <Screen
      title={t('list.title')}
      headerRight={
        <IconButton
          variant="primary"
          icon="plus"
          label={t('list.add')}
          onPress={() => navigation.navigate('EditCourt', { clubId })}
        />
      }
      onRefresh={courtsQuery.refetch}
    >
      <QueryState
        query={courtsQuery}
        isEmpty={({ items }) => items.length === 0}
        empty={<NoCourtsState clubId={clubId} />}
      >
        {({ items: courts }) => (
          <>
            <ListGroup>
              {courts.map((court) => (
                <CourtRow
                  key={court.id}
                  court={court}
                  onPress={() => navigation.navigate('EditCourt', { clubId, courtId: court.id })}
                />
              ))}
            </ListGroup>
            <ClosuresSection clubId={clubId} courts={courts} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
