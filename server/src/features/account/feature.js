import { createAccountRouter } from './routes.js';

export const accountFeature = { createRouter: createAccountRouter };
