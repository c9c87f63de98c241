import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useInputStyles } from './useInputStyles';

export function PickerValue({ icon, text, placeholder }) {
  return (
    <>
      {icon && <Icon name={icon} size={18} color="textMuted" />}
      <Text color={text ? 'text' : 'textMuted'} numberOfLines={1} isFlexible>
        {text ?? placeholder}
      </Text>
      {!icon && <Icon name="chevron-down" color="textMuted" />}
    </>
  );
}

/** A button that looks like a form field and opens a picker. */
export function PickerButton({ label, icon, text, placeholder, isInvalid, onPress, style }) {
  const inputStyles = useInputStyles();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text ?? placeholder}
      onPress={onPress}
      style={[inputStyles.frame, isInvalid && inputStyles.invalid, style]}
    >
      <PickerValue icon={icon} text={text} placeholder={placeholder} />
    </Touchable>
  );
}
