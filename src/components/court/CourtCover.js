import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createStyles, getCourtGradient, useTheme } from '../../theme';
import { Ball } from './Ball';
import { CourtLines } from './CourtLines';

// Each drawing is scaled and cropped to fill its container.
const LAYOUTS = {
  card: {
    width: 358,
    height: 154,
    court: { x: 290, y: 56, scale: 17, rotationDegrees: -24, lineWidth: 1.8, opacity: 0.28 },
    ball: { size: 26, top: 24, right: 28 },
  },
  header: {
    width: 390,
    height: 280,
    court: { x: 265, y: 126, scale: 19, rotationDegrees: -24, lineWidth: 2, opacity: 0.3 },
    ball: { size: 28, top: '42%', right: '18%' },
  },
  full: {
    width: 390,
    height: 844,
    court: { x: 228, y: 243, scale: 26, rotationDegrees: -62, lineWidth: 3, opacity: 0.55 },
    ball: { size: 74, top: '20%', right: '19%' },
  },
};

export function CourtCover({
  surface,
  layout = 'card',
  hasBall,
  ballStyle,
  style,
  children,
  ...viewProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const surfaceGradientId = useId();
  const fadeGradientId = useId();
  const [lightColor, darkColor] = getCourtGradient(surface);
  const { width, height, court, ball } = LAYOUTS[layout];

  return (
    <View
      style={[styles.cover, styles[layout], { backgroundColor: darkColor }, style]}
      {...viewProps}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="xMidYMid slice"
        >
          <Defs>
            <LinearGradient id={surfaceGradientId} x1="1" y1="0" x2="0.1" y2="0.8">
              <Stop offset="0" stopColor={lightColor} />
              <Stop offset="1" stopColor={darkColor} />
            </LinearGradient>
            <LinearGradient id={fadeGradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.3" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="0.68" stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${surfaceGradientId})`} />
          <CourtLines {...court} color={colors.onCover} />
          {layout === 'full' && (
            <Rect width={width} height={height} fill={`url(#${fadeGradientId})`} />
          )}
        </Svg>
      </View>
      {hasBall && (
        <Ball
          size={ball.size}
          style={[styles.ball, ballStyle ?? { top: ball.top, right: ball.right }]}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  cover: { justifyContent: 'flex-end', gap: spacing.xs, padding: spacing.lg, overflow: 'hidden' },
  card: { minHeight: 96, borderRadius: radius.card },
  full: { flex: 1 },
  ball: { position: 'absolute' },
}));
