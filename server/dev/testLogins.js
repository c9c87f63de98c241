import { createPasskeyVerifier } from '../src/features/auth/passkeyVerifier.js';
import { createChallenge, signIn } from '../src/features/auth/signIn.js';

const TEST_LOGIN_PREFIX = 'test-login-';

/**
 * Accepts real passkeys, and also `{ id: 'test-login-<name>' }` with no signature. The first use of
 * a name registers an account; later uses sign in to it.
 */
export function createTestLoginVerifier(config) {
  const verifier = createPasskeyVerifier(config);
  return {
    ...verifier,
    async verifyCredential(params) {
      return params.credential.id.startsWith(TEST_LOGIN_PREFIX)
        ? { publicKey: Buffer.alloc(0), counter: 0 }
        : verifier.verifyCredential(params);
    },
  };
}

/** Returns `{ token, user }`. `context.passkeyVerifier` must accept test logins. */
export async function signInWithTestLogin(context, name) {
  const { challengeId } = await createChallenge(context, { purpose: 'registration' });
  return signIn(context, { challengeId, credential: { id: TEST_LOGIN_PREFIX + name } });
}
