import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { encodeCursor } from '../../src/database/paging.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();
const ID = '5b0f7c1e-8a34-4c0d-9d55-0f2b6a7e9c11';
let agent;

beforeEach(async () => {
  agent = server.requestAs(await createTestUser(server));
});

const putJson = (text) => agent.put('/me/push-token').type('json').send(text);

async function assertProblem(request, expectedStatus, expectedCode) {
  const { status, type, body } = await request;
  assert.deepEqual(
    [status, type, body.code],
    [expectedStatus, 'application/problem+json', expectedCode],
  );
}

describe('body', () => {
  const invalidBodies = {
    'malformed JSON': '{"pushToken":',
    'a wrong type': '{"pushToken":1e999}',
    'a NUL character': '{"pushToken":"a\\u0000b"}',
    'a lone surrogate': '{"pushToken":"\\ud83d"}',
    'deep nesting': `{"pushToken":"a","extra":${'['.repeat(40_000)}${']'.repeat(40_000)}}`,
  };
  for (const [description, text] of Object.entries(invalidBodies)) {
    test(`returns 400 for ${description}`, async () => {
      await assertProblem(putJson(text), 400, 'VALIDATION_FAILED');
    });
  }

  test('returns 413 with the limit for more than 100 kB', async () => {
    const { body } = await putJson(JSON.stringify({ pushToken: 'x'.repeat(103_000) })).expect(413);

    assert.match(body.detail, /100 kB/);
  });

  test('returns 415 for a content type other than JSON', async () => {
    await assertProblem(
      agent.put('/me/push-token').type('text').send('a'),
      415,
      'UNSUPPORTED_MEDIA_TYPE',
    );
  });

  test('returns 400 for a corrupt compressed body', async () => {
    await assertProblem(putJson('{}').set('Content-Encoding', 'gzip'), 400, 'VALIDATION_FAILED');
  });

  test('returns 400 for a truncated multipart body', async () => {
    const request = agent
      .post(`/clubs/${ID}/member-imports/preview`)
      .type('multipart/form-data; boundary=x')
      .send('--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nAna');

    await assertProblem(request, 400, 'VALIDATION_FAILED');
  });
});

describe('URL', () => {
  const invalidUrls = [
    '/players?name=a%00b',
    '/players?limit=101',
    '/players?limit=1e400',
    '/players?km=5&km=6',
    '/players/%E0%A4%A',
    `/players/urn:uuid:${ID}`,
  ];
  for (const url of invalidUrls) {
    test(`returns 400 for ${url}`, async () => {
      await assertProblem(agent.get(url), 400, 'VALIDATION_FAILED');
    });
  }

  test('returns 404 for an unknown path', async () => {
    await assertProblem(agent.get('/unknown'), 404, 'NOT_FOUND');
  });

  test('returns 405 for an unknown method', async () => {
    await assertProblem(agent.post('/players'), 405, 'METHOD_NOT_ALLOWED');
  });
});

describe('cursor', () => {
  const forgedCursors = {
    'is not JSON': 'abc',
    'is not an array': encodeCursor({ length: 2 }),
    'has too few values': encodeCursor([ID]),
    'has an impossible date': encodeCursor(['2030-02-31T00:00:00Z', ID]),
    'has an invalid id': encodeCursor(['2030-02-01T00:00:00Z', "' OR true"]),
  };
  for (const [description, cursor] of Object.entries(forgedCursors)) {
    test(`returns 400 INVALID_CURSOR when it ${description}`, async () => {
      await assertProblem(agent.get('/notifications').query({ cursor }), 400, 'INVALID_CURSOR');
    });
  }
});
