import { screen, userEvent } from '@testing-library/react-native';

/** Presses the buttons with the given accessible names in order, waiting for each to appear. */
export async function pressButtons(...names) {
  for (const name of names) {
    await userEvent.press(await screen.findByRole('button', { name }));
  }
}
