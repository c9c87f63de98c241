import { deleteUserTrophies } from './queries.js';
import { createTrophiesRouter } from './routes.js';

export const trophiesFeature = {
  createRouter: createTrophiesRouter,
  deleteUserData: (context, { userId }) => deleteUserTrophies(context.db, { userId }),
};
