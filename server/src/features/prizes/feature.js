import { registerPrizeCommands } from './commands.js';
import { prizeNotificationTypes } from './notificationTypes.js';
import { deleteUserPrizes } from './queries.js';
import { createPrizesRouter } from './routes.js';

export const prizesFeature = {
  createRouter: createPrizesRouter,
  notificationTypes: prizeNotificationTypes,
  registerCommands: registerPrizeCommands,
  deleteUserData: (context, { userId }) => deleteUserPrizes(context.db, { userId }),
};
