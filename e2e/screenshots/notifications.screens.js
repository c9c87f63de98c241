import { ALL_STATES, defineScreens } from '../support/defineScreens';

defineScreens([
  {
    name: 'notifications',
    path: '/notifications',
    states: ALL_STATES,
  },
  { name: 'notification-settings', path: '/settings/notifications' },
]);
