import { FormField } from './FormField';
import { PickerInput } from './PickerInput';
import { useField } from './useField';

export function PickerField({ control, name, label, hint, style, ...pickerProps }) {
  const { field, error } = useField({ control, name });
  return (
    <FormField label={label} hint={hint} error={error} style={style}>
      <PickerInput
        label={label}
        value={field.value}
        onChange={field.onChange}
        isInvalid={Boolean(error)}
        {...pickerProps}
      />
    </FormField>
  );
}
