import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createStyles, MAX_FONT_SCALE, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { useInputStyles } from './useInputStyles';

/** `style` applies to the frame and `inputStyle` to the `TextInput` inside it. */
export function Input({
  icon,
  trailing,
  isRound,
  isInvalid,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[
        inputStyles.frame,
        isRound && inputStyles.round,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
        style,
      ]}
    >
      {icon && (
        <Icon
          name={icon}
          size={18}
          color="textMuted"
          style={inputProps.multiline && styles.multilineIcon}
        />
      )}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && !isRound && styles.multiline, inputStyle]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 180,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  multilineIcon: { alignSelf: 'flex-start', marginTop: 15 },
}));
