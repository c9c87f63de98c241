import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMatchQuery } from '../../../api';
import { Card, EmptyState, IconButton, QueryState, Screen, Skeleton } from '../../../components';
import { useOpenTab, useScreenRefresh } from '../../../hooks';
import { CommentComposer, CommentList } from '../../comments';
import { AddOpponentCard } from '../../friends';
import { MatchResultSection } from '../../results';
import { AddableCourts } from '../components/AddableCourts';
import { AnswerButtons } from '../components/AnswerButtons';
import { ClashWarning } from '../components/ClashWarning';
import { MatchActionButton } from '../components/MatchActionButton';
import { MatchOptions } from '../components/MatchOptions';
import { MatchOverview } from '../components/MatchOverview';
import { ProposalPanel } from '../components/ProposalPanel';
import { RematchButton } from '../components/RematchButton';
import { wasPlayed } from '../matchDisplay';
import { useShareMatch } from '../useShareMatch';

function isShareable(match) {
  return match.inviteUrl !== null || match.state === 'accepted' || wasPlayed(match);
}

export function MatchDetailScreen({ route }) {
  const { t } = useTranslation('matches');
  const openTab = useOpenTab();
  const shareMatch = useShareMatch();
  const matchQuery = useGetMatchQuery({ id: route.params.matchId });
  const refreshScreen = useScreenRefresh(matchQuery, ['Comments', 'Players']);
  const scrollRef = useRef(null);
  const match = matchQuery.currentData;

  if (matchQuery.error?.status === 404) {
    return (
      <Screen title={t('detail.title')}>
        <EmptyState
          title={t('detail.unavailableTitle')}
          message={t('detail.unavailableMessage')}
          action={{ label: t('detail.openMatches'), onPress: () => openTab('Matches') }}
        />
      </Screen>
    );
  }

  const shareButton = match && isShareable(match) && (
    <IconButton
      icon="share-variant"
      label={t('common:actions.share')}
      onPress={() => shareMatch(match)}
    />
  );
  // The new comment is laid out by the next frame.
  const scrollToNewComment = () => requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  const composer = match?.allowedActions.includes('comment') && (
    <CommentComposer matchId={match.id} onRevealComment={scrollToNewComment} />
  );
  return (
    <Screen
      title={t('detail.title')}
      headerRight={shareButton}
      footer={composer}
      scrollRef={scrollRef}
      onRefresh={refreshScreen}
    >
      <QueryState query={matchQuery} skeleton={<Skeleton shape="detail" height={230} />}>
        {() => <MatchDetail match={match} />}
      </QueryState>
    </Screen>
  );
}

function MatchDetail({ match }) {
  const isAllowed = (action) => match.allowedActions.includes(action);
  return (
    <>
      <MatchOverview match={match} />
      <MatchResultSection match={match} />
      {match.proposal && (
        <Card>
          <ProposalPanel match={match} />
        </Card>
      )}
      {match.clash && !isAllowed('acceptProposal') && <ClashWarning clash={match.clash} />}
      {isAllowed('accept') && <AnswerButtons match={match} />}
      <AddableCourts match={match} />
      <AddOpponentCard match={match} />
      <MatchOptions match={match} />
      {isAllowed('cancel') && (
        <MatchActionButton
          match={match}
          action={match.state === 'invited' ? 'cancelInvitation' : 'cancelMatch'}
          variant="dangerText"
          size="medium"
        />
      )}
      <RematchButton match={match} />
      <CommentList match={match} />
    </>
  );
}
