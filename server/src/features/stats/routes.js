import { Router } from 'express';
import { getPlayerStats } from './service.js';

export function createStatsRouter(context) {
  const router = Router();

  router.get('/players/:id/stats', async ({ params, user }, response) => {
    response.json(await getPlayerStats(context, { playerId: params.id, viewer: user }));
  });

  return router;
}
