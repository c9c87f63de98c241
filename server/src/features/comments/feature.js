import { commentNotificationTypes } from './notificationTypes.js';
import { createCommentsRouter } from './routes.js';
import { deleteUserComments } from './service.js';

export const commentsFeature = {
  createRouter: createCommentsRouter,
  notificationTypes: commentNotificationTypes,
  deleteUserData: deleteUserComments,
};
