import { createPlayersRouter } from './routes.js';

export const playersFeature = { createRouter: createPlayersRouter };
