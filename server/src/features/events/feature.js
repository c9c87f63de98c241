import { scheduleEventDigests, sendEventDigest } from './digestJobs.js';
import { notificationTypes } from './notificationTypes.js';
import { createPageRouter } from './pageRoutes.js';
import { sendEventReminder } from './reminderJobs.js';
import { createRouter } from './routes.js';
import { loadHomeSections } from './searchService.js';
import { deleteUserData } from './service.js';

export const eventsFeature = {
  createRouter,
  createPageRouter,
  tasks: { scheduleEventDigests, sendEventDigest, sendEventReminder },
  notificationTypes,
  loadHomeSections,
  deleteUserData,
};
