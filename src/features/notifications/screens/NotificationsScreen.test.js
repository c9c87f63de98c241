import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createPage, renderWithProviders } from '../../../../test';
import { ACCEPT_ACTION, createTestNotification } from '../../../../test/fixtures/notifications';
import { pressButton } from '../../../../test/userActions';
import { selectPendingLink } from '../../../store/pendingLinkSlice';
import { NotificationsScreen } from './NotificationsScreen';

function renderInbox(notifications) {
  return renderWithProviders(<NotificationsScreen />, {
    responses: { listNotifications: createPage(notifications) },
  });
}

test("opens a notification's subject", async () => {
  const { store } = await renderInbox([createTestNotification()]);
  await userEvent.press(await screen.findByText('Marcos Vidal invited you to play'));
  expect(selectPendingLink(store.getState())).toBe('/m/match-1');
});

test('accepts an invitation from its row', async () => {
  const { server } = await renderInbox([createTestNotification({ actions: [ACCEPT_ACTION] })]);
  await pressButton('Accept');
  expect(server.getRequests('acceptMatch')).toMatchObject([{ params: { id: 'match-1' } }]);
});

test('marks the inbox as read when it has an unread notification', async () => {
  const { server } = await renderInbox([createTestNotification()]);
  await waitFor(() => expect(server.getRequests('markNotificationsRead')).toHaveLength(1));
});

test('sends no write when every notification is read', async () => {
  const { server } = await renderInbox([createTestNotification({ isRead: true })]);
  await screen.findByText('Marcos Vidal invited you to play');
  expect(server.getRequests('markNotificationsRead')).toEqual([]);
});

test('keeps a notification highlighted after the server marks it as read', async () => {
  const { server, socket } = await renderInbox([createTestNotification()]);
  await screen.findByRole('button', { name: /^Unread/ });
  server.setResponse(
    'listNotifications',
    createPage([createTestNotification({ isRead: true, body: 'Refetched' })]),
  );
  await socket.receive('notifications:update');
  expect(await screen.findByRole('button', { name: /^Unread.*Refetched/ })).toBeVisible();
});

test('leads from the empty inbox to Schedule match', async () => {
  const { getCurrentRoute } = await renderInbox([]);
  await pressButton('Organize a match');
  expect(getCurrentRoute().name).toBe('ScheduleMatch');
});
