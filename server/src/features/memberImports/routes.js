import { Router } from 'express';
import { importMembers } from '../../workflows/importMembers.js';
import { getAdminParams } from '../clubs/adminParams.js';
import { previewMemberImport } from './service.js';

function getListSource(request) {
  const file = request.files?.[0];
  return file ? { buffer: file.buffer } : { text: request.body.text ?? '' };
}

export function createMemberImportsRouter(context) {
  const router = Router();

  router.post('/clubs/:id/member-imports/preview', async (request, response) => {
    const params = { ...getAdminParams(request), source: getListSource(request) };
    response.json(await previewMemberImport(context, params));
  });

  router.post('/clubs/:id/member-imports', async (request, response) => {
    const result = await importMembers(context, {
      ...getAdminParams(request),
      source: getListSource(request),
      selections: request.body.selections,
      locale: request.user.locale,
    });
    response.json(result);
  });

  return router;
}
