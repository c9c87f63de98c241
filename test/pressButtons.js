import { pressButton } from './userActions';

export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}
