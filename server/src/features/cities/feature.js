import { createCitiesRouter } from './routes.js';

export const citiesFeature = { createRouter: createCitiesRouter };
