import { countCodePoints } from '../../utils';
import { Text } from '../display/Text';
import { FormField } from './FormField';
import { Input } from './Input';
import { useField } from './useField';

// A single-line field shows its counter from this fraction of `maxLength`.
const COUNTER_THRESHOLD = 0.75;

/** `maxLength` drives the counter only: pasted text is never truncated, and the schema refuses it. */
export function TextField({
  control,
  name,
  label,
  hint,
  maxLength,
  isLabelHidden,
  style,
  ...inputProps
}) {
  const { field, error } = useField({ control, name, messageValues: { maxLength } });
  const text = field.value ?? '';
  const length = countCodePoints(text);
  const hasCounter =
    Boolean(maxLength) &&
    ((inputProps.multiline && !isLabelHidden) || length >= maxLength * COUNTER_THRESHOLD);

  return (
    <FormField
      label={isLabelHidden ? null : label}
      hint={hint}
      error={error}
      style={style}
      counter={
        hasCounter && (
          <Text variant="small" color={length > maxLength ? 'error' : 'textMuted'}>
            {length}/{maxLength}
          </Text>
        )
      }
    >
      <Input
        ref={field.ref}
        aria-label={label}
        placeholder={isLabelHidden ? label : undefined}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </FormField>
  );
}
