import { Router } from 'express';
import { getPlayer, listPlayers } from './service.js';

export function createPlayersRouter(context) {
  const router = Router();

  router.get('/players', async ({ query, user }, response) => {
    response.json(await listPlayers(context, { ...query, viewer: user }));
  });

  router.get('/players/:id', async ({ params, user }, response) => {
    response.json(await getPlayer(context, { playerId: params.id, viewer: user }));
  });

  return router;
}
