import { defineScreens } from '../support/defineScreens';

defineScreens([
  {
    name: 'notifications',
    path: '/notifications',
    states: ['loading', 'error', 'offline', 'empty'],
  },
  { name: 'notification-settings', path: '/settings/notifications' },
]);
