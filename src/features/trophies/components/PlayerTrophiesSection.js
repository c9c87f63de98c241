import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListPlayerTrophiesQuery } from '../../../api';
import { QueryState, SectionHeader, Skeleton } from '../../../components';
import { TrophyRow } from './TrophyRow';

const FEATURED_COUNT = 3;

/** Selects the latest earned trophies, followed by at least one locked one, nearest first. */
function selectFeaturedTrophies(trophies) {
  const earned = trophies
    .filter(({ earnedAt }) => earnedAt !== null)
    .sort((left, right) => Date.parse(left.earnedAt) - Date.parse(right.earnedAt));
  const locked = trophies
    .filter(({ earnedAt }) => earnedAt === null)
    .sort((left, right) => right.progress / right.threshold - left.progress / left.threshold);
  const earnedCount = locked.length > 0 ? FEATURED_COUNT - 1 : FEATURED_COUNT;
  return [...earned.slice(-earnedCount), ...locked].slice(0, FEATURED_COUNT);
}

export function PlayerTrophiesSection({ playerId }) {
  const { t } = useTranslation('trophies');
  const navigation = useNavigation();
  const trophiesQuery = useListPlayerTrophiesQuery({ id: playerId });

  return (
    <>
      <SectionHeader
        title={t('trophies')}
        actionLabel={t('common:actions.seeAll')}
        onAction={() => navigation.navigate('Trophies', { playerId })}
      />
      <QueryState
        query={trophiesQuery}
        skeleton={<Skeleton shape="tiles" count={FEATURED_COUNT} height={136} />}
        isSection
      >
        {({ items }) => <TrophyRow trophies={selectFeaturedTrophies(items)} />}
      </QueryState>
    </>
  );
}
