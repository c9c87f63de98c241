import { deleteAccountData } from '../../workflows/deleteAccount.js';
import { createAccountRouter } from './routes.js';

export const accountFeature = { createRouter: createAccountRouter, tasks: { deleteAccountData } };
