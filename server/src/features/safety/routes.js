import { Router } from 'express';
import { blockPlayer } from '../../workflows/blockPlayer.js';
import { createReport, listBlockedPlayers, unblockPlayer } from './service.js';

export function createSafetyRouter(context) {
  const router = Router();

  router.get('/blocks', async ({ query, user }, response) => {
    response.json(await listBlockedPlayers(context, { ...query, userId: user.id }));
  });

  router.put('/blocks/:userId', async ({ params, user }, response) => {
    await blockPlayer(context, { userId: user.id, playerId: params.userId });
    response.status(204).end();
  });

  router.delete('/blocks/:userId', async ({ params, user }, response) => {
    await unblockPlayer(context, { userId: user.id, playerId: params.userId });
    response.status(204).end();
  });

  router.post('/reports', async ({ body, user }, response) => {
    await createReport(context, { ...body, userId: user.id });
    response.status(204).end();
  });

  return router;
}
