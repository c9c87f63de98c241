import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '../../../api';
import { Button, Column, QueryState, Screen, Skeleton } from '../../../components';
import { useListClubRequestsInfiniteQuery } from '../api';
import { ClubRequestForm } from '../components/ClubRequestForm';
import { ClubRequestStatus } from '../components/ClubRequestStatus';

export function RequestClubAccessScreen({ navigation }) {
  const { t } = useTranslation('clubs');
  const requestsQuery = useListClubRequestsInfiniteQuery();
  const [latestRequest] = getPagedItems(requestsQuery.data);
  // The form stays until a request newer than this decided one exists.
  const [supersededRequestId, setSupersededRequestId] = useState(null);

  if (requestsQuery.data && (!latestRequest || latestRequest.id === supersededRequestId)) {
    const rejectedRequest = latestRequest?.state === 'rejected' ? latestRequest : undefined;
    return <ClubRequestForm rejectedRequest={rejectedRequest} onSent={requestsQuery.refetch} />;
  }

  function openForm() {
    setSupersededRequestId(latestRequest.id);
  }

  const footersByState = {
    approved: (
      <Column gap="xs">
        <Button
          label={t('openAdmin')}
          icon="shield-account-outline"
          onPress={() => navigation.replace('ClubAdmin', { clubId: latestRequest.clubId })}
        />
        <Button label={t('request.another')} variant="text" size="medium" onPress={openForm} />
      </Column>
    ),
    rejected: <Button label={t('request.askAgain')} icon="refresh" onPress={openForm} />,
  };

  return (
    <Screen
      title={t('request.title')}
      onRefresh={requestsQuery.refetch}
      footer={footersByState[latestRequest?.state]}
    >
      <QueryState query={requestsQuery} skeleton={<Skeleton shape="detail" />}>
        {() => <ClubRequestStatus clubRequest={latestRequest} />}
      </QueryState>
    </Screen>
  );
}
