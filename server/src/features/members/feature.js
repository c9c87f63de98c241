import { registerAdminRightsCommands } from './commands.js';
import { memberNotificationTypes } from './notificationTypes.js';
import { deleteUserMemberships } from './queries.js';
import { createMembersRouter } from './routes.js';

export const membersFeature = {
  createRouter: createMembersRouter,
  notificationTypes: memberNotificationTypes,
  registerCommands: registerAdminRightsCommands,
  deleteUserData: (context, { userId }) => deleteUserMemberships(context.db, { userId }),
};
