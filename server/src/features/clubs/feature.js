import { registerClubCommands } from './commands.js';
import { createClubsRouter } from './routes.js';

export const clubsFeature = {
  createRouter: createClubsRouter,
  registerCommands: registerClubCommands,
};
