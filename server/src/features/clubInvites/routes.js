import { Router } from 'express';
import { createCodeLookupLimiter } from '../../middleware/rateLimits.js';
import { acceptClubInvite } from '../../workflows/acceptClubInvite.js';
import { decideAllJoinRequests, decideJoinRequest } from '../../workflows/decideJoinRequests.js';
import { getAdminParams } from '../clubs/adminParams.js';
import {
  getInvitation,
  inviteByName,
  listInvitations,
  renewExpiredInvitations,
  renewInvitation,
  revokeInvitation,
} from './invitations.js';
import { getClubInvite } from './inviteLookup.js';
import { listJoinRequests, listUserJoinRequests } from './joinRequests.js';

export function createClubInvitesRouter(context) {
  const router = Router();
  const limitCodeLookups = createCodeLookupLimiter(context);

  router.get('/clubs/:id/invitations', async (request, response) => {
    response.json(await listInvitations(context, { ...request.query, ...getAdminParams(request) }));
  });

  router.post('/clubs/:id/invitations', async (request, response) => {
    const invitation = await inviteByName(context, { ...request.body, ...getAdminParams(request) });
    response.status(201).json(invitation);
  });

  router.get('/clubs/:id/invitations/:invitationId', async (request, response) => {
    response.json(await getInvitation(context, getAdminParams(request)));
  });

  router.delete('/clubs/:id/invitations/:invitationId', async (request, response) => {
    await revokeInvitation(context, getAdminParams(request));
    response.status(204).end();
  });

  router.post('/clubs/:id/invitations/:invitationId/renew', async (request, response) => {
    response.json(await renewInvitation(context, getAdminParams(request)));
  });

  router.post('/clubs/:id/invitation-renewals', async (request, response) => {
    response.json(await renewExpiredInvitations(context, getAdminParams(request)));
  });

  router.get('/clubs/:id/join-requests', async (request, response) => {
    response.json(
      await listJoinRequests(context, { ...request.query, ...getAdminParams(request) }),
    );
  });

  router.post('/clubs/:id/join-requests/:requestId/decision', async (request, response) => {
    await decideJoinRequest(context, { ...request.body, ...getAdminParams(request) });
    response.status(204).end();
  });

  router.post('/clubs/:id/join-request-decisions', async (request, response) => {
    const params = { ...request.body, ...getAdminParams(request) };
    response.json(await decideAllJoinRequests(context, params));
  });

  router.get('/me/join-requests', async (request, response) => {
    const params = { ...request.query, userId: request.user.id };
    response.json(await listUserJoinRequests(context, params));
  });

  router.get('/club-invites/:code', limitCodeLookups, async (request, response) => {
    const params = { code: request.params.code, viewerId: request.user?.id };
    response.json(await getClubInvite(context, params));
  });

  router.post('/club-invites/:code/accept', limitCodeLookups, async (request, response) => {
    const params = { code: request.params.code, user: request.user };
    response.json(await acceptClubInvite(context, params));
  });

  return router;
}
