import { createProfileRouter } from './routes.js';
import { deleteProfile } from './service.js';

export const profileFeature = { createRouter: createProfileRouter, deleteUserData: deleteProfile };
