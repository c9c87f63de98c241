import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Badge, formatLabelWithBadge } from '../display/Badge';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

/** @param {{ options: { value: string, label: string, badgeCount?: number }[] }} props */
export function Segments({ options, value, onChange, label, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={formatLabelWithBadge(option.label, option.badgeCount)}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="control"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </Text>
              <Badge count={option.badgeCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
  // Widths start from the labels, so a long label takes room from its shorter siblings.
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: TRACK_PADDING,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input - TRACK_PADDING,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
