import { Router } from 'express';
import { suggestCities } from './service.js';

export function createCitiesRouter(context) {
  return Router().get('/cities', async ({ query, user }, response) => {
    const items = await suggestCities(context, { ...query, locale: user.locale });
    response.json({ items, nextCursor: null });
  });
}
