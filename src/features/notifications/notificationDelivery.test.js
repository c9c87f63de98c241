import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createFakeServices,
  createPage,
  createProblemResponse,
  createTestEnvironment,
  renderWithProviders,
} from '../../../test';
import { ACCEPT_ACTION, createTestNotification } from '../../../test/fixtures/notifications';
import { Button } from '../../components';
import { selectPendingLink } from '../../store/pendingLinkSlice';
import { endSession } from '../../store/sessionSlice';
import { HOUR_MS } from '../../utils/durations';
import { NotificationEffects } from './components/NotificationEffects';
import { registerNotificationHandlers } from './registerNotificationHandlers';
import { useRequestNotificationPermission } from './useRequestNotificationPermission';

const invitation = createTestNotification({ actions: [ACCEPT_ACTION] });
const bodyPress = {
  id: invitation.id,
  actionId: null,
  data: { link: invitation.link, actions: JSON.stringify(invitation.actions) },
};
const acceptPress = { ...bodyPress, actionId: 'accept' };

/** Registers the handlers, and adds functions that call them as the system would. */
function attachHandlers(environment) {
  registerNotificationHandlers(environment);
  const { backgroundFetch, localNotifications } = environment.services;
  return {
    ...environment,
    localNotifications,
    runBackgroundFetch: backgroundFetch.registerHeadlessTask.mock.lastCall[0],
    pressNotification: localNotifications.onBackgroundPress.mock.lastCall[0],
    listDisplayedIds: () => localNotifications.display.mock.calls.map(([{ id }]) => id),
  };
}

async function startWithUi(options) {
  return attachHandlers(await renderWithProviders(<NotificationEffects />, options));
}

async function startHeadless({ inbox = [invitation], ...options } = {}) {
  return attachHandlers(
    await createTestEnvironment({
      responses: { listNotifications: createPage(inbox) },
      ...options,
    }),
  );
}

describe('push', () => {
  test('displays a notification with its actions', async () => {
    const { socket, localNotifications } = await startWithUi();
    await socket.receive('notification', invitation);
    expect(localNotifications.display).toHaveBeenCalledWith(
      expect.objectContaining({
        title: invitation.title,
        body: invitation.body,
        data: bodyPress.data,
        actions: [{ id: 'accept', title: 'Accept' }],
      }),
    );
  });

  test('displays a repeated id once', async () => {
    const { socket, listDisplayedIds } = await startWithUi();
    await socket.receive('notification', invitation);
    await socket.receive('notification', invitation);
    expect(listDisplayedIds()).toEqual([invitation.id]);
  });

  test('displays nothing when the permission is denied', async () => {
    const { socket, localNotifications, listDisplayedIds } = await startWithUi();
    localNotifications.getPermission.mockResolvedValue('denied');
    await socket.receive('notification', invitation);
    expect(listDisplayedIds()).toEqual([]);
  });

  test("saves the gateway's token on the server", async () => {
    const pushGateway = { register: async () => 'device-token', onMessage: () => () => {} };
    const { server } = await startWithUi({ services: { pushGateway } });
    await waitFor(() =>
      expect(server.getRequests('updatePushToken')).toMatchObject([
        { body: { pushToken: 'device-token' } },
      ]),
    );
  });
});

describe('background fetch', () => {
  test('displays the notifications that should alert, oldest first', async () => {
    const inbox = [
      createTestNotification({ id: 'newest' }),
      createTestNotification({ id: 'muted', shouldAlert: false }),
      createTestNotification({ id: 'oldest' }),
    ];
    const { runBackgroundFetch, listDisplayedIds } = await startHeadless({ inbox });
    await runBackgroundFetch();
    expect(listDisplayedIds()).toEqual(['oldest', 'newest']);
  });

  test('skips a notification that an earlier process displayed', async () => {
    await (await startHeadless()).runBackgroundFetch();
    const { runBackgroundFetch, listDisplayedIds } = await startHeadless();
    await runBackgroundFetch();
    expect(listDisplayedIds()).toEqual([]);
  });

  test('skips an unread notification that is over 72 hours old', async () => {
    const createdAt = new Date(Date.now() - 73 * HOUR_MS).toISOString();
    const inbox = [createTestNotification({ createdAt })];
    const { runBackgroundFetch, listDisplayedIds } = await startHeadless({ inbox });
    await runBackgroundFetch();
    expect(listDisplayedIds()).toEqual([]);
  });

  test('sends no request while signed out', async () => {
    const { runBackgroundFetch, server } = await startHeadless({ user: null });
    await runBackgroundFetch();
    expect(server.getRequests('listNotifications')).toEqual([]);
  });
});

describe('press', () => {
  test("opens the notification's link", async () => {
    const { pressNotification, store } = await startHeadless();
    await pressNotification(bodyPress);
    expect(selectPendingLink(store.getState())).toBe('/m/match-1');
  });

  test('marks the notification as read', async () => {
    const { pressNotification, server } = await startHeadless();
    await pressNotification(bodyPress);
    expect(server.getRequests('markNotificationsRead')[0].body).toEqual({ ids: [invitation.id] });
  });

  test('posts the Accept action once when the press is reported twice', async () => {
    const { pressNotification, server } = await startHeadless();
    await Promise.all([pressNotification(acceptPress), pressNotification(acceptPress)]);
    expect(server.getRequests('acceptMatch')).toMatchObject([{ params: { id: 'match-1' } }]);
  });

  test('shows why an action failed', async () => {
    const { pressNotification } = await startWithUi({
      responses: { acceptMatch: createProblemResponse(404, 'NOT_FOUND') },
    });
    await act(() => pressNotification(acceptPress));
    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  });

  test('opens the link of the press that launched the app', async () => {
    const { localNotifications } = createFakeServices();
    localNotifications.getInitialPress.mockResolvedValue(bodyPress);
    const { store } = await startWithUi({ services: { localNotifications } });
    await waitFor(() => expect(selectPendingLink(store.getState())).toBe('/m/match-1'));
  });
});

describe('permission', () => {
  function InviteButton() {
    return <Button label="Invite" onPress={useRequestNotificationPermission()} />;
  }

  test('is not requested at launch', async () => {
    const { localNotifications } = await startWithUi();
    expect(localNotifications.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested only the first time', async () => {
    const { services } = await renderWithProviders(<InviteButton />);
    await userEvent.press(screen.getByRole('button', { name: 'Invite' }));
    await userEvent.press(screen.getByRole('button', { name: 'Invite' }));
    expect(services.localNotifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

test("cancels the account's notifications on sign-out", async () => {
  const { store, localNotifications } = await startHeadless();
  store.dispatch(endSession());
  expect(localNotifications.cancelAll).toHaveBeenCalledTimes(1);
});
