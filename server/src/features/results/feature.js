import { applyResponseTimeout } from '../../workflows/applyResponseTimeout.js';
import { registerResultCommands } from './commands.js';
import { resultNotificationTypes } from './notificationTypes.js';
import { markResultsOfDeletedPlayer } from './queries.js';
import { createResultsRouter } from './routes.js';

export const resultsFeature = {
  createRouter: createResultsRouter,
  tasks: { applyResponseTimeout },
  notificationTypes: resultNotificationTypes,
  registerCommands: registerResultCommands,
  deleteUserData: (context, { userId }) => markResultsOfDeletedPlayer(context.db, { userId }),
};
