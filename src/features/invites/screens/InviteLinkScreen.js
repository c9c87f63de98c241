import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMatchQuery } from '../../../api';
import { QueryState, Screen, Skeleton } from '../../../components';
import { formatDateTime } from '../../../utils';
import { formatPlace, isInPast, MatchActionButton, MatchCover, useShareMatch } from '../../matches';
import { InviteCodeCard } from '../components/InviteCodeCard';
import { InviteShareButtons } from '../components/InviteShareButtons';

export function InviteLinkScreen({ route, navigation }) {
  const { t } = useTranslation('invites');
  const isFocused = useIsFocused();
  const shareMatch = useShareMatch();
  const { matchId } = route.params;
  const matchQuery = useGetMatchQuery({ id: matchId });
  const match = matchQuery.currentData;
  const hasLink = Boolean(match?.inviteUrl);
  const isLinkClosed = match?.inviteUrl === null;

  // Once the link is accepted, cancelled or expired, Match detail says which.
  useEffect(() => {
    if (isFocused && isLinkClosed) {
      navigation.popTo('MatchDetail', { matchId });
    }
  }, [isFocused, isLinkClosed, matchId, navigation]);

  return (
    <Screen
      title={t('link.title')}
      onRefresh={matchQuery.refetch}
      footer={
        hasLink && <InviteShareButtons url={match.inviteUrl} onShare={() => shareMatch(match)} />
      }
    >
      <QueryState query={matchQuery} skeleton={<Skeleton shape="detail" count={0} height={460} />}>
        {() => hasLink && <InviteLink match={match} />}
      </QueryState>
    </Screen>
  );
}

function InviteLink({ match }) {
  const { t } = useTranslation('invites');
  const expiry = formatDateTime(match.inviteExpiresAt, { isInline: true });
  return (
    <>
      <MatchCover
        surface={match.surface}
        badge={t('link.waiting')}
        scheduledAt={match.scheduledAt}
        location={formatPlace(match.place)}
        format={match.format}
      />
      <InviteCodeCard
        url={match.inviteUrl}
        code={match.inviteCode}
        caption={t(isInPast(match.scheduledAt) ? 'link.playedCaption' : 'link.caption', { expiry })}
      />
      <MatchActionButton
        match={match}
        action="cancelInvitation"
        variant="dangerText"
        size="medium"
      />
    </>
  );
}
