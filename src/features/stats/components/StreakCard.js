import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';

export function StreakCard({ currentStreak: { isWin, matchCount }, longestWinStreak }) {
  const { t } = useTranslation('stats');
  return (
    <ListGroup>
      <ListRow
        icon={isWin ? 'fire' : 'trending-down'}
        tone={isWin ? 'accent' : 'neutral'}
        title={t(isWin ? 'streak.wins' : 'streak.losses', { count: matchCount })}
        subtitle={longestWinStreak > 0 && t('streak.longest', { count: longestWinStreak })}
      />
    </ListGroup>
  );
}
