import { useTranslation } from 'react-i18next';

import { getPagedItems } from '../../../api';
import {
  EmptyState,
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  SectionHeader,
  useRefreshControl,
} from '../../../components';
import { useScreenRefresh } from '../../../hooks';
import { MyBookingsSection } from '../../bookings';
import { useListClubsInfiniteQuery } from '../api';
import { ClubCard } from '../components/ClubCard';
import { PendingRequests } from '../components/PendingRequests';

function renderClub({ item }) {
  return <ClubCard club={item} />;
}

export function ClubsScreen({ navigation }) {
  const { t } = useTranslation('clubs');
  const clubsQuery = useListClubsInfiniteQuery();
  const refreshControl = useRefreshControl(useScreenRefresh(clubsQuery, ['Clubs', 'Bookings']));
  const hasClubs = getPagedItems(clubsQuery.data).length > 0;

  function openCodeEntry() {
    navigation.navigate('EnterCode');
  }

  function openClubRequest() {
    navigation.navigate('RequestClubAccess');
  }

  return (
    <Screen variant="tab" title={t('list.title')} isScrollable={false}>
      <PagedList
        query={clubsQuery}
        refreshControl={refreshControl}
        renderItem={renderClub}
        header={
          <>
            <PendingRequests />
            {hasClubs && <MyBookingsSection />}
            {hasClubs && <SectionHeader title={t('list.myClubs')} />}
          </>
        }
        footer={
          hasClubs && (
            <ListGroup>
              <ListRow
                icon="ticket-confirmation-outline"
                title={t('list.enterCode')}
                subtitle={t('list.enterCodeHint')}
                onPress={openCodeEntry}
              />
              <ListRow
                icon="home-plus-outline"
                title={t('request.title')}
                subtitle={t('list.requestHint')}
                onPress={openClubRequest}
              />
            </ListGroup>
          )
        }
        empty={
          <EmptyState
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.enterCode'), onPress: openCodeEntry }}
            secondaryActions={[{ label: t('request.title'), onPress: openClubRequest }]}
          />
        }
      />
    </Screen>
  );
}
