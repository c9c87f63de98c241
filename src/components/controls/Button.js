import { ActivityIndicator } from 'react-native';

import { createStyles, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceVariant' },
  inverse: { foreground: 'onInverseSurface', background: 'inverseSurface' },
  danger: { foreground: 'surface', background: 'error' },
  text: { foreground: 'accent', background: 'transparent' },
  dangerText: { foreground: 'error', background: 'transparent' },
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isPending = false,
  isDisabled = false,
  isFlexible,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      isDisabled={isDisabled || isPending}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isPending && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant="button"
        color={foreground}
        align="center"
        numberOfLines={2}
        style={[styles.label, size === 'medium' && styles.mediumLabel]}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  large: { minHeight: sizes.button, paddingHorizontal: 18 },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card },
  flexible: { flex: 1, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  mediumLabel: { fontSize: 14, lineHeight: 18 },
}));
