import { Router } from 'express';
import { deleteAccount } from '../../workflows/deleteAccount.js';

export function createAccountRouter(context) {
  const router = Router();

  router.delete('/me', async ({ user }, response) => {
    await deleteAccount(context, { userId: user.id });
    response.status(204).end();
  });

  router.get('/contact', (_request, response) => {
    response.json({ email: context.config.contactEmail });
  });

  return router;
}
