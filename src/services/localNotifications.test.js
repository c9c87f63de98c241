import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { localNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTIFICATION = {
  id: 'notification-id',
  title: 'New invitation',
  body: 'Saturday, 10:00',
  channelName: 'Volea',
  data: { link: '/m/match-id' },
};

async function listPressesForEvent(type, actionId) {
  const presses = [];
  localNotifications.onPress((press) => presses.push(press));
  const [observeEvent] = notifee.onForegroundEvent.mock.lastCall;
  await observeEvent({
    type,
    detail: { notification: NOTIFICATION, pressAction: { id: actionId } },
  });
  return presses;
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('escapes markup in the title on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await localNotifications.display({ ...NOTIFICATION, title: '<b>Ana</b>' });

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe('&lt;b&gt;Ana&lt;/b&gt;');
});

test('gives the Android channel the system sound', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await localNotifications.display(NOTIFICATION);

  expect(notifee.createChannel.mock.lastCall[0].sound).toBe('default');
});

test('gives an iOS notification the system sound', async () => {
  await localNotifications.display(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0].ios.sound).toBe('default');
});

test('registers the actions as a category on iOS and keeps the other categories', async () => {
  notifee.getNotificationCategories.mockResolvedValue([{ id: 'confirm' }]);

  await localNotifications.display({
    ...NOTIFICATION,
    actions: [{ id: 'accept', title: 'Accept' }],
  });

  expect(notifee.setNotificationCategories).toHaveBeenLastCalledWith([
    { id: 'confirm' },
    { id: 'accept', actions: [{ id: 'accept', title: 'Accept', foreground: true }] },
  ]);
});

test('schedules an inexact alarm at triggerAt', async () => {
  const triggerAt = new Date('2027-03-01T09:00:00Z');

  await localNotifications.schedule({ ...NOTIFICATION, triggerAt });

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: triggerAt.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('reports a refused permission request as denied', async () => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  await expect(localNotifications.requestPermission()).resolves.toBe('denied');
});

test('reports a press on the body with a null actionId', async () => {
  expect(await listPressesForEvent(EventType.PRESS, 'default')).toEqual([
    { id: NOTIFICATION.id, actionId: null, data: NOTIFICATION.data },
  ]);
});

test('reports a press on an action with its actionId', async () => {
  expect(await listPressesForEvent(EventType.ACTION_PRESS, 'accept')).toMatchObject([
    { actionId: 'accept' },
  ]);
});

test('ignores a dismissal', async () => {
  expect(await listPressesForEvent(EventType.DISMISSED)).toEqual([]);
});
