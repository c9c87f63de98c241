import { useTranslation } from 'react-i18next';
import { Column } from '../../../components';
import { useMatchSides } from '../useMatchSides';
import { useTimeLeft } from '../useTimeLeft';
import { DisputeCard } from './DisputeCard';
import { EnterResultButton } from './EnterResultButton';
import { NotPlayedButton } from './NotPlayedButton';
import { PendingResultCard } from './PendingResultCard';
import { StatusCard } from './StatusCard';
import { ValidationButtons } from './ValidationButtons';

const NOTICE_ICONS = {
  disputed: 'scale-balance',
  timeout: 'timer-check-outline',
  operator: 'gavel',
  unplayed: 'calendar-remove-outline',
};

function Notice({ kind }) {
  const { t } = useTranslation('results');
  return (
    <StatusCard
      icon={NOTICE_ICONS[kind]}
      tone="neutral"
      title={t(`notice.${kind}.title`)}
      message={t(`notice.${kind}.message`)}
    />
  );
}

function PlayedMatchActions({ match }) {
  const { t } = useTranslation('results');
  return (
    <Column gap="xs">
      <EnterResultButton match={match} label={t('enter.title')} />
      <NotPlayedButton match={match} />
    </Column>
  );
}

function NotPlayedCard({ match }) {
  const { t } = useTranslation('results');
  const { viewerId, opponentName: name } = useMatchSides(match);
  const timeLeft = useTimeLeft(match.autoCancelsAt);

  return (
    <StatusCard
      icon="calendar-question"
      tone="warning"
      title={t(match.notPlayedBy === viewerId ? 'notPlayed.byMe' : 'notPlayed.byOpponent', {
        name,
      })}
      message={t('notPlayed.cancelsIn', { timeLeft })}
    >
      <PlayedMatchActions match={match} />
    </StatusCard>
  );
}

/** The status and actions of a match's result. Renders nothing when the scoreboard says it all. */
export function MatchResultSection({ match }) {
  const { t } = useTranslation('results');
  const { isViewerPlaying } = useMatchSides(match);
  const { state, allowedActions } = match;

  if (state === 'played' && match.notPlayedBy) {
    return <NotPlayedCard match={match} />;
  }
  if (state === 'played' && allowedActions.includes('submitResult')) {
    return (
      <StatusCard icon="scoreboard-outline" title={t('played.title')} message={t('played.message')}>
        <PlayedMatchActions match={match} />
      </StatusCard>
    );
  }
  if (state === 'pending_validation') {
    return (
      <PendingResultCard match={match}>
        {allowedActions.includes('validate') && <ValidationButtons match={match} />}
        {allowedActions.includes('editResult') && (
          <EnterResultButton match={match} label={t('pending.edit')} variant="secondary" />
        )}
      </PendingResultCard>
    );
  }
  if (state === 'disputed') {
    return isViewerPlaying ? <DisputeCard match={match} /> : <Notice kind="disputed" />;
  }
  if (match.validationSource === 'timeout' || match.validationSource === 'operator') {
    return <Notice kind={match.validationSource} />;
  }
  if (state === 'cancelled' && (match.notPlayedBy || match.resultVersion > 0)) {
    return <Notice kind="unplayed" />;
  }
  return null;
}
