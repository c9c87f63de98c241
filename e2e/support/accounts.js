import { randomBytes } from 'node:crypto';

const DEFAULT_PROFILE = {
  displayName: 'Test Player',
  description: '',
  city: 'Madrid',
  timeZone: 'Europe/Madrid',
  radiusKm: 25,
  racquet: 'control',
  surface: 'clay',
  level: 'amateur',
  availability: [{ day: 6, start: '09:00', end: '13:00' }],
};

/** Each method resolves to the JSON body, and rejects unless the status is 2xx. */
export function createApiClient({ apiUrl, token }) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${responseText}`);
    }
    return responseText ? JSON.parse(responseText) : null;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}

/** Signs in with a test login. An unknown `login` creates an account with no profile. */
export async function createAccount({ apiUrl, login = randomBytes(6).toString('hex') }) {
  const publicApi = createApiClient({ apiUrl });
  const { challengeId } = await publicApi.post('/auth/challenges', { purpose: 'authentication' });
  const { token, user } = await publicApi.post('/auth/session', {
    challengeId,
    credential: { id: `test-login-${login}` },
  });
  return { ...user, token, login, api: createApiClient({ apiUrl, token }) };
}

export async function createPlayerAccount({ apiUrl, login, locale = 'en', ...profile }) {
  const account = await createAccount({ apiUrl, login });
  await account.api.patch('/me/settings', { locale });
  return {
    ...account,
    ...(await account.api.put('/me/profile', { ...DEFAULT_PROFILE, ...profile })),
  };
}
