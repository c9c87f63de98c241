import { Switch } from 'react-native';

import { useTheme } from '../../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ title, value, onChange, isDisabled, ...rowProps }) {
  const { colors, spacing } = useTheme();
  return (
    <ListRow
      title={title}
      action={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={spacing.md}
          trackColor={{ false: colors.textMuted, true: colors.success }}
          thumbColor={colors.onCover}
        />
      }
      {...rowProps}
    />
  );
}
