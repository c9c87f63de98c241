import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card, Column, Row, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { formatNumber } from '../../../utils';
import { formatRecord } from '../formatRecord';

const RING_SIZE = 108;
const RING_STROKE_WIDTH = 11;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  strokeWidth: RING_STROKE_WIDTH,
  fill: 'none',
};

function WinPercentRing({ percent }) {
  const { t } = useTranslation('stats');
  const { colors } = useTheme();

  return (
    <View accessible aria-label={t('winPercentLabel', { percent })} style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={colors.surfaceVariant} />
        {percent > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={`${(RING_LENGTH * percent) / 100} ${RING_LENGTH}`}
            transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
          />
        )}
      </Svg>
      <Text variant="headline">{t('percent', { percent })}</Text>
      <Text variant="small" color="textMuted">
        {t('wonInline')}
      </Text>
    </View>
  );
}

function Total({ label, value }) {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

export function SummaryCard({ stats }) {
  const { t } = useTranslation('stats');

  return (
    <Card>
      <Row gap="md" justify="center" isWrapping>
        <WinPercentRing percent={stats.winPercent} />
        <Row gap="md" style={styles.totals}>
          <Column gap="sm" style={styles.totals}>
            <Total label={t('played')} value={formatNumber(stats.matchCount)} />
            <Total label={t('sets')} value={formatRecord(stats.sets)} />
          </Column>
          <Column gap="sm" style={styles.totals}>
            <Total label={t('won')} value={formatNumber(stats.winCount)} />
            <Total label={t('lost')} value={formatNumber(stats.lossCount)} />
          </Column>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  totals: { flexGrow: 1 },
});
