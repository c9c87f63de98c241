import { useTranslation } from 'react-i18next';
import { useMatchSides } from '../useMatchSides';
import { useTimeLeft } from '../useTimeLeft';
import { StatusCard } from './StatusCard';

export function PendingResultCard({ match, children }) {
  const { t } = useTranslation('results');
  const { viewerId, opponentName, isViewerPlaying } = useMatchSides(match);
  const timeLeft = useTimeLeft(match.autoValidatesAt);
  const playerTitleKey = match.submittedBy === viewerId ? 'pending.byMe' : 'pending.byOpponent';

  return (
    <StatusCard
      icon="timer-sand"
      title={t(isViewerPlaying ? playerTitleKey : 'pending.forOthers', { name: opponentName })}
      message={t('pending.countsIn', { timeLeft })}
    >
      {children}
    </StatusCard>
  );
}
