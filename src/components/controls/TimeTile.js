import { createStyles } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  available: { overline: 'text', time: 'text', caption: 'success' },
  unavailable: { overline: 'textMuted', time: 'textMuted', caption: 'textMuted' },
  owned: { overline: 'onPrimary', time: 'onPrimary', caption: 'onPrimary' },
  selected: { overline: 'accent', time: 'accent', caption: 'accent' },
};

/** A selectable time. With `overline` (a date) the time is large; `caption` names its status. */
export function TimeTile({
  time,
  overline,
  caption,
  status = 'available',
  isSelected,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const appearance = isSelected ? 'selected' : status;
  const textColors = TEXT_COLORS[appearance];
  return (
    <Touchable
      role="radio"
      aria-label={[overline, time, caption].filter(Boolean).join(', ')}
      isSelected={isSelected}
      isDisabled={status === 'unavailable'}
      style={[styles.tile, styles[appearance], style]}
      {...touchableProps}
    >
      {overline && (
        <Text variant="small" color={textColors.overline} align="center">
          {overline}
        </Text>
      )}
      <Text variant={overline ? 'headline' : 'rowTitle'} color={textColors.time}>
        {time}
      </Text>
      {caption && (
        <Text variant="small" color={textColors.caption} numberOfLines={1}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 9,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  available: { backgroundColor: colors.surface },
  unavailable: { borderStyle: 'dashed' },
  owned: { borderColor: colors.primary, backgroundColor: colors.primary },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
