import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '../../../api';
import { ListGroup, ListRow } from '../../../components';
import { useListClubRequestsInfiniteQuery, useListMyJoinRequestsInfiniteQuery } from '../api';
import { REQUEST_STATE_STYLES } from './ClubRequestStatus';

/** My unanswered join requests, and my latest club request unless it was approved. */
export function PendingRequests() {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const joinRequests = getPagedItems(useListMyJoinRequestsInfiniteQuery().data);
  const [clubRequest] = getPagedItems(useListClubRequestsInfiniteQuery().data);
  const hasOpenClubRequest = Boolean(clubRequest) && clubRequest.state !== 'approved';

  if (joinRequests.length === 0 && !hasOpenClubRequest) {
    return null;
  }
  return (
    <ListGroup>
      {joinRequests.map((joinRequest) => (
        <ListRow
          key={joinRequest.id}
          {...REQUEST_STATE_STYLES.pending}
          title={joinRequest.clubName}
          subtitle={t('list.joinRequestPending')}
        />
      ))}
      {hasOpenClubRequest && (
        <ListRow
          {...REQUEST_STATE_STYLES[clubRequest.state]}
          title={clubRequest.clubName}
          subtitle={t(`request.${clubRequest.state}.title`)}
          onPress={() => navigation.navigate('RequestClubAccess')}
        />
      )}
    </ListGroup>
  );
}
