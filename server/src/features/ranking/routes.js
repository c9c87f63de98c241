import { Router } from 'express';
import { listRanking } from './service.js';

export function createRankingRouter(context) {
  const router = Router();

  router.get('/ranking', async ({ query, user }, response) => {
    response.json(await listRanking(context, { ...query, viewer: user }));
  });

  return router;
}
