import { pressButton } from './matchActions';

/** Presses a button, and then the button with the same name in its confirmation sheet. */
export async function pressAndConfirm(page, name) {
  await pressButton(page, name);
  await pressButton(page.getByRole('dialog'), name);
}
