import { Router } from 'express';
import { listPlayerTrophies, markTrophiesSeen } from './service.js';

export function createTrophiesRouter(context) {
  const router = Router();

  router.get('/players/:id/trophies', async ({ params, user }, response) => {
    const items = await listPlayerTrophies(context, { playerId: params.id, viewerId: user.id });
    response.json({ items });
  });

  router.post('/me/trophies/seen', async ({ body, user }, response) => {
    await markTrophiesSeen(context, { userId: user.id, codes: body.codes });
    response.status(204).end();
  });

  return router;
}
