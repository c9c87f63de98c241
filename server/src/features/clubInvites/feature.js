import { createClubInvitePageRouter } from './pageRoutes.js';
import { deleteUserJoinRequests } from './joinRequestQueries.js';
import { joinRequestNotificationTypes } from './notificationTypes.js';
import { createClubInvitesRouter } from './routes.js';

export const clubInvitesFeature = {
  createRouter: createClubInvitesRouter,
  createPageRouter: createClubInvitePageRouter,
  notificationTypes: joinRequestNotificationTypes,
  deleteUserData: (context, { userId }) => deleteUserJoinRequests(context.db, { userId }),
};
