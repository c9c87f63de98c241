import { registerSafetyCommands } from './commands.js';
import { createSafetyRouter } from './routes.js';
import { deleteUserSafetyData } from './service.js';

export const safetyFeature = {
  createRouter: createSafetyRouter,
  registerCommands: registerSafetyCommands,
  deleteUserData: deleteUserSafetyData,
};
