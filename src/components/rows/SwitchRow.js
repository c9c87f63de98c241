import { useServices } from '../../services';
import { useTheme } from '../../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ title, value, onChange, isDisabled, ...rowProps }) {
  const { colors, spacing } = useTheme();
  const { Switch } = useServices();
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
          trackColor={{ false: colors.textMuted, true: colors.switchTrack }}
          ios_backgroundColor={colors.textMuted}
          thumbColor={value ? colors.primary : colors.onCover}
        />
      }
      {...rowProps}
    />
  );
}
