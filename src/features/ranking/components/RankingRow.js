import { useTranslation } from 'react-i18next';
import { Avatar, Column, Icon, Text, Touchable } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { createStyles } from '../../../theme';
import { formatNumber, getPlayerName, joinDetails } from '../../../utils';
import { formatEntryLabel } from '../formatEntryLabel';
import { useOpenPlayer } from '../useOpenPlayer';

function EntryButton({ entry, details, isHighlighted, icon, style, ...touchableProps }) {
  const styles = useStyles();
  const color = isHighlighted ? 'accent' : 'text';

  return (
    <Touchable
      aria-label={formatEntryLabel(entry, details)}
      style={[styles.row, isHighlighted && styles.highlightedRow, style]}
      {...touchableProps}
    >
      <Text variant="bodyStrong" color={color} align="center" style={styles.rank}>
        {formatNumber(entry.rank)}
      </Text>
      <Avatar player={entry} size={38} />
      <Column gap="none" isFlexible>
        <Text variant="rowTitle" color={color} numberOfLines={1}>
          {getPlayerName(entry)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {details}
        </Text>
      </Column>
      <Text variant="rowTitle" color={color}>
        {formatNumber(entry.points)}
      </Text>
      {icon && <Icon name={icon} size={18} color={color} />}
    </Touchable>
  );
}

export function RankingRow({ entry }) {
  const { t } = useTranslation('ranking');
  const styles = useStyles();
  const openPlayer = useOpenPlayer();
  const isCurrentPlayer = useCurrentUser().id === entry.id;

  return (
    <EntryButton
      entry={entry}
      details={joinDetails(
        t(isCurrentPlayer ? 'you' : `common:level.${entry.level}`),
        t('common:wins', { count: entry.winCount }),
      )}
      isHighlighted={isCurrentPlayer}
      onPress={() => openPlayer(entry.id)}
      style={styles.listRow}
    />
  );
}

function formatGap(t, { nextRank, pointsToNextRank, points }) {
  if (nextRank === null) {
    return t(points > 0 ? 'gap.leader' : 'gap.noPoints');
  }
  return pointsToNextRank === 0
    ? t('gap.fewerWins', { nextRank })
    : t('gap.behind', { count: pointsToNextRank, nextRank });
}

export function PinnedRankingRow({ entry, onPress }) {
  const { t } = useTranslation('ranking');
  const styles = useStyles();

  return (
    <EntryButton
      entry={entry}
      details={joinDetails(t('you'), formatGap(t, entry))}
      icon="crosshairs-gps"
      isHighlighted
      accessibilityHint={t('jumpHint')}
      onPress={onPress}
      style={styles.pinnedRow}
    />
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: spacing.card,
  },
  highlightedRow: { backgroundColor: colors.accentContainer },
  listRow: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.input,
  },
  pinnedRow: {
    marginHorizontal: spacing.screen,
    marginVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  rank: { minWidth: 22 },
}));
