import { createMemberImportsRouter } from './routes.js';

export const memberImportsFeature = {
  createRouter: createMemberImportsRouter,
  largeBodyPaths: ['/clubs/:id/member-imports'],
};
