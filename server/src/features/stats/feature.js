import { createStatsRouter } from './routes.js';

export const statsFeature = { createRouter: createStatsRouter };
