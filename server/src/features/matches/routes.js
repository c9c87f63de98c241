import { Router } from 'express';
import { acceptProposal } from '../../workflows/acceptProposal.js';
import { addMatchCourt, listAddableCourts } from '../../workflows/bookMatchCourt.js';
import { cancelMatch, declineMatch } from '../../workflows/closeMatch.js';
import { scheduleMatch } from '../../workflows/scheduleMatch.js';
import { createMatchCalendarUrl } from './calendarEntry.js';
import { acceptMatch } from './invitationService.js';
import { listMatches, listOpenMatches } from './listService.js';
import { createProposal, declineProposal, withdrawProposal } from './proposalService.js';
import { getMatch } from './service.js';
import { getMatchSuggestions, listMatchCourts, listMatchOpponents } from './suggestionService.js';

export function createMatchesRouter(context) {
  const router = Router();

  const handleQuery =
    (runQuery) =>
    async ({ user, query }, response) => {
      response.json(await runQuery(context, { ...query, user }));
    };
  const handleAction =
    (runAction) =>
    async ({ user, params }, response) => {
      const { id: matchId, proposalId } = params;
      response.json(await runAction(context, { user, matchId, proposalId }));
    };

  router.get('/matches', handleQuery(listMatches));
  router.get('/open-matches', handleQuery(listOpenMatches));
  router.get('/match-suggestions', handleQuery(getMatchSuggestions));
  router.get('/match-opponents', handleQuery(listMatchOpponents));

  router.get('/match-courts', async ({ user, query }, response) => {
    const scheduledAt = new Date(query.scheduledAt);
    response.json(await listMatchCourts(context, { user, scheduledAt }));
  });

  router.post('/matches', async (request, response) => {
    const match = await scheduleMatch(context, {
      ...request.body,
      user: request.user,
      scheduledAt: new Date(request.body.scheduledAt),
      idempotencyKey: request.get('Idempotency-Key'),
    });
    response.status(201).json(match);
  });

  router.get('/matches/:id', async ({ user, params }, response) => {
    response.json(await getMatch(context, { matchId: params.id, viewerId: user.id }));
  });

  router.post('/matches/:id/accept', handleAction(acceptMatch));
  router.post('/matches/:id/decline', handleAction(declineMatch));
  router.post('/matches/:id/cancel', handleAction(cancelMatch));
  router.post('/matches/:id/proposals/:proposalId/accept', handleAction(acceptProposal));
  router.post('/matches/:id/proposals/:proposalId/decline', handleAction(declineProposal));
  router.post('/matches/:id/proposals/:proposalId/withdraw', handleAction(withdrawProposal));

  router.post('/matches/:id/proposals', async ({ user, params, body }, response) => {
    const match = await createProposal(context, {
      user,
      matchId: params.id,
      scheduledAt: body.scheduledAt && new Date(body.scheduledAt),
      place: body.place,
    });
    response.json(match);
  });

  router.get('/matches/:id/courts', async ({ user, params }, response) => {
    response.json(await listAddableCourts(context, { user, matchId: params.id }));
  });

  router.post('/matches/:id/courts', async ({ user, params, body }, response) => {
    response.json(await addMatchCourt(context, { ...body, user, matchId: params.id }));
  });

  router.post('/matches/:id/calendar-links', async ({ user, params }, response) => {
    const url = await createMatchCalendarUrl(context, { user, matchId: params.id });
    response.status(201).json({ url });
  });

  return router;
}
