import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '../../src/utils/dates.js';
import { listAllPages } from '../support/listAllPages.js';
import { createTestMatch } from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  buildTestProfile,
  createTestAccount,
  createTestBlock,
  createTestUser,
  setTestUserStatus,
} from '../support/userFixtures.js';

const server = setUpTestServer();

const createPlayer = (displayName, profile) => createTestUser(server, { displayName, ...profile });

async function listPlayers(viewer, query = {}) {
  const { body } = await server.requestAs(viewer).get('/players').query(query).expect(200);
  return body.items;
}

async function listNames(viewer, query) {
  return (await listPlayers(viewer, query)).map((player) => player.displayName);
}

describe('GET /players', () => {
  test('shows two nearby amateurs to each other with their shared block', async () => {
    const ana = await createPlayer('Ana', { city: 'Getafe' });
    const availability = [{ day: 6, start: '11:00', end: '15:00' }];
    const bea = await createPlayer('Bea', { city: 'Leganés', availability });
    const query = { level: 'amateur', km: 10 };
    const expectedBlocks = [{ day: 6, start: '11:00', end: '13:00' }];

    const [seenByAna] = await listPlayers(ana, query);
    const [seenByBea] = await listPlayers(bea, query);

    assert.deepEqual([seenByAna.id, seenByAna.sharedBlocks], [bea.id, expectedBlocks]);
    assert.deepEqual([seenByBea.id, seenByBea.sharedBlocks], [ana.id, expectedBlocks]);
  });

  test('gives the distance between the two cities', async () => {
    const viewer = await createPlayer('Ana');
    await createPlayer('Bea', { city: 'Getafe' });

    const [{ distanceKm, isSameCity }] = await listPlayers(viewer);

    assert.deepEqual({ distanceKm, isSameCity }, { distanceKm: 12.6, isSameCity: false });
  });

  test("marks a player of the caller's city", async () => {
    const viewer = await createPlayer('Ana');
    await createPlayer('Bea');

    assert.equal((await listPlayers(viewer))[0].isSameCity, true);
  });

  test("gives the next shared time in the caller's time zone", async () => {
    const viewer = await createPlayer('Ana');
    await createPlayer('Bea');

    assert.equal((await listPlayers(viewer))[0].nextSharedTime, '2030-01-12T08:00:00.000Z');
  });

  test("keeps the next shared time clear of the caller's matches", async () => {
    const creator = await createPlayer('Ana');
    const opponent = await createPlayer('Bea');
    await createTestMatch(server, {
      creator,
      opponent,
      scheduledAt: new Date('2030-01-12T08:00Z'),
    });

    assert.equal((await listPlayers(creator))[0].nextSharedTime, '2030-01-12T10:00:00.000Z');
  });

  test('orders by distance, then by most recent activity', async () => {
    await createPlayer('Inactive');
    server.clock.advance(DAY_MS);
    await createPlayer('Active');
    server.clock.advance(DAY_MS);
    await createPlayer('Farther', { city: 'Getafe' });

    assert.deepEqual(await listNames(await createPlayer('Ana')), ['Active', 'Inactive', 'Farther']);
  });

  test('pages across cities and levels in the order of a single page', async () => {
    const viewer = await createPlayer('Ana');
    for (const city of ['Madrid', 'Getafe', 'Leganés', 'Madrid', 'Getafe']) {
      await createPlayer('Amateur', { city });
      await createPlayer('Semi-pro', { city, level: 'semi_pro' });
      server.clock.advance(DAY_MS);
    }
    const query = { includeAdjacentLevels: true };

    const items = await listAllPages(server.requestAs(viewer), '/players', { ...query, limit: 3 });

    assert.equal(items.length, 10);
    assert.deepEqual(items, await listPlayers(viewer, query));
  });

  test('returns 422 LOCATION_REQUIRED when the caller has no coordinates', async () => {
    const viewer = await createPlayer('Ana', { city: 'Nowhereville' });

    const { body } = await server.requestAs(viewer).get('/players').expect(422);

    assert.equal(body.code, 'LOCATION_REQUIRED');
  });
});

describe('level filter', () => {
  const cases = [
    ["defaults to the caller's level", {}, ['amateur']],
    ['selects another level', { level: 'pro' }, ['pro']],
    ['adds only the adjacent level', { includeAdjacentLevels: true }, ['amateur', 'semi_pro']],
  ];
  for (const [title, query, expectedNames] of cases) {
    test(title, async () => {
      for (const level of ['amateur', 'semi_pro', 'pro']) {
        await createPlayer(level, { level });
      }

      const names = await listNames(await createPlayer('Ana'), query);

      assert.deepEqual(names.sort(), expectedNames);
    });
  }
});

describe('distance filter', () => {
  const cases = [
    ['includes a player within both km and radiusKm', { radiusKm: 13, km: 13 }, ['Bea']],
    ['excludes a player beyond km', { radiusKm: 50, km: 12 }, []],
    ['excludes a player beyond radiusKm', { radiusKm: 12, km: 50 }, []],
  ];
  for (const [title, { radiusKm, km }, expectedNames] of cases) {
    test(title, async () => {
      const viewer = await createPlayer('Ana', { radiusKm });
      await createPlayer('Bea', { city: 'Getafe' });

      assert.deepEqual(await listNames(viewer, { km }), expectedNames);
    });
  }
});

describe('overlap filter', () => {
  const cases = [
    ['includes an overlap of 60 minutes', { day: 6, start: '12:00', end: '15:00' }, ['Bea']],
    ['excludes an overlap of 59 minutes', { day: 6, start: '12:01', end: '15:00' }, []],
    ['excludes the same hours on another day', { day: 0, start: '09:00', end: '13:00' }, []],
  ];
  for (const [title, block, expectedNames] of cases) {
    test(title, async () => {
      const viewer = await createPlayer('Ana');
      await createPlayer('Bea', { availability: [block] });

      assert.deepEqual(await listNames(viewer, { overlap: true }), expectedNames);
    });
  }

  test('finds the only player of a neighbouring city', async () => {
    const viewer = await createPlayer('Ana');
    await createPlayer('Bea', { city: 'Getafe' });

    assert.deepEqual(await listNames(viewer, { overlap: true }), ['Bea']);
  });

  for (const [field, earlierValue] of [
    ['availability', [{ day: 1, start: '09:00', end: '13:00' }]],
    ['city', 'Sevilla'],
    ['level', 'pro'],
  ]) {
    test(`finds a player who changed ${field} to the caller's`, async () => {
      const viewer = await createPlayer('Ana');
      const player = await createPlayer('Bea', { [field]: earlierValue });
      const profile = buildTestProfile({ displayName: 'Bea' });
      await server.requestAs(player).put('/me/profile').send(profile).expect(200);

      assert.deepEqual(await listNames(viewer, { overlap: true }), ['Bea']);
    });
  }

  test('finds nobody when the caller has no availability', async () => {
    const viewer = await createPlayer('Ana', { availability: [] });
    await createPlayer('Bea');

    assert.deepEqual(await listNames(viewer, { overlap: true }), []);
  });
});

for (const [searchName, query] of [
  ['filter search', {}],
  ['name search', { name: 'bea' }],
]) {
  describe(`visibility in a ${searchName}`, () => {
    test('hides two players from each other after a block', async () => {
      const blocker = await createPlayer('Bea Ruiz');
      const blocked = await createPlayer('Bea Soto');
      await createTestBlock(server, blocker, blocked);

      assert.deepEqual(await listNames(blocker, query), []);
      assert.deepEqual(await listNames(blocked, query), []);
    });

    test('lists only active accounts', async () => {
      await createTestAccount(server);
      await createPlayer('Bea Active');
      await setTestUserStatus(server, await createPlayer('Bea Suspended'), 'suspended');
      await setTestUserStatus(server, await createPlayer('Bea Deleted'), 'deleted');

      assert.deepEqual(await listNames(await createPlayer('Ana'), query), ['Bea Active']);
    });
  });
}
