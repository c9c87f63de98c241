import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Row, Text } from '../../../components';
import { createStyles } from '../../../theme';
import { formatRecord } from '../formatRecord';

const MIN_WIDE_LAYOUT_WIDTH = 360;

/** A win–loss record as a bar and as text. On a narrow screen the bar goes below the text. */
export function RecordBar({ record }) {
  const { t } = useTranslation('stats');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDE_LAYOUT_WIDTH;
  const { winCount, lossCount } = record;

  return (
    <Row
      accessible
      aria-label={t('recordLabel', { winCount, lossCount })}
      style={isNarrow && styles.narrowContainer}
    >
      <View style={[styles.bar, isNarrow && styles.narrowBar]}>
        {winCount > 0 && <View style={[styles.segment, styles.wins, { flex: winCount }]} />}
        {lossCount > 0 && <View style={[styles.segment, styles.losses, { flex: lossCount }]} />}
        {winCount + lossCount === 0 && <View style={[styles.segment, styles.noMatches]} />}
      </View>
      <Text variant="rowTitle" align="right" style={styles.record}>
        {formatRecord(record)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  narrowContainer: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: spacing.xs },
  bar: { flexDirection: 'row', gap: 2, width: 76, height: 8 },
  narrowBar: { width: 52, height: 6 },
  segment: { minWidth: 6, borderRadius: radius.round },
  wins: { backgroundColor: colors.success },
  losses: { backgroundColor: colors.error },
  noMatches: { flex: 1, backgroundColor: colors.border },
  record: { minWidth: 42 },
}));
