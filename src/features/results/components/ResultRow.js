import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row, Text, Touchable } from '../../../components';
import { createStyles } from '../../../theme';
import {
  createMoment,
  formatDate,
  formatShortDate,
  getPlayerName,
  joinDetails,
} from '../../../utils';
import { formatScore } from '../score';
import { ScoreLine } from './ScoreLine';

export function ResultColumnHeadings() {
  const { t } = useTranslation('results');
  const styles = useStyles();
  return (
    <Row aria-hidden style={styles.headings}>
      <Text variant="label" color="textMuted" style={styles.date}>
        {t('grid.date')}
      </Text>
      <Text variant="label" color="textMuted" numberOfLines={1} isFlexible>
        {t('grid.opponentAndScore')}
      </Text>
      <Text variant="label" color="textMuted">
        {t('grid.points')}
      </Text>
    </Row>
  );
}

export function ResultRow({ result }) {
  const { t } = useTranslation('results');
  const styles = useStyles();
  const navigation = useNavigation();
  const { matchId, scheduledAt, opponent, sets, isWin, points } = result;
  const name = getPlayerName(opponent);

  return (
    <Touchable
      aria-label={joinDetails(
        formatDate(scheduledAt),
        t(isWin ? 'grid.winLabel' : 'grid.lossLabel', { name, score: formatScore(sets) }),
        t('common:points', { count: points }),
      )}
      onPress={() => navigation.navigate('MatchDetail', { matchId })}
      style={styles.row}
    >
      <Column gap="none" style={styles.date}>
        <Text variant="captionStrong">{formatShortDate(scheduledAt)}</Text>
        <Text variant="small" color="textMuted">
          {createMoment(scheduledAt).year()}
        </Text>
      </Column>
      <Column gap="none" isFlexible>
        <Text variant="rowTitle" numberOfLines={1}>
          {name}
        </Text>
        <ScoreLine sets={sets} variant="body" />
      </Column>
      <View style={[styles.outcome, isWin ? styles.win : styles.loss]}>
        <Text variant="label" color={isWin ? 'success' : 'error'}>
          {t(isWin ? 'winLetter' : 'lossLetter')}
        </Text>
      </View>
      <Text variant="rowTitle" align="right" style={styles.points}>{`+${points}`}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  headings: { paddingHorizontal: spacing.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  date: { minWidth: 52 },
  outcome: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  win: { backgroundColor: colors.successContainer },
  loss: { backgroundColor: colors.errorContainer },
  points: { minWidth: 32 },
}));
