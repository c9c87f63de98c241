import { Router } from 'express';
import { addMembers } from '../../workflows/addMembers.js';
import { removeMember } from '../../workflows/removeMember.js';
import { getAdminParams } from '../clubs/adminParams.js';
import { listMemberCandidates } from './candidates.js';
import { exportMembers } from './memberExport.js';
import { getMember, listMembers, updateMember } from './service.js';

export function createMembersRouter(context) {
  const router = Router();

  router.get('/clubs/:id/members', async (request, response) => {
    response.json(await listMembers(context, { ...request.query, ...getAdminParams(request) }));
  });

  router.post('/clubs/:id/members', async (request, response) => {
    response.json(await addMembers(context, { ...request.body, ...getAdminParams(request) }));
  });

  router.get('/clubs/:id/members/:userId', async (request, response) => {
    response.json(await getMember(context, getAdminParams(request)));
  });

  router.patch('/clubs/:id/members/:userId', async (request, response) => {
    response.json(await updateMember(context, { ...request.body, ...getAdminParams(request) }));
  });

  router.delete('/clubs/:id/members/:userId', async (request, response) => {
    const { id: clubId, userId } = request.params;
    await removeMember(context, { clubId, userId, actorId: request.user.id });
    response.status(204).end();
  });

  router.get('/clubs/:id/member-candidates', async (request, response) => {
    const params = { ...request.query, ...getAdminParams(request) };
    response.json(await listMemberCandidates(context, params));
  });

  router.post('/clubs/:id/member-exports', async (request, response) => {
    const params = { locale: request.user.locale, ...getAdminParams(request) };
    response.json(await exportMembers(context, params));
  });

  return router;
}
