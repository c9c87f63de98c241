import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listAllPages } from '../support/listAllPages.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildTestProfile, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

async function searchPlayers(name, viewerProfile) {
  const viewer = await createTestUser(server, viewerProfile);
  return listAllPages(server.requestAs(viewer), '/players', { name, limit: 2 });
}

async function searchNames(name, viewerProfile) {
  return (await searchPlayers(name, viewerProfile)).map((player) => player.displayName);
}

describe('GET /players?name', () => {
  const cases = [
    ['ignores case and accents', 'ALVARO munoz', 'Álvaro Muñoz'],
    ['ignores word order', 'Muñoz, Álvaro', 'Álvaro Muñoz'],
    ['matches the start of each word', 'mu alv', 'Álvaro Muñoz'],
    ['matches the second part of a hyphenated name', 'lopez', 'Ana García-López'],
    ['ignores apostrophes', 'obrien', 'Sean O’Brien'],
    ['matches a letter with a stroke', 'lukasz', 'Łukasz Nowak'],
    ['matches inside a name with no spaces', '娜', '李娜'],
    ['treats % as an ordinary character', '%', '100% Tenis'],
    ['treats _ as an ordinary character', '_', 'ace_king'],
    ['treats a backslash as an ordinary character', '\\', 'ace\\king'],
    ['lists a name once when two of its words match', 'mar', 'María Martín'],
    ['requires every word', 'pedro soto', 'Pedro Soto'],
  ];
  for (const [title, name, displayName] of cases) {
    test(title, async () => {
      await createTestUser(server, { displayName });
      await createTestUser(server, { displayName: 'Pedro Ruiz' });

      assert.deepEqual(await searchNames(name), [displayName]);
    });
  }

  test('ignores level and distance', async () => {
    await createTestUser(server, { displayName: 'Naomi', level: 'pro', city: 'Osaka' });

    assert.deepEqual(await searchNames('naomi'), ['Naomi']);
  });

  test('works between players with no coordinates', async () => {
    await createTestUser(server, { displayName: 'Bea', city: 'Nowhereville' });

    assert.deepEqual(await searchNames('bea', { city: 'Nowhereville' }), ['Bea']);
  });

  test('pages through nearby players, nearest first, and then the others', async () => {
    const expectedCities = [
      'Madrid',
      'Madrid',
      'Madrid',
      'Getafe',
      'Getafe',
      'Lima',
      'Lima',
      'Lima',
    ];
    for (const city of expectedCities.toReversed()) {
      await createTestUser(server, { displayName: 'Bea', city });
    }

    const players = await searchPlayers('bea');

    assert.deepEqual(
      players.map(({ city }) => city),
      expectedCities,
    );
    assert.equal(new Set(players.map(({ id }) => id)).size, expectedCities.length);
  });

  test('finds a renamed player only by the new name', async () => {
    const agent = server.requestAs(await createTestUser(server, { displayName: 'Bea' }));

    await agent.put('/me/profile').send(buildTestProfile({ displayName: 'Carla' }));

    assert.deepEqual(await searchNames('bea'), []);
    assert.deepEqual(await searchNames('carla'), ['Carla']);
  });

  test('applies the filters when the name is empty', async () => {
    await createTestUser(server, { displayName: 'Bea' });
    await createTestUser(server, { displayName: 'Naomi', level: 'pro' });

    assert.deepEqual(await searchNames(''), ['Bea']);
  });
});
