import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Card, Column, Row, Tag, Text, Touchable } from '../../../components';
import { createStyles } from '../../../theme';
import {
  formatDateTime,
  formatNumber,
  formatPlayerLocation,
  formatWeekdayTime,
  joinDetails,
} from '../../../utils';
import { WEEK_MS } from '../../../utils/durations';
import { formatAvailabilityBlock, sortBlocks } from '../../profile';

const MAX_DISPLAYED_BLOCK_COUNT = 3;

// A weekday alone reads as its next occurrence.
function formatSharedTime(instant) {
  const isWithinWeek = Date.parse(instant) - Date.now() < WEEK_MS;
  return isWithinWeek ? formatWeekdayTime(instant) : formatDateTime(instant);
}

/** @param {{ player: import('../../../api/apiTypes').PlayerListItem }} props */
export const PlayerCard = memo(function PlayerCard({ player }) {
  const styles = useStyles();
  const { t } = useTranslation('players');
  const navigation = useNavigation();
  const { id, displayName, points, sharedBlocks, nextSharedTime } = player;
  const hiddenBlockCount = sharedBlocks.length - MAX_DISPLAYED_BLOCK_COUNT;
  const suggestedTime = nextSharedTime && formatSharedTime(nextSharedTime);

  return (
    <Card role="listitem" style={styles.stack}>
      <Touchable
        onPress={() => navigation.navigate('PlayerProfile', { playerId: id })}
        style={styles.stack}
      >
        <Row gap="md">
          <Avatar player={player} size={48} />
          <Column gap="none" isFlexible>
            <Text variant="rowTitle" numberOfLines={2}>
              {displayName}
            </Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(t(`common:level.${player.level}`), formatPlayerLocation(player))}
            </Text>
          </Column>
          <Column gap="none" align="flex-end">
            <Text variant="title">{formatNumber(points)}</Text>
            <Text variant="caption" color="textMuted">
              {t('pointsUnit', { count: points })}
            </Text>
          </Column>
        </Row>
        {sharedBlocks.length > 0 && (
          <Row isWrapping style={styles.blocks}>
            {sortBlocks(sharedBlocks)
              .slice(0, MAX_DISPLAYED_BLOCK_COUNT)
              .map(formatAvailabilityBlock)
              .map((label) => (
                <Tag key={label} icon="clock-outline" tone="accent" label={label} />
              ))}
            {hiddenBlockCount > 0 && <Tag label={t('moreBlocks', { count: hiddenBlockCount })} />}
          </Row>
        )}
      </Touchable>
      <Button
        label={joinDetails(t('challenge'), suggestedTime)}
        aria-label={joinDetails(t('challenge'), suggestedTime, displayName)}
        icon="tennis"
        variant="secondary"
        size="medium"
        onPress={() =>
          navigation.navigate('ScheduleMatch', { opponentId: id, scheduledAt: nextSharedTime })
        }
      />
    </Card>
  );
});

const useStyles = createStyles(() => ({
  stack: { gap: 10 },
  blocks: { gap: 6 },
}));
