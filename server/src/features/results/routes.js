import { Router } from 'express';
import { reportNotPlayed } from '../../workflows/cancelUnplayedMatch.js';
import { submitResult } from '../../workflows/submitResult.js';
import { confirmResult, disputeResult } from '../../workflows/validateResult.js';
import { getMatch } from '../matches/service.js';
import { listOpponents, listResults } from './historyService.js';

export function createResultsRouter(context) {
  const router = Router();

  /** Returns a handler that calls `runAction` and responds with the updated match. */
  function createMatchActionHandler(runAction) {
    return async ({ params, user, body }, response) => {
      await runAction({ matchId: params.id, userId: user.id }, body);
      response.json(await getMatch(context, { matchId: params.id, viewerId: user.id }));
    };
  }

  router.post(
    '/matches/:id/result',
    createMatchActionHandler((ids, { sets }) => submitResult(context, { ...ids, sets })),
  );

  router.put(
    '/matches/:id/result',
    createMatchActionHandler((ids, { sets }) =>
      submitResult(context, { ...ids, sets, isEdit: true }),
    ),
  );

  router.post(
    '/matches/:id/validate',
    createMatchActionHandler((ids, { decision, resultVersion, reason = '', sets = null }) =>
      decision === 'confirm'
        ? confirmResult(context, { ...ids, resultVersion })
        : disputeResult(context, { ...ids, resultVersion, reason, correctedSets: sets }),
    ),
  );

  router.post(
    '/matches/:id/not-played',
    createMatchActionHandler((ids) => reportNotPlayed(context, ids)),
  );

  router.get('/results', async ({ query, user }, response) => {
    response.json(await listResults(context, { ...query, userId: user.id }));
  });

  router.get('/opponents', async ({ query, user }, response) => {
    response.json(await listOpponents(context, { ...query, userId: user.id }));
  });

  return router;
}
