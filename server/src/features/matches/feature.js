import {
  deleteUserMatchData,
  expireInvitation,
  releaseUnansweredBooking,
} from '../../workflows/closeMatch.js';
import { loadHomeSections } from './listService.js';
import { matchNotificationTypes } from './notificationTypes.js';
import { createMatchPageRouter } from './pageRoutes.js';
import { createMatchesRouter } from './routes.js';

export const matchesFeature = {
  createRouter: createMatchesRouter,
  createPageRouter: createMatchPageRouter,
  tasks: { expireInvitation, releaseUnansweredBooking },
  notificationTypes: matchNotificationTypes,
  loadHomeSections,
  deleteUserData: deleteUserMatchData,
};
