import { View } from 'react-native';

import { createStyles, useTheme } from '../../theme';

/** `fraction` is clamped to 0–1. `label` is the accessibility label. */
export function ProgressBar({ fraction, label, color = 'accent', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.round },
}));
