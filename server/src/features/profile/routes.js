import { Router } from 'express';
import { updateProfile, updatePushToken, updateSettings } from './service.js';
import { toUserResponse } from './userResponse.js';

export function createProfileRouter(context) {
  const router = Router();

  router.get('/me', ({ user }, response) => {
    response.json(toUserResponse(user));
  });

  router.put('/me/profile', async ({ user, body }, response) => {
    response.json(toUserResponse(await updateProfile(context, { user, profile: body })));
  });

  router.patch('/me/settings', async ({ user, body }, response) => {
    const updatedUser = await updateSettings(context, { userId: user.id, settings: body });
    response.json(toUserResponse(updatedUser));
  });

  router.put('/me/push-token', async ({ user, body }, response) => {
    await updatePushToken(context, { userId: user.id, pushToken: body.pushToken });
    response.status(204).end();
  });

  return router;
}
