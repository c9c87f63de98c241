import { createCalendarPageRouter } from './pageRoutes.js';
import { deleteExpiredCalendarLinks } from './service.js';

export const calendarFeature = {
  createPageRouter: createCalendarPageRouter,
  tasks: { deleteExpiredCalendarLinks },
  cronItems: [{ task: 'deleteExpiredCalendarLinks', match: '*/15 * * * *' }],
};
