import { Router } from 'express';
import { createComment, deleteOwnComment, listComments } from './service.js';

export function createCommentsRouter(context) {
  const router = Router();

  router.get('/matches/:id/comments', async ({ params, query, user }, response) => {
    response.json(await listComments(context, { ...query, matchId: params.id, userId: user.id }));
  });

  router.post('/matches/:id/comments', async (request, response) => {
    const comment = await createComment(context, {
      user: request.user,
      matchId: request.params.id,
      text: request.body.text,
      idempotencyKey: request.get('Idempotency-Key'),
    });
    response.status(201).json(comment);
  });

  router.delete('/comments/:id', async ({ params, user }, response) => {
    await deleteOwnComment(context, { commentId: params.id, userId: user.id });
    response.status(204).end();
  });

  return router;
}
