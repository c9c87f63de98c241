import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../services';
import { createStyles, spacing, useTheme } from '../../theme';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';

const MIN_CARD_HEIGHT_WITH_BUTTON = 128;

const SHAPES = {
  cards: CardsShape,
  covers: CoversShape,
  rows: RowsShape,
  tiles: TilesShape,
  detail: DetailShape,
  profile: ProfileShape,
};

export function Skeleton({ shape = 'rows', count, height }) {
  const { t } = useTranslation('common');
  const Shape = SHAPES[shape];
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} aria-busy>
      <Shape count={count} height={height} />
    </Column>
  );
}

/**
 * The skeleton library reads the `style` of each child element and renders no custom component,
 * so `children` must be plain Views with one style object each.
 */
function Shimmer({ children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const services = useServices();
  const isMotionReduced = useReducedMotion();
  return (
    <services.Skeleton
      baseColor={colors.surfaceVariant}
      highlightColor={colors.border}
      isAnimated={!isMotionReduced}
    >
      <View style={styles.column}>{children}</View>
    </services.Skeleton>
  );
}

function renderRows(styles, count) {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={styles.row}>
      <View style={styles.avatar} />
      <View style={styles.lines}>
        <View style={styles.longLine} />
        <View style={styles.shortLine} />
      </View>
    </View>
  ));
}

function renderTiles(styles, count, height) {
  return (
    <View style={styles.grid}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={{ ...styles.tile, height }} />
      ))}
    </View>
  );
}

function RowsShape({ count = 6 }) {
  const styles = useStyles();
  return <Shimmer>{renderRows(styles, count)}</Shimmer>;
}

function TilesShape({ count = 9, height = 56 }) {
  const styles = useStyles();
  return <Shimmer>{renderTiles(styles, count, height)}</Shimmer>;
}

function CardsShape({ count = 3, height = 140 }) {
  const styles = useStyles();
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Shimmer>
        <View style={{ ...styles.cardContent, minHeight: height - 2 * spacing.card }}>
          {renderRows(styles, 1)}
          {height >= MIN_CARD_HEIGHT_WITH_BUTTON && <View style={styles.button} />}
        </View>
      </Shimmer>
    </Card>
  ));
}

function CoversShape({ count = 3, height = 80 }) {
  const styles = useStyles();
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Shimmer>
        <View style={{ ...styles.cover, height }} />
        <View style={styles.longLine} />
        <View style={styles.shortLine} />
      </Shimmer>
    </Card>
  ));
}

function DetailShape({ count = 3, height = 150 }) {
  const styles = useStyles();
  return (
    <Shimmer>
      <View style={{ ...styles.block, height }} />
      <View style={styles.heading} />
      {renderRows(styles, count)}
    </Shimmer>
  );
}

function ProfileShape() {
  const styles = useStyles();
  return (
    <Shimmer>
      <View style={styles.name} />
      <View style={styles.longLine} />
      <View style={styles.shortLine} />
      <View style={styles.block} />
      <View style={styles.block} />
      <View style={styles.heading} />
      {renderTiles(styles, 3, 120)}
    </Shimmer>
  );
}

const useStyles = createStyles(({ radius }) => ({
  column: { gap: spacing.md },
  cardContent: { justifyContent: 'space-between' },
  cover: { borderRadius: radius.tile },
  block: { height: 80, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  avatar: { width: 44, height: 44, borderRadius: radius.round },
  lines: { flex: 1, gap: spacing.sm },
  longLine: { width: '70%', height: 14, borderRadius: radius.round },
  shortLine: { width: '42%', height: 12, borderRadius: radius.round },
  name: { width: '55%', height: 28, borderRadius: radius.round },
  heading: { width: '45%', height: 18, marginTop: spacing.sm, borderRadius: radius.round },
  button: { height: 40, borderRadius: radius.round },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: '30%', flexGrow: 1, borderRadius: radius.input },
}));
