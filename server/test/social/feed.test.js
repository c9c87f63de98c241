import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { deleteOldFeedEntries } from '../../src/features/feed/service.js';
import { DAY_MS } from '../../src/utils/dates.js';
import { listAllPages } from '../support/listAllPages.js';
import {
  createTestMatch,
  createTestPlayers,
  requestMatchAction,
  SATURDAY_10_00,
  sendInvitation,
} from '../support/matchFixtures.js';
import { fetchBody } from '../support/readRequests.js';
import {
  createPendingMatch,
  createValidatedMatch,
  requestConfirmation,
  requestSubmission,
} from '../support/resultFixtures.js';
import { createTestFriend } from '../support/socialFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createTestBlock,
  createTestFriendship,
  createTestUser,
  setTestUserStatus,
} from '../support/userFixtures.js';

const server = setUpTestServer();
let players, reader;

beforeEach(async () => {
  players = await createTestPlayers(server);
  reader = await createTestFriend(server, players.creator);
});

const listFeed = (user = reader) => listAllPages(server.requestAs(user), '/feed', { limit: 1 });

async function listSortedKinds(user) {
  return (await listFeed(user)).map((item) => item.kind).sort();
}

async function findItem(kind) {
  return (await listFeed()).find((item) => item.kind === kind);
}

test("a friend's validated result has its score", async () => {
  await createValidatedMatch(server, { ...players, score: '6-4 6-3' });

  assert.deepEqual((await findItem('result')).match.sets, [
    { a: 6, b: 4 },
    { a: 6, b: 3 },
  ]);
});

test("a friend's trophy names the player and the trophy", async () => {
  await createValidatedMatch(server, players);

  const { player, trophy } = await findItem('trophy');
  assert.deepEqual([player.displayName, trophy.code], ['Ana Soler', 'first_match']);
});

test('an invitation is listed only once it is accepted', async () => {
  const match = await sendInvitation(server, players);
  assert.deepEqual(await listSortedKinds(), []);

  await requestMatchAction(server, { user: players.opponent, match, action: 'accept' });

  assert.deepEqual(await listSortedKinds(), ['upcomingMatch']);
});

test('an upcoming match has no place or note', async () => {
  await createTestMatch(server, { ...players, place: 'Private court', note: 'Private note' });

  assert.doesNotMatch(JSON.stringify(await findItem('upcomingMatch')), /Private/);
});

test('a cancelled match leaves the feed', async () => {
  const match = await createTestMatch(server, players);

  await requestMatchAction(server, { user: players.creator, match, action: 'cancel' });

  assert.deepEqual(await listSortedKinds(), []);
});

test('a result is not listed before it is validated', async () => {
  await createPendingMatch(server, players);

  assert.deepEqual(await listSortedKinds(), []);
});

test("a result replaces its upcoming item and takes the validation's time", async () => {
  const match = await createTestMatch(server, players);
  server.clock.set(new Date(SATURDAY_10_00));

  await requestSubmission(server, { user: players.creator, match });
  await requestConfirmation(server, { user: players.opponent, match });

  const items = (await listFeed()).filter((item) => item.match);
  assert.deepEqual(
    items.map((item) => [item.kind, item.occurredAt]),
    [['result', SATURDAY_10_00]],
  );
});

test('a match between two friends is listed once', async () => {
  await createTestFriendship(server, reader, players.opponent);
  await createTestMatch(server, players);

  assert.equal((await fetchBody(server, reader, '/feed')).items.length, 1);
});

test("the reader's own upcoming match is not listed", async () => {
  await createTestMatch(server, { creator: players.creator, opponent: reader });

  assert.deepEqual(await listSortedKinds(), []);
});

test('a friend brings their earlier activity once they accept', async () => {
  await createValidatedMatch(server, players);
  await createTestMatch(server, players);
  const user = await createTestUser(server);
  await server.requestAs(user).put(`/friends/${players.creator.id}`);
  assert.deepEqual(await listSortedKinds(user), []);

  await server.requestAs(players.creator).put(`/friends/${user.id}`);

  assert.deepEqual(await listSortedKinds(user), ['result', 'trophy', 'upcomingMatch']);
});

test("unfriending removes the friend's activity", async () => {
  await createValidatedMatch(server, players);

  await server.requestAs(reader).delete(`/friends/${players.creator.id}`);

  assert.deepEqual(await listSortedKinds(), []);
});

test("a friend's match against a player who blocked the reader is hidden", async () => {
  await createValidatedMatch(server, players);
  await createTestBlock(server, players.opponent, reader);

  assert.deepEqual(await listSortedKinds(), ['trophy']);
});

test("a suspended friend's activity is hidden", async () => {
  await createValidatedMatch(server, players);
  await setTestUserStatus(server, players.creator, 'suspended');

  assert.deepEqual(await listSortedKinds(), []);
});

test('Home has the three newest items', async () => {
  const matchIds = [];
  for (let index = 0; index < 4; index += 1) {
    server.clock.advance(1000);
    matchIds.unshift((await createTestMatch(server, players)).id);
  }

  const { activity } = await fetchBody(server, reader, '/home');

  assert.deepEqual(
    activity.map((item) => item.match.id),
    matchIds.slice(0, 3),
  );
});

test('deleteOldFeedEntries keeps only the entries of the last year', async () => {
  await createValidatedMatch(server, players);
  server.clock.advance(366 * DAY_MS);
  const { match } = await createValidatedMatch(server, players);

  await deleteOldFeedEntries(server.context);

  assert.deepEqual(await server.db('feedEntries').select('matchId'), [{ matchId: match.id }]);
});
