import { randomUUID } from 'node:crypto';
import { getDatabaseName } from '../../dev/databases.js';
import { getUserRoom } from '../../src/realtime/rooms.js';
import { DAY_MS } from '../../src/utils/dates.js';
import { createTestCourt, getMadridInstant } from './bookingFixtures.js';
import { addTestMember, createTestClub } from './clubFixtures.js';
import { createPendingMatch } from './resultFixtures.js';
import { waitUntil } from './waitUntil.js';

/** A bookable instant by the system clock, which a server process uses. */
export function getBookableInstant(time = '10:00') {
  return getMadridInstant(time, new Date(Date.now() + 3 * DAY_MS).toISOString().slice(0, 10));
}

/** Returns `count` params for `requestInvitation`, each with a creator and a court of its own. */
export async function createCourtInvitationParams(server, count) {
  const club = await createTestClub(server);
  return Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      creator: await addTestMember(server, { club }),
      opponent: club.admin,
      courtId: (await createTestCourt(server, { club, name: `Court ${index}` })).id,
      scheduledAt: getBookableInstant(),
    })),
  );
}

/** Counts each kind of row that an invitation with a court writes in its one transaction. */
export async function countInvitationRows({ db }) {
  const { rows } = await db.raw(`SELECT
    (SELECT count(*) FROM bookings) AS bookings,
    (SELECT count(*) FROM matches) AS matches,
    (SELECT count(*) FROM graphile_worker.jobs WHERE task_identifier = 'expireInvitation') AS jobs,
    (SELECT count(*) FROM notifications) AS notifications`);
  return rows[0];
}

export function buildInvitationRowCounts(count) {
  return { bookings: count, matches: count, jobs: count, notifications: count };
}

/** Creates a pending match whose auto-validation job is due by the system clock. */
export function createOverdueMatch(server, players) {
  server.clock.set(Date.now() - 4 * DAY_MS);
  return createPendingMatch(server, players);
}

export function waitForDueJobs({ db }) {
  return waitUntil(
    async () => !(await db('graphileWorker.jobs').where('runAt', '<=', new Date()).first()),
  );
}

export function waitForBlockedQuery({ db, context }) {
  const datname = getDatabaseName(context.config.databaseUrl);
  return waitUntil(() => db('pgStatActivity').where({ datname, waitEventType: 'Lock' }).first());
}

/** Calls `run` with a transaction that blocks every other query on `tableName`. */
export function runWithTableLocked({ db }, tableName, run) {
  return db.transaction(async (transaction) => {
    await transaction.raw('LOCK TABLE ??', [tableName]);
    return run(transaction);
  });
}

/** Connects a socket of `user` to `target`, and records what it receives from any process. */
export async function connectRecordingSocket(server, { user, target = server }) {
  const socket = await server.connectSocket(user, target);
  const messages = [];
  socket.onAny((event, payload) => messages.push({ event, payload }));
  const listPayloads = (event) =>
    messages.filter((message) => message.event === event).map(({ payload }) => payload);

  // PostgreSQL delivers notifications in order, so a marker arrives after all earlier events.
  function flushEvents() {
    const event = `marker:${randomUUID()}`;
    return waitUntil(() => {
      server.context.realtime.emit({ rooms: [getUserRoom(user.id)], event });
      return listPayloads(event).length > 0;
    });
  }

  await flushEvents();
  return {
    socket,
    /** Waits for the due jobs and for `minCount` of `event`, and returns all of its payloads. */
    async waitForPayloads(event, minCount = 1) {
      await waitForDueJobs(server);
      await waitUntil(() => listPayloads(event).length >= minCount);
      await flushEvents();
      return listPayloads(event);
    },
  };
}
