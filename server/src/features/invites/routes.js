import { Router } from 'express';
import { createCodeLookupLimiter } from '../../middleware/rateLimits.js';
import { acceptMatchInvite, getMatchInvite, resolveInviteCode } from './service.js';

export function createInvitesRouter(context) {
  const router = Router();
  const limitCodeLookups = createCodeLookupLimiter(context);

  router.get('/invites/:code', limitCodeLookups, async ({ user, params }, response) => {
    response.json(await getMatchInvite(context, { code: params.code, userId: user?.id ?? null }));
  });

  router.post('/invites/:code/accept', limitCodeLookups, async ({ user, params }, response) => {
    response.json(await acceptMatchInvite(context, { user, code: params.code }));
  });

  router.get('/codes/:code', limitCodeLookups, async ({ params }, response) => {
    response.json(await resolveInviteCode(context, { code: params.code }));
  });

  return router;
}
