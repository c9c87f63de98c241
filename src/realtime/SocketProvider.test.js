import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestUser, renderWithProviders } from '../../test';
import { createTestUnreadCounts } from '../../test/fixtures/notifications';
import { useGetUnreadCountsQuery } from '../api';
import { Text } from '../components';
import { endSession } from '../store/sessionSlice';

function UnreadCount() {
  return <Text>Unread: {useGetUnreadCountsQuery().data?.total}</Text>;
}

/** Renders a count of 0, after which the server's count becomes 1. */
async function renderStaleCount(options) {
  const environment = await renderWithProviders(<UnreadCount />, {
    responses: { getUnreadCounts: createTestUnreadCounts() },
    ...options,
  });
  await screen.findByText('Unread: 0');
  environment.server.setResponse('getUnreadCounts', createTestUnreadCounts({ Matches: 1 }));
  return environment;
}

test('authenticates the socket with the session token', async () => {
  const { services } = await renderStaleCount();
  expect(services.createSocket).toHaveBeenCalledWith(
    services.apiUrl,
    expect.objectContaining({ auth: { token: 'test-token' } }),
  );
});

test('opens no socket for an account with no profile', async () => {
  const { services } = await renderStaleCount({ user: createTestUser({ hasProfile: false }) });
  expect(services.createSocket).not.toHaveBeenCalled();
});

test("refetches the queries that an event's tags invalidate", async () => {
  const { socket } = await renderStaleCount();
  await socket.receive('notifications:update');
  expect(await screen.findByText('Unread: 1')).toBeVisible();
});

test('refetches after a reconnection', async () => {
  const { socket } = await renderStaleCount();
  await socket.receive('disconnect');
  await socket.receive('connect');
  expect(await screen.findByText('Unread: 1')).toBeVisible();
});

test('does not refetch on the first connection', async () => {
  const { socket, server } = await renderStaleCount();
  await socket.receive('connect');
  expect(server.getRequests('getUnreadCounts')).toHaveLength(1);
});

test('connects again after the server refuses the socket', async () => {
  const { socket } = await renderStaleCount();
  jest.useFakeTimers();
  socket.active = false;
  await socket.receive('connect_error');
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  jest.useRealTimers();
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('closes the socket on sign-out', async () => {
  const { socket, store } = await renderStaleCount();
  await act(async () => store.dispatch(endSession()));
  await waitFor(() => expect(socket.disconnect).toHaveBeenCalledTimes(1));
});
