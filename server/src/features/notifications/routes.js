import { Router } from 'express';
import { getUnreadCounts, listNotifications, markNotificationsRead } from './service.js';

export function createNotificationsRouter(context) {
  const router = Router();

  router.get('/notifications', async ({ query, user }, response) => {
    response.json(await listNotifications(context, { ...query, user }));
  });

  router.get('/notifications/unread-counts', async ({ user }, response) => {
    response.json(await getUnreadCounts(context, { userId: user.id }));
  });

  router.post('/notifications/read', async ({ body, user }, response) => {
    await markNotificationsRead(context, { ...body, userId: user.id });
    response.status(204).end();
  });

  return router;
}
