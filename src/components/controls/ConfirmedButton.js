import { useSubmit } from '../../hooks';
import { useConfirmation } from '../overlays/OverlayProvider';
import { Button } from './Button';

/**
 * A `Button` that asks first, and is then pending while the async write `onConfirm` runs.
 * `confirmation` is `{ title, message, isDestructive = true }`.
 */
export function ConfirmedButton({ label, confirmation, onConfirm, ...buttonProps }) {
  const requestConfirmation = useConfirmation();
  const { submit, isPending } = useSubmit(onConfirm);

  async function handlePress() {
    if (await requestConfirmation({ confirmLabel: label, isDestructive: true, ...confirmation })) {
      submit();
    }
  }

  return <Button label={label} isPending={isPending} onPress={handlePress} {...buttonProps} />;
}
