import { Router } from 'express';
import { createSignInLimiter } from '../../middleware/rateLimits.js';
import { toUserResponse } from '../profile/userResponse.js';
import { signOut } from './service.js';
import { createChallenge, createRecoveryCode, signIn } from './signIn.js';

export function createAuthRouter(context) {
  const router = Router();
  const limitSignIn = createSignInLimiter(context);

  router.post('/auth/challenges', limitSignIn, async (request, response) => {
    response.json(await createChallenge(context, request.body));
  });

  router.post('/auth/session', limitSignIn, async (request, response) => {
    const { token, user } = await signIn(context, request.body);
    response.json({ token, user: toUserResponse(user) });
  });

  router.delete('/auth/session', async ({ user }, response) => {
    await signOut(context, { userId: user.id, sessionId: user.sessionId });
    response.status(204).end();
  });

  router.post('/me/recovery-code', async ({ user }, response) => {
    const recoveryCode = await createRecoveryCode(context, { userId: user.id });
    response.status(201).json({ recoveryCode });
  });

  return router;
}
