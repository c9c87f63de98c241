import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '../../theme';

/** A decorative glyph, hidden from screen readers. `color` is a key of `theme.colors`. */
export function Icon({ name, size = 20, color = 'text', ...iconProps }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} {...iconProps} />
  );
}
