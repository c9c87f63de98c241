import { useTranslation } from 'react-i18next';

import { useGetClubDashboardQuery, useReplaceJoinCodeMutation } from '../../../api';
import {
  ConfirmedButton,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  showSuccessToast,
  Skeleton,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { ClubCover } from '../../clubs';
import { InviteCodeCard, InviteShareButtons } from '../../invites';
import { useClubSharing } from '../useClubSharing';

export function ClubQrScreen({ route, navigation }) {
  const { clubId } = route.params;
  const { t } = useTranslation('members', { keyPrefix: 'qr' });
  const dashboardQuery = useGetClubDashboardQuery({ id: clubId });
  const [replaceJoinCode] = useReplaceJoinCodeMutation();
  const { submit: shareLink } = useSubmit(useClubSharing(clubId).shareClubLink);
  const joinUrl = dashboardQuery.currentData?.joinUrl;

  async function replaceCode() {
    await replaceJoinCode({ id: clubId }).unwrap();
    showSuccessToast(t('replaced'));
  }

  return (
    <Screen
      title={t('title')}
      onRefresh={dashboardQuery.refetch}
      footer={joinUrl && <InviteShareButtons url={joinUrl} onShare={shareLink} />}
    >
      <QueryState
        query={dashboardQuery}
        skeleton={<Skeleton shape="cards" count={2} height={220} />}
      >
        {({ name, joinCode, joinRequestCount }) => (
          <>
            <ClubCover clubId={clubId} badge={t('badge')} name={name} />
            <InviteCodeCard url={joinUrl} code={joinCode} caption={t('caption')} />
            {joinRequestCount > 0 && (
              <ListGroup>
                <ListRow
                  icon="account-clock"
                  title={t('requests', { count: joinRequestCount })}
                  onPress={() => navigation.navigate('Members', { clubId, segment: 'requests' })}
                />
              </ListGroup>
            )}
            <ConfirmedButton
              label={t('replace')}
              variant="dangerText"
              confirmation={{ title: t('replaceTitle'), message: t('replaceMessage') }}
              onConfirm={replaceCode}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
