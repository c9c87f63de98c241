import { createHomeRouter } from './routes.js';

export const homeFeature = { createRouter: createHomeRouter };
