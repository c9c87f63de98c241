import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Card, Column, Row, Tag, Text } from '../../../components';
import { useTheme } from '../../../theme';

const CHART_HEIGHT = 108;
const CHART_TOP_PADDING = 8;
const MARKER_RADIUS = 4;
const COLUMN_COUNT = 10;
// Keeps the line from rising to the top of the chart within the first few matches.
const MIN_AXIS_POINTS = 30;
// Up to this many matches, the line leaves room for a hint on its right.
const MAX_HINT_MATCH_COUNT = 3;

function sumPoints(matches) {
  return matches.reduce((total, { points }) => total + points, 0);
}

/** One marker per match, centred above its letter, at the height of the points so far. */
function calculateMarkers(trend, width) {
  const pixelsPerPoint =
    (CHART_HEIGHT - CHART_TOP_PADDING) / Math.max(sumPoints(trend), MIN_AXIS_POINTS);
  return trend.map(({ matchId, isWin }, index) => ({
    matchId,
    isWin,
    x: (width * (index + 0.5)) / COLUMN_COUNT,
    y: CHART_HEIGHT - pixelsPerPoint * sumPoints(trend.slice(0, index + 1)),
  }));
}

function TrendChart({ trend }) {
  const { t } = useTranslation('stats');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const markers = calculateMarkers(trend, width);
  // The line starts from zero points, so that a single match also draws one.
  const linePoints = [`0,${CHART_HEIGHT}`, ...markers.map(({ x, y }) => `${x},${y}`)].join(' ');

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={CHART_HEIGHT - 0.5}
          y2={CHART_HEIGHT - 0.5}
          stroke={colors.border}
        />
        <Polygon
          points={`${linePoints} ${markers.at(-1).x},${CHART_HEIGHT}`}
          fill={colors.accentContainer}
        />
        <Polyline points={linePoints} fill="none" stroke={colors.accent} strokeWidth={2.5} />
        {markers.map(({ matchId, isWin, x, y }) => (
          <Circle
            key={matchId}
            cx={x}
            cy={y}
            r={MARKER_RADIUS}
            fill={isWin ? colors.accent : colors.surface}
            stroke={colors.accent}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {trend.length <= MAX_HINT_MATCH_COUNT && (
        <View style={styles.hint}>
          <Text variant="caption" color="textMuted" align="center">
            {t('trend.hint')}
          </Text>
        </View>
      )}
    </View>
  );
}

function OutcomeLetter({ match }) {
  const { t } = useTranslation('results');
  const outcomeColor = match?.isWin ? 'success' : 'error';
  return (
    <Text
      variant="captionStrong"
      color={match ? outcomeColor : 'textMuted'}
      align="center"
      isFlexible
    >
      {match ? t(match.isWin ? 'winLetter' : 'lossLetter') : '–'}
    </Text>
  );
}

export function TrendCard({ trend }) {
  const { t } = useTranslation('stats');
  const outcomes = trend.map(({ isWin }) => t(isWin ? 'trend.win' : 'trend.loss')).join(', ');

  return (
    <Card>
      <Row>
        <Text role="heading" variant="title" isFlexible>
          {t('trend.title', { count: trend.length })}
        </Text>
        <Tag label={`+${t('common:points', { count: sumPoints(trend) })}`} tone="accent" />
      </Row>
      <Column gap="sm" accessible role="img" aria-label={t('trend.label', { outcomes })}>
        <TrendChart trend={trend} />
        <Row gap="none">
          {Array.from({ length: COLUMN_COUNT }, (_, index) => (
            <OutcomeLetter key={index} match={trend[index]} />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  hint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '28%',
    right: '10%',
    justifyContent: 'center',
  },
});
