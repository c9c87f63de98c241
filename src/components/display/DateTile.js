import { View } from 'react-native';

import { createStyles } from '../../theme';
import { createMoment, formatWeekday } from '../../utils';
import { Text } from './Text';

export function DateTile({ date, timeZone, isHighlighted, style }) {
  const styles = useStyles();
  const localDate = createMoment(date, timeZone);
  return (
    <View style={[styles.tile, isHighlighted && styles.highlighted, style]}>
      <Text variant="smallStrong" style={styles.weekday}>
        {formatWeekday(localDate.day(), { isShort: true })}
      </Text>
      <Text variant="headline" style={styles.dayOfMonth}>
        {localDate.date()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  tile: {
    minWidth: 54,
    minHeight: 62,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  weekday: { textTransform: 'uppercase' },
  dayOfMonth: { fontSize: 20, lineHeight: 24 },
}));
