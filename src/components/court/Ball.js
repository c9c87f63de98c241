import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

export function Ball({ size = 26, style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={50} fill={colors.primary} />
        <G transform="rotate(-25)" fill="none" stroke={colors.ballSeam} strokeWidth={5.5}>
          <Path d="M-34 -36A44 44 0 0 1 -34 36" />
          <Path d="M34 -36A44 44 0 0 0 34 36" />
        </G>
      </Svg>
    </View>
  );
}
