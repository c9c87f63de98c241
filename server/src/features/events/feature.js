import { scheduleEventDigests, sendEventDigest } from './digestJobs.js';
import { eventNotificationTypes } from './notificationTypes.js';
import { createEventPageRouter } from './pageRoutes.js';
import { sendEventReminder } from './reminderJobs.js';
import { createEventsRouter } from './routes.js';
import { loadHomeSections } from './searchService.js';
import { deleteUserData } from './service.js';

export const eventsFeature = {
  createRouter: createEventsRouter,
  createPageRouter: createEventPageRouter,
  tasks: { scheduleEventDigests, sendEventDigest, sendEventReminder },
  notificationTypes: eventNotificationTypes,
  loadHomeSections,
  deleteUserData,
};
