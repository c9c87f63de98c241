import { createCourtsRouter } from './routes.js';

export const courtsFeature = { createRouter: createCourtsRouter };
