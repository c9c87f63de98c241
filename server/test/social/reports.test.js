import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestClub } from '../support/clubFixtures.js';
import { createTestEvent } from '../support/eventFixtures.js';
import { createTestMatch, fetchMatch } from '../support/matchFixtures.js';
import { fetchBody, fetchItemValues } from '../support/readRequests.js';
import { createTestComment, requestReport } from '../support/socialFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestBlock, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();
let reporter, author, match, comment;

beforeEach(async () => {
  reporter = await createTestUser(server, { displayName: 'Ana Soler' });
  author = await createTestUser(server, {
    displayName: 'Bruno Gil',
    description: 'Buy my racquets',
  });
  match = await createTestMatch(server, { creator: reporter, opponent: author });
  comment = await createTestComment(server, { user: author, match, text: 'You cheat' });
});

const sendReport = (fields) => requestReport(server, { user: reporter, ...fields }).expect(204);
const reportComment = (fields) =>
  sendReport({ subjectType: 'comment', subject: comment, ...fields });
const listReports = () => server.runOperator('list-reports');

test('list-reports shows the author, reporter, reason, details and content', async () => {
  await reportComment({ reason: 'harassment', details: 'Third time' });

  assert.match(await listReports(), /Bruno Gil +Ana Soler +harassment +Third time +You cheat/);
});

test('a report keeps the text of a comment that its author deletes', async () => {
  await reportComment();

  await server.requestAs(author).delete(`/comments/${comment.id}`).expect(204);

  assert.match(await listReports(), /You cheat/);
});

test('a repeated report updates the first', async () => {
  await reportComment({ reason: 'spam' });
  await reportComment({ reason: 'harassment' });

  assert.deepEqual(await server.db('reports').select('reason'), [{ reason: 'harassment' }]);
});

test('a player who blocked the reporter can still be reported', async () => {
  await createTestBlock(server, author, reporter);

  await sendReport({ subject: author });

  assert.match(await listReports(), /Buy my racquets/);
});

test('reporting a comment that the caller cannot read returns 404', async () => {
  const user = await createTestUser(server);

  await requestReport(server, { user, subjectType: 'comment', subject: comment }).expect(404);
});

test('reporting oneself returns 422', async () => {
  await requestReport(server, { user: reporter, subject: reporter }).expect(422);
});

test('dismiss-report closes the report', async () => {
  await reportComment();
  const { id } = await server.db('reports').first();

  await server.runOperator('dismiss-report', id);

  assert.equal(await listReports(), 'No rows.\n');
});

test('remove-comment deletes the comment and closes its reports', async () => {
  await reportComment();

  await server.runOperator('remove-comment', comment.id);

  assert.equal((await fetchMatch(server, { user: reporter, match })).commentCount, 0);
  assert.equal(await listReports(), 'No rows.\n');
});

test('remove-event deletes the event and closes its reports', async () => {
  const event = await createTestEvent(server, { club: await createTestClub(server) });
  await sendReport({ subjectType: 'event', subject: event });

  await server.runOperator('remove-event', event.id);

  await server.requestAs(reporter).get(`/events/${event.id}`).expect(404);
  assert.equal(await listReports(), 'No rows.\n');
});

test('clear-profile resets the name and the description', async () => {
  await server.runOperator('clear-profile', author.id);

  const { displayName, description } = await fetchBody(server, author, '/me');
  assert.deepEqual([displayName, description], ['Player', '']);
});

test("suspend-account revokes the player's token", async () => {
  await server.runOperator('suspend-account', author.id);

  await server.requestAs(author).get('/me').expect(401);
});

test("suspend-account hides the player's comments", async () => {
  await server.runOperator('suspend-account', author.id);

  assert.deepEqual(
    await fetchItemValues(server, reporter, `/matches/${match.id}/comments`, 'id'),
    [],
  );
});

test("suspend-account cancels the player's future matches", async () => {
  await server.runOperator('suspend-account', author.id);

  assert.equal((await fetchMatch(server, { user: reporter, match })).state, 'cancelled');
});

test('restore-account makes a suspended player visible again', async () => {
  await server.runOperator('suspend-account', author.id);

  await server.runOperator('restore-account', author.id);

  assert.deepEqual(await fetchItemValues(server, reporter, '/players', 'id'), [author.id]);
});

test('restore-account refuses a deleted account', async () => {
  await server.requestAs(author).delete('/me').expect(204);

  await assert.rejects(server.runOperator('restore-account', author.id), { code: 'NOT_FOUND' });
});
