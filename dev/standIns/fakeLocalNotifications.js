const pressListeners = new Set();

/** Replaces the system's notification centre. Tests and the console read it from `window`. */
const notificationCenter = {
  permission: 'undetermined',
  permissionAfterRequest: 'granted',
  displayed: [],
  scheduled: [],
  pressNotification(id, actionId = null) {
    const { data } = this.displayed.find((notification) => notification.id === id);
    pressListeners.forEach((listener) => listener({ id, actionId, data }));
  },
};
window.notificationCenter = notificationCenter;

function removeScheduled(id) {
  notificationCenter.scheduled = notificationCenter.scheduled.filter(
    (notification) => notification.id !== id,
  );
}

export const fakeLocalNotifications = {
  getPermission: async () => notificationCenter.permission,
  async requestPermission() {
    notificationCenter.permission = notificationCenter.permissionAfterRequest;
    return notificationCenter.permission;
  },
  async openSettings() {
    notificationCenter.permission = 'granted';
  },
  async display(notification) {
    notificationCenter.displayed.push(notification);
  },
  async schedule(notification) {
    removeScheduled(notification.id);
    notificationCenter.scheduled.push(notification);
  },
  listScheduledIds: async () => notificationCenter.scheduled.map(({ id }) => id),
  cancel: async (id) => removeScheduled(id),
  async cancelAll() {
    notificationCenter.displayed = [];
    notificationCenter.scheduled = [];
  },
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
  onBackgroundPress() {},
  getInitialPress: async () => null,
};
