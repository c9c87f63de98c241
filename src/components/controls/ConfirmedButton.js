import { useConfirmedSubmit } from '../overlays/useConfirmedSubmit';
import { Button } from './Button';

/**
 * A `Button` that asks first, and is then pending while the async write `onConfirm` runs.
 * `confirmation` is `{ title, message, isDestructive = true }`.
 */
export function ConfirmedButton({ label, confirmation, onConfirm, ...buttonProps }) {
  const buildConfirmation = () => ({ confirmLabel: label, isDestructive: true, ...confirmation });
  const { submit, isPending } = useConfirmedSubmit(buildConfirmation, onConfirm);

  return <Button label={label} isPending={isPending} onPress={submit} {...buttonProps} />;
}
