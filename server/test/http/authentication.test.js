import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'yaml';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const { paths } = parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));

const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { security }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method,
    url: path.replace(/{\w+}/g, randomUUID()),
    isPublic: security !== undefined,
  })),
);

test('only sign-in, the health check and invite look-ups are public', () => {
  const publicNames = operations.filter(({ isPublic }) => isPublic).map(({ name }) => name);

  assert.deepEqual(publicNames.sort(), [
    'GET /club-invites/{code}',
    'GET /health',
    'GET /invites/{code}',
    'POST /auth/challenges',
    'POST /auth/session',
  ]);
});

for (const { name, method, url } of operations.filter(({ isPublic }) => !isPublic)) {
  test(`${name} returns 401 without a token`, async () => {
    await server.request[method](url).expect(401, /UNAUTHENTICATED/);
  });
}
