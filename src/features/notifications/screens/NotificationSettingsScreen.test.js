import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createFakeServices, createTestUser, renderWithProviders } from '../../../../test';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

function renderSettings(options) {
  return renderWithProviders(<NotificationSettingsScreen />, {
    user: createTestUser({ mutedNotificationCategories: ['comment'] }),
    ...options,
  });
}

function renderWithoutPermission() {
  const { localNotifications } = createFakeServices();
  localNotifications.getPermission.mockResolvedValue('denied');
  return renderSettings({ services: { localNotifications } });
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

function setSwitch(name, isOn) {
  return act(async () => {
    fireEvent(getSwitch(name), 'valueChange', isOn);
  });
}

test('adds a category that is switched off to the muted ones', async () => {
  const { server } = await renderSettings();
  await setSwitch('Invitations', false);
  expect(server.getRequests('updateSettings')[0].body).toEqual({
    mutedNotificationCategories: ['comment', 'invitation'],
  });
});

test('removes a category that is switched on from the muted ones', async () => {
  const { server } = await renderSettings();
  await setSwitch('Comments', true);
  expect(server.getRequests('updateSettings')[0].body).toEqual({ mutedNotificationCategories: [] });
});

test('moves the switch before the server responds', async () => {
  await renderSettings({ responses: { updateSettings: () => new Promise(() => {}) } });
  await setSwitch('Invitations', false);
  expect(getSwitch('Invitations')).not.toBeChecked();
});

test('moves the switch back when the save fails', async () => {
  await renderSettings({ isOffline: true });
  await setSwitch('Invitations', false);
  await screen.findByText("You're offline");
  expect(getSwitch('Invitations')).toBeChecked();
});

test('requests the permission from the banner', async () => {
  const { services } = await renderWithoutPermission();
  await userEvent.press(await screen.findByText('Turn on'));
  expect(services.localNotifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('opens the system settings once the permission was refused', async () => {
  const { services } = await renderWithoutPermission();
  await userEvent.press(await screen.findByText('Turn on'));
  await userEvent.press(await screen.findByText('Open settings'));
  expect(services.localNotifications.openSettings).toHaveBeenCalledTimes(1);
});
