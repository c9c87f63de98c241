import { createLegalPageRouter } from './pageRoutes.js';

export const legalFeature = { createPageRouter: createLegalPageRouter };
