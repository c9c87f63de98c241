import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setUpTestServer } from '../support/testServer.js';
import { buildTestProfile, createTestAccount, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

const VALENCIA_VENEZUELA_ID = '3625549';

async function saveProfile(overrides, expectedStatus = 200) {
  const agent = server.requestAs(await createTestAccount(server));
  const response = await agent
    .put('/me/profile')
    .send(buildTestProfile(overrides))
    .expect(expectedStatus);
  return response.body;
}

describe('PUT /me/profile', () => {
  test("stores the profile with its city's coordinates", async () => {
    const agent = server.requestAs(await createTestAccount(server));
    await agent
      .put('/me/profile')
      .send(buildTestProfile({ city: 'madrid' }))
      .expect(200);

    const { hasProfile, city, country, lat, lon } = (await agent.get('/me')).body;

    assert.deepEqual(
      { hasProfile, city, country, lat, lon },
      { hasProfile: true, city: 'Madrid', country: 'Spain', lat: 40.4165, lon: -3.7026 },
    );
  });

  test('saves an unknown city without coordinates', async () => {
    const { city, lat, lon } = await saveProfile({ city: 'Nowhereville' });

    assert.deepEqual({ city, lat, lon }, { city: 'Nowhereville', lat: null, lon: null });
  });

  test('prefers the chosen suggestion to the typed text', async () => {
    const user = await saveProfile({ city: 'Valencia', cityId: VALENCIA_VENEZUELA_ID });

    assert.equal(user.country, 'Venezuela');
  });

  test('returns 422 UNKNOWN_CITY for a cityId that does not exist', async () => {
    assert.equal((await saveProfile({ cityId: '1' }, 422)).code, 'UNKNOWN_CITY');
  });

  test('removes stray spaces and invisible characters from the name', async () => {
    const user = await saveProfile({ displayName: ' Lucía\u00a0 \u202eFerrer\n' });

    assert.equal(user.displayName, 'Lucía Ferrer');
  });

  test('counts the length of the name in code points', async () => {
    await saveProfile({ displayName: '🎾'.repeat(40) }, 200);
    await saveProfile({ displayName: '🎾'.repeat(41) }, 400);
  });

  test('merges availability blocks that touch', async () => {
    const availability = [
      { day: 1, start: '20:00', end: '24:00' },
      { day: 1, start: '18:00', end: '20:00' },
    ];

    const user = await saveProfile({ availability });

    assert.deepEqual(user.availability, [{ day: 1, start: '18:00', end: '24:00' }]);
  });

  test('returns 422 INVALID_AVAILABILITY for a block that ends before its start', async () => {
    const availability = [{ day: 1, start: '23:00', end: '01:00' }];

    const { code, blockIndex } = await saveProfile({ availability }, 422);

    assert.deepEqual({ code, blockIndex }, { code: 'INVALID_AVAILABILITY', blockIndex: 0 });
  });

  const invalidValues = {
    displayName: ' \u200d ',
    description: 'x'.repeat(501),
    radiusKm: 201,
    timeZone: 'Europe/Atlantis',
    level: 'champion',
    availability: Array(29).fill({ day: 1, start: '09:00', end: '10:00' }),
  };
  for (const [field, value] of Object.entries(invalidValues)) {
    test(`returns 400 and names the field for an invalid ${field}`, async () => {
      assert.match((await saveProfile({ [field]: value }, 400)).detail, new RegExp(field));
    });
  }

  test('ignores fields that the player may not set', async () => {
    assert.equal((await saveProfile({ points: 9000 })).points, 0);
  });
});

describe('PATCH /me/settings', () => {
  test('changes only the settings in the body', async () => {
    const user = await createTestUser(server, { locale: 'es' });

    const { body } = await server.requestAs(user).patch('/me/settings').send({ radiusKm: 50 });

    assert.deepEqual([body.radiusKm, body.locale], [50, 'es']);
  });

  test('accepts an empty body', async () => {
    await server
      .requestAs(await createTestUser(server))
      .patch('/me/settings')
      .send({})
      .expect(200);
  });
});

describe('PUT /me/push-token', () => {
  test('stores the token', async () => {
    const user = await createTestUser(server);

    await server.requestAs(user).put('/me/push-token').send({ pushToken: 'abc' }).expect(204);

    assert.deepEqual(await server.db('users').select('pushToken'), [{ pushToken: 'abc' }]);
  });
});
