import assert from 'node:assert/strict';
import { once } from 'node:events';
import { beforeEach, test } from 'node:test';
import { publishEvent } from '../../src/realtime/publishEvent.js';
import { listAllPages } from '../support/listAllPages.js';
import { createTestMatch, fetchMatch, listDeliveredPushes } from '../support/matchFixtures.js';
import { fetchItemValues } from '../support/readRequests.js';
import { createValidatedMatch } from '../support/resultFixtures.js';
import { createTestComment, createTestFriend, requestComment } from '../support/socialFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createTestBlock,
  createTestFriendship,
  createTestUser,
  setTestUserStatus,
} from '../support/userFixtures.js';

const server = setUpTestServer();
let match, creator, opponent, friend, nonFriend;

beforeEach(async () => {
  ({ match, creator, opponent } = await createValidatedMatch(server));
  friend = await createTestFriend(server, opponent);
  nonFriend = await createTestUser(server);
});

const addComment = (user, text) => createTestComment(server, { user, match, text });
const deleteComment = (user, comment) => server.requestAs(user).delete(`/comments/${comment.id}`);
const endFriendship = () => server.requestAs(opponent).delete(`/friends/${friend.id}`);

async function listTexts(user) {
  const comments = await listAllPages(server.requestAs(user), `/matches/${match.id}/comments`, {
    limit: 2,
  });
  return comments.map((comment) => comment.text);
}

async function isNotifiedOf(user, text) {
  return (await fetchItemValues(server, user, '/notifications', 'body')).includes(text);
}

test('comments of the players and a friend are paged newest first', async () => {
  await addComment(creator, 'First');
  await addComment(friend, 'Second');
  await addComment(opponent, 'Third');

  assert.deepEqual(await listTexts(friend), ['Third', 'Second', 'First']);
});

test('a non-friend cannot comment', async () => {
  await requestComment(server, { user: nonFriend, match }).expect(403, /COMMENTS_NOT_ALLOWED/);
});

test('a pending friend request does not allow commenting', async () => {
  await createTestFriendship(server, nonFriend, creator, 'pending');

  await requestComment(server, { user: nonFriend, match }).expect(403);
});

test('a non-friend gets the count but not the comments', async () => {
  await addComment(creator);

  await server.requestAs(nonFriend).get(`/matches/${match.id}/comments`).expect(403);
  assert.equal((await fetchMatch(server, { user: nonFriend, match })).commentCount, 1);
});

test('only the players can comment on an invitation', async () => {
  const invitation = await createTestMatch(server, { creator, opponent, state: 'invited' });

  await requestComment(server, { user: opponent, match: invitation }).expect(201);
  await requestComment(server, { user: friend, match: invitation }).expect(404);
});

for (const [description, text, expectedStatus] of [
  ['300 emoji', '🎾'.repeat(300), 201],
  ['301 characters', 'a'.repeat(301), 400],
  ['only white space', ' \n\u200b ', 400],
]) {
  test(`a text of ${description} returns ${expectedStatus}`, async () => {
    await requestComment(server, { user: creator, match, text }).expect(expectedStatus);
  });
}

test('concurrent requests with one Idempotency-Key store one comment', async () => {
  const sendComment = () =>
    requestComment(server, { user: friend, match, text: 'Once' })
      .set('Idempotency-Key', 'key-1')
      .expect(201);

  await Promise.all([sendComment(), sendComment(), sendComment()]);

  assert.deepEqual(await listTexts(friend), ['Once']);
});

test('a player gets a push with the author, the text and a link to the match', async () => {
  await addComment(friend, 'Great match');

  const { title, body, link } = (await listDeliveredPushes(server, opponent)).find(
    ({ type }) => type === 'comment',
  );
  assert.deepEqual(
    [title, body, link],
    ['Carla Pons commented on the match', 'Great match', `/m/${match.id}`],
  );
});

test('the author is not notified', async () => {
  await addComment(creator, 'Thanks');

  assert.equal(await isNotifiedOf(creator, 'Thanks'), false);
});

test('a friend who commented is notified of later comments', async () => {
  await addComment(friend);

  await addComment(creator, 'Thanks');

  assert.equal(await isNotifiedOf(friend, 'Thanks'), true);
});

test('a former friend who commented is not notified of later comments', async () => {
  await addComment(friend);
  await endFriendship();

  await addComment(creator, 'Thanks');

  assert.equal(await isNotifiedOf(friend, 'Thanks'), false);
});

test("a blocked author's comment is neither listed nor notified", async () => {
  const author = await createTestFriend(server, creator);
  await addComment(friend, 'Mine');
  await createTestBlock(server, friend, author);

  await addComment(author, 'Hidden');

  assert.deepEqual(await listTexts(friend), ['Mine']);
  assert.equal(await isNotifiedOf(friend, 'Hidden'), false);
});

test("the count leaves out a blocked author's comment", async () => {
  await addComment(friend);

  await createTestBlock(server, creator, friend);

  assert.equal((await fetchMatch(server, { user: creator, match })).commentCount, 0);
});

test("the count leaves out a suspended author's comment", async () => {
  await addComment(friend);

  await setTestUserStatus(server, friend, 'suspended');

  assert.equal((await fetchMatch(server, { user: creator, match })).commentCount, 0);
});

test("the feed's count leaves out a blocked author's comment", async () => {
  const author = await createTestFriend(server, creator);
  await addComment(author);
  await addComment(creator);

  await createTestBlock(server, friend, author);

  const feedMatches = await fetchItemValues(server, friend, '/feed', 'match');
  assert.equal(feedMatches.find(Boolean).commentCount, 1);
});

test('a friend who watches the match receives the comment event', async () => {
  const socket = await server.connectSocket(friend);
  await socket.emitWithAck('match:watch', match.id);

  const [[payload]] = await Promise.all([once(socket, 'comment'), addComment(creator)]);

  assert.deepEqual(payload, { matchId: match.id });
});

test('a non-friend who watches the match receives no comment event', async () => {
  const socket = await server.connectSocket(nonFriend);
  const eventNames = [];
  socket.onAny((eventName) => eventNames.push(eventName));
  await socket.emitWithAck('match:watch', match.id);

  await addComment(creator);
  await Promise.all([
    once(socket, 'sentinel'),
    publishEvent(server.context, { userIds: [nonFriend.id], event: 'sentinel' }),
  ]);

  assert.deepEqual(eventNames, ['sentinel']);
});

test('an author can delete their comment, also after losing access to the match', async () => {
  const comment = await addComment(friend);
  await endFriendship();

  await deleteComment(friend, comment).expect(204);

  assert.deepEqual(await listTexts(creator), []);
});

test('deleting a comment removes its notifications', async () => {
  const comment = await addComment(friend, 'Typo');

  await deleteComment(friend, comment);

  assert.equal(await isNotifiedOf(creator, 'Typo'), false);
});

test("a player cannot delete another author's comment", async () => {
  await deleteComment(creator, await addComment(friend)).expect(403);
});
