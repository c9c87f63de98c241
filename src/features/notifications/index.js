export { NotificationBell } from './components/NotificationBell';
export { markNotificationDisplayed } from './notificationsSlice';
export { registerNotificationHandlers } from './registerNotificationHandlers';
export { useRequestNotificationPermission } from './useRequestNotificationPermission';
export { useTabBadges } from './useTabBadges';
