import { Router } from 'express';
import { listPrizes } from './service.js';

export function createPrizesRouter(context) {
  const router = Router();

  router.get('/prizes', async ({ user }, response) => {
    response.json({ items: await listPrizes(context, { userId: user.id }) });
  });

  return router;
}
