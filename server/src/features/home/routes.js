import { Router } from 'express';
import { loadHome } from './service.js';

export function createHomeRouter(context) {
  return Router().get('/home', async ({ user }, response) => {
    response.json(await loadHome(context, { user }));
  });
}
