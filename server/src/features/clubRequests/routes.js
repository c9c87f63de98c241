import { Router } from 'express';
import { createClubRequest, listUserClubRequests } from './service.js';

export function createClubRequestsRouter(context) {
  const router = Router();

  router.get('/club-requests', async (request, response) => {
    const params = { ...request.query, userId: request.user.id };
    response.json(await listUserClubRequests(context, params));
  });

  router.post('/club-requests', async (request, response) => {
    const clubRequest = await createClubRequest(context, { ...request.body, user: request.user });
    response.status(201).json(clubRequest);
  });

  return router;
}
