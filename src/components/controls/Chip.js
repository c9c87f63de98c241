import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

export function Chip({
  label,
  icon,
  dotColor,
  hasMenu,
  isIconOnly,
  isSelected,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={label}
      isSelected={isSelected}
      style={[styles.touchTarget, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        {!isIconOnly && (
          <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, fonts, radius, sizes }) => ({
  touchTarget: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  dot: { width: 10, height: 10, borderRadius: 3 },
  label: { flexShrink: 1, fontFamily: fonts.medium },
}));
