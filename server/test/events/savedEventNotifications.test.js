import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { sendEventReminder } from '../../src/features/events/reminderJobs.js';
import { removeEvent } from '../../src/features/events/service.js';
import { createTestClub } from '../support/clubFixtures.js';
import {
  cancelTestEvent,
  createTestEvent,
  listPushesAt,
  saveTestEvent,
  updateTestEvent,
} from '../support/eventFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const REMINDER_TIME = '2030-01-11T17:00:00Z';

const server = setUpTestServer();
let club;
let event;
let saver;

beforeEach(async () => {
  club = await createTestClub(server);
  event = await createTestEvent(server, { club, startsAt: '2030-01-12T09:00:00Z' });
  saver = await createTestUser(server);
  await saveTestEvent(server, { event, user: saver });
});

async function listPushTitles(type, instant) {
  const pushes = await listPushesAt(server, { instant, user: saver, type });
  return pushes.map((push) => push.title);
}

describe('an edit', () => {
  const changesByPrefix = {
    'New time': { startsAt: '2030-01-13T09:00:00Z' },
    'New location': { lat: 40.5, lon: -3.6 },
    Updated: { description: 'Now with a doubles draw.' },
  };
  for (const [prefix, changes] of Object.entries(changesByPrefix)) {
    it(`of ${Object.keys(changes)} notifies a saver with "${prefix}"`, async () => {
      await updateTestEvent(server, { club, event, ...changes }).expect(200);

      assert.deepEqual(await listPushTitles('eventChanged'), [`${prefix}: Winter Clay Open`]);
    });
  }

  it('that changes nothing sends no notification', async () => {
    await updateTestEvent(server, { club, event }).expect(200);

    assert.deepEqual(await listPushTitles('eventChanged'), []);
  });

  it('does not notify a player who did not save the event', async () => {
    const user = await createTestUser(server);

    await updateTestEvent(server, { club, event, title: 'Renamed' }).expect(200);

    assert.deepEqual(await listPushesAt(server, { user, type: 'eventChanged' }), []);
  });

  it("labels the club's time for a saver in another time zone", async () => {
    const user = await createTestUser(server, { city: 'Tokyo', timeZone: 'Asia/Tokyo' });
    await saveTestEvent(server, { event, user });

    await updateTestEvent(server, { club, event, title: 'Renamed' }).expect(200);

    const [push] = await listPushesAt(server, { user, type: 'eventChanged' });
    assert.equal(push.body, 'Sat 12 Jan, 10:00 (local time) · Club Las Encinas');
  });
});

describe('a cancellation', () => {
  it('notifies a saver', async () => {
    await cancelTestEvent(server, { club, event });

    assert.deepEqual(await listPushTitles('eventCancelled'), ['Cancelled: Winter Clay Open']);
  });
});

describe('the reminder', () => {
  it('is sent at 18:00 club time on the day before', async () => {
    assert.deepEqual(await listPushTitles('eventReminder', '2030-01-11T16:59:00Z'), []);
    assert.deepEqual(await listPushTitles('eventReminder', REMINDER_TIME), [
      'Tomorrow: Winter Clay Open',
    ]);
  });

  it('is sent once when its job runs twice', async () => {
    server.clock.set(new Date(REMINDER_TIME));

    await sendEventReminder(server.context, { eventId: event.id });

    assert.equal((await listPushTitles('eventReminder')).length, 1);
  });

  it('follows a postponed start', async () => {
    await updateTestEvent(server, { club, event, startsAt: '2030-01-19T09:00:00Z' }).expect(200);

    assert.equal((await listPushTitles('eventReminder', REMINDER_TIME)).length, 0);
    assert.equal((await listPushTitles('eventReminder', '2030-01-18T17:00:00Z')).length, 1);
  });

  it('is not sent when the start moves to today', async () => {
    await updateTestEvent(server, { club, event, startsAt: '2030-01-07T18:00:00Z' }).expect(200);

    assert.deepEqual(await listPushTitles('eventReminder'), []);
  });

  it('is not sent for a cancelled event', async () => {
    await cancelTestEvent(server, { club, event });

    assert.deepEqual(await listPushTitles('eventReminder', REMINDER_TIME), []);
  });
});

describe('removeEvent', () => {
  it('makes the event return 404 to a saver', async () => {
    await removeEvent(server.context, { eventId: event.id });

    await server.requestAs(saver).get(`/events/${event.id}`).expect(404);
  });

  it("replaces a saver's notifications with one that omits the title", async () => {
    await updateTestEvent(server, { club, event, title: 'Offensive title' }).expect(200);

    await removeEvent(server.context, { eventId: event.id });

    const { body } = await server.requestAs(saver).get('/notifications').expect(200);
    const titles = body.items.map((notification) => notification.title);
    assert.deepEqual(titles, ['An event you saved is no longer available']);
  });
});
