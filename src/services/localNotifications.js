import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'default';
const BODY_ACTION_ID = 'default';
// notifee's notifications are silent unless they name a sound.
const SYSTEM_SOUND = 'default';

// Android never reports NOT_DETERMINED: it reports DENIED until the permission is granted.
const PERMISSION_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function prepareAndroidNotification({ id, title, body, channelName, data, actions = [] }) {
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: SYSTEM_SOUND,
  });
  // Android renders `title` and `body` as HTML, and both contain text that users typed.
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      pressAction: { id: BODY_ACTION_ID },
      actions: actions.map((action) => ({
        title: action.title,
        pressAction: { id: action.id, launchActivity: 'default' },
      })),
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) } }),
    },
  };
}

async function prepareIosNotification({ id, title, body, data, actions = [] }) {
  if (actions.length === 0) {
    return { id, title, body, data, ios: { sound: SYSTEM_SOUND } };
  }
  const categoryId = actions.map((action) => action.id).join('+');
  // setNotificationCategories replaces every category, so the other ones are passed again.
  const categories = await notifee.getNotificationCategories();
  await notifee.setNotificationCategories([
    ...categories.filter((category) => category.id !== categoryId),
    { id: categoryId, actions: actions.map((action) => ({ ...action, foreground: true })) },
  ]);
  return { id, title, body, data, ios: { categoryId, sound: SYSTEM_SOUND } };
}

function prepareNotification(notification) {
  return Platform.OS === 'android'
    ? prepareAndroidNotification(notification)
    : prepareIosNotification(notification);
}

function buildPress({ notification, pressAction }) {
  return {
    id: notification.id,
    actionId: pressAction.id === BODY_ACTION_ID ? null : pressAction.id,
    data: notification.data,
  };
}

function createPressObserver(listener) {
  return async ({ type, detail }) => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await listener(buildPress(detail));
    }
  };
}

export const localNotifications = {
  async getPermission() {
    const settings = await notifee.getNotificationSettings();
    return PERMISSION_BY_STATUS[settings.authorizationStatus];
  },

  async requestPermission() {
    const settings = await notifee.requestPermission();
    return PERMISSION_BY_STATUS[settings.authorizationStatus];
  },

  openSettings: () => Linking.openSettings(),

  async display(notification) {
    await notifee.displayNotification(await prepareNotification(notification));
  },

  /** `triggerAt` is a future instant. The alarm is inexact: Android denies exact ones by default. */
  async schedule({ triggerAt, ...notification }) {
    await notifee.createTriggerNotification(await prepareNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: new Date(triggerAt).getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },

  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  onPress: (listener) => notifee.onForegroundEvent(createPressObserver(listener)),
  onBackgroundPress: (listener) => notifee.onBackgroundEvent(createPressObserver(listener)),

  /** The press that launched the app. `onPress` or `onBackgroundPress` may report it too. */
  async getInitialPress() {
    const initialNotification = await notifee.getInitialNotification();
    return initialNotification ? buildPress(initialNotification) : null;
  },
};
