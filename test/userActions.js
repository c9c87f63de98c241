import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Presses a button, and then the button with the same name in its confirmation sheet. */
export async function pressAndConfirm(name) {
  await pressButton(name);
  await screen.findByRole('button', { name: 'Cancel' });
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}
