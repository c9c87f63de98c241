import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { runInTransaction } from '../../src/database/transaction.js';
import { publishEvent, removeUserFromRoom } from '../../src/realtime/publishEvent.js';
import { createQueuedRealtime } from '../../src/realtime/queuedRealtime.js';
import { getClubRoom } from '../../src/realtime/rooms.js';
import { createTestClub } from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

/** A connected player, with `flushEvents()` to list the events that their socket has received. */
async function connectPlayer() {
  const user = await createTestUser(server);
  const socket = await server.connectSocket(user);
  const events = [];
  socket.onAny((event) => events.push(event));

  async function flushEvents() {
    const flushed = once(socket, 'flush');
    await publishEvent(server.context, { userIds: [user.id], event: 'flush' });
    await flushed;
    return events.filter((event) => event !== 'flush');
  }
  return { ...user, socket, flushEvents };
}

describe('connection', () => {
  for (const token of [undefined, 'unknown', { nested: true }]) {
    test(`is refused for the token ${JSON.stringify(token)}`, async () => {
      await assert.rejects(server.connectSocket({ token }), { message: 'UNAUTHENTICATED' });
    });
  }

  test('is closed by signing out', async () => {
    const player = await connectPlayer();
    const disconnected = once(player.socket, 'disconnect');

    await server.requestAs(player).delete('/auth/session');

    assert.equal((await disconnected)[0], 'io server disconnect');
  });
});

describe('publishEvent', () => {
  test('reaches only the named users', async () => {
    const recipient = await connectPlayer();
    const otherPlayer = await connectPlayer();
    const received = once(recipient.socket, 'update');

    await publishEvent(server.context, {
      userIds: [recipient.id],
      event: 'update',
      payload: { id: 1 },
    });

    assert.deepEqual(await received, [{ id: 1 }]);
    assert.deepEqual(await otherPlayer.flushEvents(), []);
  });

  test('emits nothing for an empty list of users', async () => {
    await publishEvent(server.context, { userIds: [], event: 'update' });

    assert.deepEqual(server.socketEvents, []);
  });

  test('waits for the commit', async () => {
    await runInTransaction(server.context, async (context) => {
      await publishEvent(context, { room: 'room', event: 'update' });
      assert.equal(server.socketEvents.length, 0);
    });

    assert.equal(server.socketEvents.length, 1);
  });

  test('emits nothing after a rollback', async () => {
    const write = runInTransaction(server.context, async (context) => {
      await publishEvent(context, { room: 'room', event: 'update' });
      throw new Error('write failed');
    });

    await assert.rejects(write, /write failed/);
    assert.deepEqual(server.socketEvents, []);
  });

  test('emits by job from a process with no sockets', async () => {
    const operatorContext = { ...server.context, realtime: createQueuedRealtime(server.context) };
    await publishEvent(operatorContext, { room: 'room', event: 'update' });

    await server.runDueJobs();

    assert.deepEqual(server.socketEvents, [{ rooms: ['room'], event: 'update', payload: {} }]);
  });
});

describe('club room', () => {
  const publishToClub = (club) =>
    publishEvent(server.context, { room: getClubRoom(club.id), event: 'update' });

  async function connectWatchingMember() {
    const member = await connectPlayer();
    const club = await createTestClub(server, { admin: member });
    await member.socket.emitWithAck('club:watch', club.id);
    return { member, club };
  }

  test('reaches a member who watches the club', async () => {
    const { member, club } = await connectWatchingMember();
    const received = once(member.socket, 'update');

    await publishToClub(club);

    assert.deepEqual(await received, [{}]);
  });

  test('does not reach a non-member', async () => {
    const { club } = await connectWatchingMember();
    const nonMember = await connectPlayer();
    await nonMember.socket.emitWithAck('club:watch', club.id);

    await publishToClub(club);

    assert.deepEqual(await nonMember.flushEvents(), []);
  });

  test('does not reach a member after club:unwatch', async () => {
    const { member, club } = await connectWatchingMember();
    await member.socket.emitWithAck('club:unwatch', club.id);

    await publishToClub(club);

    assert.deepEqual(await member.flushEvents(), []);
  });

  test('does not reach a user who was removed from the room', async () => {
    const { member, club } = await connectWatchingMember();
    await removeUserFromRoom(server.context, { userId: member.id, room: getClubRoom(club.id) });
    await member.flushEvents();

    await publishToClub(club);

    assert.deepEqual(await member.flushEvents(), []);
  });
});
