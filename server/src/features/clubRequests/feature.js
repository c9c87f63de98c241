import { registerClubRequestCommands } from './commands.js';
import { clubRequestNotificationTypes } from './notificationTypes.js';
import { deleteUserClubRequests } from './queries.js';
import { createClubRequestsRouter } from './routes.js';

export const clubRequestsFeature = {
  createRouter: createClubRequestsRouter,
  notificationTypes: clubRequestNotificationTypes,
  registerCommands: registerClubRequestCommands,
  deleteUserData: (context, { userId }) => deleteUserClubRequests(context.db, { userId }),
};
