import { createStyles } from '../../theme';

/** The frame that text inputs and picker buttons share. */
export const useInputStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.card,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  round: { borderRadius: sizes.input / 2 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
