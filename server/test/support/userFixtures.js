import { generateToken } from '../../src/features/auth/secrets.js';
import { createAccount, createSession } from '../../src/features/auth/service.js';
import { updateProfile, updateSettings } from '../../src/features/profile/service.js';

/** A valid body for `PUT /me/profile`. */
export function buildTestProfile(overrides) {
  return {
    displayName: 'Test Player',
    description: '',
    city: 'Madrid',
    timeZone: 'Europe/Madrid',
    radiusKm: 25,
    racquet: 'control',
    surface: 'clay',
    level: 'amateur',
    availability: [{ day: 6, start: '09:00', end: '13:00' }],
    ...overrides,
  };
}

/** A signed-in account with no profile: its users row and `token`. */
export async function createTestAccount({ context }, settings = {}) {
  const userId = await createAccount(context, { authSubject: generateToken() });
  const user = await updateSettings(context, { userId, settings });
  return { ...user, token: await createSession(context, { userId }) };
}

/** A signed-in player: its users row and `token`. `overrides` holds profile fields and settings. */
export async function createTestUser(server, overrides = {}) {
  const account = await createTestAccount(server, overrides);
  const profile = buildTestProfile(overrides);
  const user = await updateProfile(server.context, { user: account, profile });
  return { ...user, token: account.token };
}

export async function createTestFriendship(
  { db, clock },
  requester,
  recipient,
  state = 'accepted',
) {
  const friendship = { requestedBy: requester.id, state, createdAt: clock.now() };
  await db('friendships').insert([
    {
      ...friendship,
      userId: requester.id,
      friendId: recipient.id,
      friendSearchName: recipient.searchName,
    },
    {
      ...friendship,
      userId: recipient.id,
      friendId: requester.id,
      friendSearchName: requester.searchName,
    },
  ]);
}

export async function createTestBlock({ db, clock }, blocker, blocked) {
  await db('blocks').insert({
    blockerId: blocker.id,
    blockedId: blocked.id,
    createdAt: clock.now(),
  });
}

export async function setTestUserStatus({ db }, user, status) {
  await db('users').where({ id: user.id }).update({ status });
}
