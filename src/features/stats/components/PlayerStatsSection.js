import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetPlayerStatsQuery } from '../../../api';
import {
  Avatar,
  Card,
  Column,
  QueryState,
  Row,
  Skeleton,
  StatStrip,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { formatNumber, getFirstName } from '../../../utils';

function HeadToHeadCard({ player, headToHead }) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { viewerWinCount, playerWinCount } = headToHead;
  const hasPlayed = viewerWinCount + playerWinCount > 0;
  const pressProps = hasPlayed && {
    'aria-label': t('headToHead.label', { ...headToHead, name: getFirstName(player) }),
    onPress: () => navigation.navigate('ResultsGrid', { opponentId: player.id }),
  };

  return (
    <Card {...pressProps}>
      <Row>
        <Avatar player={user} />
        <Column gap="xs" align="center" isFlexible>
          <Text variant="label" color="textMuted">
            {t('headToHead.title')}
          </Text>
          {hasPlayed ? (
            <Text variant="display">{`${viewerWinCount} – ${playerWinCount}`}</Text>
          ) : (
            <Text variant="bodyStrong" align="center">
              {t('headToHead.none')}
            </Text>
          )}
        </Column>
        <Avatar player={player} />
      </Row>
    </Card>
  );
}

function PlayerStatStrip({ stats: { player, rank, points, matchCount, winPercent } }) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();

  return (
    <StatStrip
      items={[
        { value: `#${formatNumber(rank.position)}`, label: t(`rankScope.${rank.scope}`) },
        { value: formatNumber(points), label: t('pointsLabel') },
        { value: formatNumber(matchCount), label: t('played') },
        { value: matchCount > 0 ? t('percent', { percent: winPercent }) : '–', label: t('won') },
      ]}
      accessibilityHint={t('openHint')}
      onPress={() => navigation.navigate('Stats', { playerId: player.id })}
    />
  );
}

/** The stats strip of a profile and, for another player, the head-to-head record. */
export function PlayerStatsSection({ playerId }) {
  const statsQuery = useGetPlayerStatsQuery({ id: playerId });

  return (
    <QueryState
      query={statsQuery}
      skeleton={<Skeleton shape="cards" count={1} height={76} />}
      isSection
    >
      {(stats) => (
        <>
          <PlayerStatStrip stats={stats} />
          {stats.headToHead && (
            <HeadToHeadCard player={stats.player} headToHead={stats.headToHead} />
          )}
        </>
      )}
    </QueryState>
  );
}
