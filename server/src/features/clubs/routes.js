import { Router } from 'express';
import { getAdminParams } from './adminParams.js';
import { getClub, getClubDashboard, listClubs, replaceJoinCode, updateClub } from './service.js';

export function createClubsRouter(context) {
  const router = Router();

  router.get('/clubs', async (request, response) => {
    response.json(await listClubs(context, { ...request.query, userId: request.user.id }));
  });

  router.get('/clubs/:id', async (request, response) => {
    response.json(await getClub(context, { clubId: request.params.id, userId: request.user.id }));
  });

  router.patch('/clubs/:id', async (request, response) => {
    response.json(await updateClub(context, { ...request.body, ...getAdminParams(request) }));
  });

  router.get('/clubs/:id/dashboard', async (request, response) => {
    response.json(await getClubDashboard(context, getAdminParams(request)));
  });

  router.post('/clubs/:id/join-code', async (request, response) => {
    response.json(await replaceJoinCode(context, getAdminParams(request)));
  });

  return router;
}
