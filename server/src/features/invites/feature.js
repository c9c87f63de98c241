import { createInvitePageRouter } from './pageRoutes.js';
import { createInvitesRouter } from './routes.js';

export const invitesFeature = {
  createRouter: createInvitesRouter,
  createPageRouter: createInvitePageRouter,
};
