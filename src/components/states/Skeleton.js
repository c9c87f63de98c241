import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../services';
import { createStyles, useTheme } from '../../theme';

// The skeleton library reads the `style` object of each child element and does not render custom
// components, so the shapes are functions that return plain Views with flat styles.

function renderCards({ styles, count = 3, height = 140 }) {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={{ ...styles.card, height }} />
  ));
}

function renderRows({ styles, count = 6 }) {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={styles.row}>
      <View style={styles.avatar} />
      <View style={styles.lines}>
        <View style={styles.title} />
        <View style={styles.subtitle} />
      </View>
    </View>
  ));
}

function renderTiles({ styles, count = 9, height = 56 }) {
  return (
    <View style={styles.grid}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={{ ...styles.tile, height }} />
      ))}
    </View>
  );
}

function renderDetail({ styles, count = 3, height = 150 }) {
  return (
    <View style={styles.column}>
      <View style={{ ...styles.card, height }} />
      <View style={styles.heading} />
      {renderRows({ styles, count })}
    </View>
  );
}

const SHAPE_RENDERERS = {
  cards: renderCards,
  rows: renderRows,
  tiles: renderTiles,
  detail: renderDetail,
};

export function Skeleton({ shape = 'rows', count, height }) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const services = useServices();
  const isMotionReduced = useReducedMotion();
  const renderShape = SHAPE_RENDERERS[shape];

  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy>
      <services.Skeleton
        baseColor={colors.surfaceVariant}
        highlightColor={colors.border}
        isAnimated={!isMotionReduced}
      >
        <View style={styles.column}>{renderShape({ styles, count, height })}</View>
      </services.Skeleton>
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  column: { gap: spacing.md },
  card: { borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  avatar: { width: 44, height: 44, borderRadius: 22 },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '62%', height: 14, borderRadius: 7 },
  subtitle: { width: '38%', height: 12, borderRadius: 6 },
  heading: { width: '45%', height: 18, borderRadius: 9, marginTop: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: '30%', flexGrow: 1, borderRadius: radius.input },
}));
