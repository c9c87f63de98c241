import { PasskeyError } from '../../src/services';

function createCredential(loginName) {
  return { id: `test-login-${loginName}` };
}

/**
 * Replaces the system's passkey prompt. `selectLogin()` resolves to a test login's name, or to
 * null for a phone with no passkey. Only the dev server accepts these credentials.
 */
export function createFakePasskeyAdapter({ selectLogin }) {
  async function getCredential() {
    const loginName = await selectLogin();
    if (!loginName) {
      throw new PasskeyError('noCredentials');
    }
    return createCredential(loginName);
  }

  return {
    getImmediate: getCredential,
    get: getCredential,
    create: async () => createCredential(`new-${Math.random().toString(36).slice(2)}`),
  };
}
