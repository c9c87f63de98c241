import { DateTimeInput } from './DateTimeInput';
import { FormField } from './FormField';
import { useField } from './useField';

export function DateTimeField({ control, name, label, hint, style, ...inputProps }) {
  const { field, error } = useField({ control, name });
  return (
    <FormField label={label} hint={hint} error={error} style={style}>
      <DateTimeInput
        label={label}
        value={field.value}
        onChange={field.onChange}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </FormField>
  );
}
