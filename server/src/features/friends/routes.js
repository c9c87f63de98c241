import { Router } from 'express';
import {
  listFriendCandidates,
  listFriendRequests,
  listFriends,
  listFriendSuggestions,
} from './listService.js';
import { acceptFriendRequest, addFriend, removeFriend } from './service.js';

const getPlayerPair = ({ user, params }) => ({ userId: user.id, playerId: params.userId });

export function createFriendsRouter(context) {
  const router = Router();

  router.get('/friends', async ({ query, user }, response) => {
    response.json(await listFriends(context, { ...query, userId: user.id }));
  });

  router.get('/friend-requests', async ({ query, user }, response) => {
    response.json(await listFriendRequests(context, { ...query, userId: user.id }));
  });

  router.get('/friend-suggestions', async ({ user }, response) => {
    response.json({ items: await listFriendSuggestions(context, { userId: user.id }) });
  });

  router.get('/friend-candidates', async ({ query, user }, response) => {
    response.json(await listFriendCandidates(context, { ...query, user }));
  });

  router.put('/friends/:userId', async (request, response) => {
    response.json({ friendship: await addFriend(context, getPlayerPair(request)) });
  });

  router.post('/friends/:userId/accept', async (request, response) => {
    await acceptFriendRequest(context, getPlayerPair(request));
    response.status(204).end();
  });

  router.delete('/friends/:userId', async (request, response) => {
    await removeFriend(context, getPlayerPair(request));
    response.status(204).end();
  });

  return router;
}
