import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { runInTransaction } from '../../src/database/transaction.js';
import * as notifications from '../../src/features/notifications/service.js';
import { deleteProfile } from '../../src/features/profile/service.js';
import { DAY_MS } from '../../src/utils/dates.js';
import { listAllPages } from '../support/listAllPages.js';
import { featuresWithTestNotifications } from '../support/notificationFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser, setTestUserStatus } from '../support/userFixtures.js';

const server = setUpTestServer();
let actor;
let recipient;

beforeEach(async () => {
  server.context.features = featuresWithTestNotifications;
  actor = await createTestUser(server, { displayName: 'Ana' });
  recipient = await createTestUser(server);
});

function notifyRecipient(overrides, context = server.context) {
  return notifications.notifyUsers(context, {
    userIds: [recipient.id],
    type: 'testInvitation',
    actorId: actor.id,
    data: { matchId: 'a' },
    ...overrides,
  });
}

const listInbox = () => listAllPages(server.requestAs(recipient), '/notifications', { limit: 2 });
const listLinks = async () => (await listInbox()).map(({ link }) => link);
const updateSettings = (body) =>
  server.requestAs(recipient).patch('/me/settings').send(body).expect(200);
const markRead = (user, body) =>
  server.requestAs(user).post('/notifications/read').send(body).expect(204);

async function getUnreadCounts() {
  return (await server.requestAs(recipient).get('/notifications/unread-counts').expect(200)).body;
}

describe('delivery', () => {
  test('pushes the same notification that the inbox lists', async () => {
    await notifyRecipient();

    await server.runDueJobs();

    const [payload] = await listInbox();
    const expectedPush = { userId: recipient.id, type: 'testInvitation', payload };
    assert.deepEqual(JSON.parse(JSON.stringify(server.pushes)), [expectedPush]);
  });

  test('pushes once when the job runs twice', async () => {
    const id = randomUUID();
    await notifyRecipient({ id });
    await server.runDueJobs();

    await notifications.deliverNotifications(server.context, { notificationIds: [id] });

    assert.equal(server.pushes.length, 1);
  });

  test('keeps a muted category in the inbox and does not alert', async () => {
    await updateSettings({ mutedNotificationCategories: ['invitation'] });
    await notifyRecipient();

    await server.runDueJobs();

    assert.deepEqual(server.pushes, []);
    assert.equal((await listInbox())[0].shouldAlert, false);
  });

  test('leaves no notification or push when the write rolls back', async () => {
    const write = runInTransaction(server.context, async (context) => {
      await notifyRecipient({}, context);
      throw new Error('write failed');
    });
    await assert.rejects(write, /write failed/);

    await server.runDueJobs();

    assert.deepEqual([await listInbox(), server.pushes], [[], []]);
  });

  test('skips a suspended recipient', async () => {
    await setTestUserStatus(server, recipient, 'suspended');
    await notifyRecipient();

    await server.runDueJobs();

    assert.deepEqual(server.pushes, []);
  });

  test('rejects a type that no feature defines', async () => {
    await assert.rejects(notifyRecipient({ type: 'unknown' }), /received unknown/);
  });
});

describe('GET /notifications', () => {
  test("renders in the recipient's current locale and time zone", async () => {
    await notifyRecipient();
    await updateSettings({ locale: 'es' });

    const [{ title, body }] = await listInbox();

    assert.deepEqual({ title, body }, { title: 'Ana te invita', body: 'sáb 12 ene, 10:00' });
  });

  test("replaces a deleted actor's name", async () => {
    await notifyRecipient();
    await deleteProfile(server.context, { userId: actor.id });

    assert.equal((await listInbox())[0].title, 'Deleted player invites you');
  });

  test('pages from newest to oldest', async () => {
    for (const matchId of ['a', 'b', 'c']) {
      await notifyRecipient({ data: { matchId } });
      server.clock.advance(1);
    }

    assert.deepEqual(await listLinks(), ['/m/c', '/m/b', '/m/a']);
  });

  test("omits another player's notifications", async () => {
    await notifyRecipient({ userIds: [actor.id] });

    assert.deepEqual(await listInbox(), []);
  });

  test('shows an answered subject as read, with no buttons', async () => {
    await notifyRecipient();
    const subject = { userIds: [recipient.id], data: { matchId: 'a' } };

    await notifications.markSubjectNotificationsRead(server.context, subject);

    const [{ isRead, actions }] = await listInbox();
    assert.deepEqual({ isRead, actions }, { isRead: true, actions: [] });
  });
});

describe('unread counts', () => {
  beforeEach(async () => {
    await notifyRecipient();
    await notifyRecipient();
    await notifyRecipient({ type: 'testClubNews' });
  });

  test('are given in total and for each tab', async () => {
    const byTab = { Home: 0, Find: 0, Matches: 2, Clubs: 1, Profile: 0 };

    assert.deepEqual(await getUnreadCounts(), { total: 3, byTab });
  });

  test('are part of GET /home', async () => {
    const { body } = await server.requestAs(recipient).get('/home').expect(200);

    assert.equal(body.unreadNotificationCount, 3);
  });

  test('drop to zero when all are marked read', async () => {
    await markRead(recipient, {});

    assert.equal((await getUnreadCounts()).total, 0);
  });

  test('drop for the tab that is marked read', async () => {
    await markRead(recipient, { tab: 'Matches' });

    const { byTab } = await getUnreadCounts();
    assert.deepEqual([byTab.Matches, byTab.Clubs], [0, 1]);
  });

  test('drop by the ids that are marked read', async () => {
    await markRead(recipient, { ids: [(await listInbox())[0].id] });

    assert.equal((await getUnreadCounts()).total, 2);
  });

  test('do not change when another player marks the ids', async () => {
    await markRead(actor, { ids: [(await listInbox())[0].id] });

    assert.equal((await getUnreadCounts()).total, 3);
  });
});

describe('removal', () => {
  beforeEach(async () => {
    await notifyRecipient({ data: { matchId: 'older' } });
    server.clock.advance(2 * DAY_MS);
    await notifyRecipient({ data: { matchId: 'newer' } });
  });

  test('the clean-up job deletes notifications older than 90 days', async () => {
    server.clock.advance(89 * DAY_MS);

    await notifications.deleteOldNotifications(server.context);

    assert.deepEqual(await server.db('notifications').select('data'), [
      { data: { matchId: 'newer' } },
    ]);
  });

  test("deleting a subject's notifications keeps the others", async () => {
    await notifications.deleteSubjectNotifications(server.context, { data: { matchId: 'newer' } });

    assert.deepEqual(await listLinks(), ['/m/older']);
  });
});
