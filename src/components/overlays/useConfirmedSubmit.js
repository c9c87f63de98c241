import { useSubmit } from '../../hooks';
import { useConfirmation } from './OverlayProvider';

/**
 * A `useSubmit` that asks first. `buildConfirmation()` returns the options of
 * `requestConfirmation`, and `performWrite` runs only when the user confirms.
 */
export function useConfirmedSubmit(buildConfirmation, performWrite) {
  const requestConfirmation = useConfirmation();
  const { submit, isPending } = useSubmit(performWrite);

  async function confirmAndSubmit() {
    if (await requestConfirmation(buildConfirmation())) {
      await submit();
    }
  }

  return { submit: confirmAndSubmit, isPending };
}
