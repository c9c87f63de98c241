import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Ball } from './Ball';
import { CourtLines } from './CourtLines';

const ROTATION_DEGREES = -12;

/** The whole court, for empty states. For errors, `isBallOut` greys it and moves the ball out. */
export function CourtIllustration({ isBallOut }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={236} height={156} viewBox="-118 -78 236 156">
        <Rect
          x={-106}
          y={-56}
          width={212}
          height={112}
          rx={16}
          transform={`rotate(${ROTATION_DEGREES})`}
          fill={isBallOut ? colors.surfaceVariant : colors.accentContainer}
        />
        <CourtLines
          x={0}
          y={0}
          scale={7.9}
          rotationDegrees={ROTATION_DEGREES}
          lineWidth={1.3}
          color={isBallOut ? colors.textMuted : colors.accent}
          opacity={0.55}
        />
      </Svg>
      <Ball size={30} style={isBallOut ? styles.ballOut : styles.ballIn} />
    </View>
  );
}

const styles = StyleSheet.create({
  ballIn: { position: 'absolute', top: 30, right: 50 },
  ballOut: { position: 'absolute', bottom: 0, right: 14 },
});
