import { NotificationEffects } from './components/NotificationEffects';
import en from './locales/en.json';
import es from './locales/es.json';
import { notificationsSlice } from './notificationsSlice';
import { displayMissedNotifications } from './notificationThunks';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationsFeature = {
  screens: [
    { name: 'Notifications', component: NotificationsScreen, path: '/notifications' },
    {
      name: 'NotificationSettings',
      component: NotificationSettingsScreen,
      path: '/settings/notifications',
    },
  ],
  locales: { en, es },
  reducers: { notifications: notificationsSlice.reducer },
  socketEventTags: { notification: ['Notifications'], 'notifications:update': ['Notifications'] },
  backgroundTasks: [displayMissedNotifications],
  SignedInEffects: NotificationEffects,
};
