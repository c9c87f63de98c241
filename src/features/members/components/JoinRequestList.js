import { useNavigation } from '@react-navigation/native';

import { getPagedItems } from '../../../api';
import { PagedList, Row } from '../../../components';
import { useListJoinRequestsInfiniteQuery } from '../api';
import { DecideAllButton } from './DecideAllButton';
import { JoinRequestCard } from './JoinRequestCard';
import { SegmentEmptyState } from './SegmentEmptyState';

export function JoinRequestList({ clubId, name, dashboard }) {
  const navigation = useNavigation();
  const requestsQuery = useListJoinRequestsInfiniteQuery({ clubId, name });
  const joinRequests = getPagedItems(requestsQuery.currentData);
  const bulkProps = {
    clubId,
    requestCount: dashboard?.joinRequestCount ?? joinRequests.length,
    createdUntil: joinRequests[0]?.createdAt,
  };

  function renderJoinRequest({ item }) {
    // The key resets the card's choice of invitation when FlashList recycles it.
    return <JoinRequestCard key={item.id} clubId={clubId} joinRequest={item} />;
  }

  return (
    <PagedList
      query={requestsQuery}
      renderItem={renderJoinRequest}
      header={
        joinRequests.length > 1 &&
        !name && (
          <Row justify="space-between">
            <DecideAllButton decision="reject" {...bulkProps} />
            <DecideAllButton decision="approve" {...bulkProps} />
          </Row>
        )
      }
      empty={
        <SegmentEmptyState
          segment="requests"
          name={name}
          onAction={() => navigation.navigate('ClubQr', { clubId })}
        />
      }
    />
  );
}
