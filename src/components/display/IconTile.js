import { View } from 'react-native';

import { createStyles, tones, useTheme } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'accent', size = 44 }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.input },
}));
