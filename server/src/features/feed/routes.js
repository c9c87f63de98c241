import { Router } from 'express';
import { listFeedItems } from './service.js';

export function createFeedRouter(context) {
  return Router().get('/feed', async ({ query, user }, response) => {
    response.json(await listFeedItems(context, { ...query, userId: user.id }));
  });
}
