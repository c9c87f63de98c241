import { ActivityIndicator } from 'react-native';

import { createStyles, useTheme } from '../../theme';
import { Badge, formatLabelWithBadge } from '../display/Badge';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { surface: 'text', primary: 'onPrimary', plain: 'textMuted' };

/** `label` is the accessibility label, and is required. */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  color = ICON_COLORS[variant],
  badgeCount,
  isPending = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={formatLabelWithBadge(label, badgeCount)}
      aria-busy={isPending}
      isDisabled={isDisabled || isPending}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
