import { createAuthRouter } from './routes.js';
import { deleteCredentials, deleteExpiredCredentials } from './service.js';

export const authFeature = {
  createRouter: createAuthRouter,
  tasks: { deleteExpiredCredentials },
  cronItems: [{ task: 'deleteExpiredCredentials', match: '11 3 * * *' }],
  deleteUserData: deleteCredentials,
};
