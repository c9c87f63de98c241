import { Router } from 'express';

import { closeCourts } from '../../workflows/closeCourts.js';
import { deleteClosure, listClosures, previewClosure } from './closureService.js';
import { createCourt, listCourts, previewCourt, updateCourt } from './service.js';

function readClosureParams({ params, user, body }) {
  return {
    clubId: params.id,
    userId: user.id,
    closure: { ...body, start: new Date(body.start), end: new Date(body.end) },
  };
}

export function createCourtsRouter(context) {
  const router = Router();

  router.get('/clubs/:id/courts', async ({ params, user }, response) => {
    const items = await listCourts(context, { clubId: params.id, userId: user.id });
    response.json({ items, nextCursor: null });
  });

  router.post('/clubs/:id/courts', async ({ params, user, body }, response) => {
    const court = await createCourt(context, { clubId: params.id, userId: user.id, fields: body });
    response.status(201).json(court);
  });

  router.patch('/courts/:id', async ({ params, user, body }, response) => {
    const court = await updateCourt(context, { courtId: params.id, userId: user.id, fields: body });
    response.json(court);
  });

  router.get('/clubs/:id/court-preview', async ({ params, user, query }, response) => {
    const { courtId, ...settings } = query;
    response.json(
      await previewCourt(context, { clubId: params.id, userId: user.id, courtId, settings }),
    );
  });

  router.get('/clubs/:id/closures', async ({ params, user }, response) => {
    const items = await listClosures(context, { clubId: params.id, userId: user.id });
    response.json({ items, nextCursor: null });
  });

  router.post('/clubs/:id/closures', async (request, response) => {
    response.status(201).json(await closeCourts(context, readClosureParams(request)));
  });

  router.post('/clubs/:id/closures/preview', async (request, response) => {
    response.json(await previewClosure(context, readClosureParams(request)));
  });

  router.delete('/closures/:id', async ({ params, user, query }, response) => {
    const { periodId } = query;
    await deleteClosure(context, { closureId: params.id, periodId, userId: user.id });
    response.status(204).end();
  });

  return router;
}
