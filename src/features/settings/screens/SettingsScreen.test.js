import Clipboard from '@react-native-clipboard/clipboard';
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { createTestUser, renderWithProviders } from '../../../../test';
import { pressButton } from '../../../../test/userActions';
import { selectAppearance } from '../../../store/preferencesSlice';
import { selectToken } from '../../../store/sessionSlice';
import { SettingsScreen } from './SettingsScreen';

const RECOVERY_CODE = 'K7M4Q-9XW2T-B3NHD-5RZ8E';

function renderSettings(options) {
  return renderWithProviders(<SettingsScreen />, {
    responses: { createRecoveryCode: { recoveryCode: RECOVERY_CODE } },
    ...options,
  });
}

async function confirmSignOut() {
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  const dialog = within(screen.getByLabelText('Sign out of Volea?'));
  await userEvent.press(dialog.getByRole('button', { name: 'Sign out' }));
}

test('switches the texts to the selected language', async () => {
  await renderSettings();
  await userEvent.press(screen.getByRole('tab', { name: 'Español' }));
  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

test('stores the selected appearance', async () => {
  const { store } = await renderSettings();
  await userEvent.press(screen.getByRole('tab', { name: 'Dark' }));
  expect(selectAppearance(store.getState())).toBe('dark');
});

test('shows a newly issued recovery code', async () => {
  await renderSettings();
  await userEvent.press(screen.getByText('Recovery code'));
  expect(await screen.findByText(RECOVERY_CODE)).toBeVisible();
});

test('copies the recovery code to the clipboard', async () => {
  await renderSettings();
  await userEvent.press(screen.getByText('Recovery code'));
  await pressButton('Copy');
  expect(Clipboard.setString).toHaveBeenCalledWith(RECOVERY_CODE);
});

test('keeps the existing recovery code when its replacement is cancelled', async () => {
  const { server } = await renderSettings({ user: createTestUser({ hasRecoveryCode: true }) });
  await userEvent.press(screen.getByText('Recovery code'));
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(server.getRequests('createRecoveryCode')).toEqual([]);
});

test('revokes the session token on sign-out', async () => {
  const { server } = await renderSettings();
  await confirmSignOut();
  expect(server.getRequests('deleteSession')).toMatchObject([
    { headers: { Authorization: 'Bearer test-token' } },
  ]);
});

test('signs out while offline', async () => {
  const { store } = await renderSettings({ isOffline: true });
  await confirmSignOut();
  await waitFor(() => expect(selectToken(store.getState())).toBeNull());
});
