import { calculateInvitationExpiry } from '../../src/features/matches/invitationRules.js';
import { insertMatch } from '../../src/features/matches/queries.js';
import { addMilliseconds, HOUR_MS } from '../../src/utils/dates.js';
import { fetchBody } from './readRequests.js';
import { createTestUser } from './userFixtures.js';

/** 10:00 in Madrid on the Saturday after the test clock starts. */
export const SATURDAY_10_00 = '2030-01-12T09:00:00.000Z';

const STATES_BEFORE_PLAY = ['invited', 'accepted', 'declined', 'cancelled'];
const STATES_BEFORE_ACCEPTANCE = ['invited', 'declined', 'cancelled'];

export async function createTestPlayers(server) {
  return {
    creator: await createTestUser(server, { displayName: 'Ana Soler' }),
    opponent: await createTestUser(server, { displayName: 'Bruno Gil' }),
  };
}

/**
 * Inserts a matches row in any state, `played` included, with no notification or result row.
 * By default a match is next Saturday, or 3 hours ago when its state implies that it was played.
 */
export function createTestMatch(
  { db, clock },
  { creator, opponent, state = 'accepted', ...fields },
) {
  const now = clock.now();
  const defaultTime = STATES_BEFORE_PLAY.includes(state)
    ? SATURDAY_10_00
    : addMilliseconds(now, -3 * HOUR_MS);
  const scheduledAt = new Date(fields.scheduledAt ?? defaultTime);
  return insertMatch(db, {
    creatorId: creator.id,
    opponentId: opponent.id,
    creatorLevel: creator.level,
    opponentLevel: opponent.level,
    state: state === 'played' ? 'accepted' : state,
    format: 'bo3',
    acceptedAt: STATES_BEFORE_ACCEPTANCE.includes(state) ? null : now,
    expiresAt: calculateInvitationExpiry({ opponentId: opponent.id, scheduledAt, now }),
    createdAt: now,
    ...fields,
    scheduledAt,
  });
}

/** Starts `POST /matches`. With no `opponent` it asks for an invite link. */
export function requestInvitation(server, { creator, opponent, ...body }) {
  return server
    .requestAs(creator)
    .post('/matches')
    .send({ opponentId: opponent?.id, scheduledAt: SATURDAY_10_00, format: 'bo3', ...body });
}

/** Sends an invitation through the API and returns the creator's view of it. */
export async function sendInvitation(server, params) {
  const { body } = await requestInvitation(server, params).expect(201);
  return body;
}

export function requestMatchAction(server, { user, match, action }) {
  return server.requestAs(user).post(`/matches/${match.id}/${action}`);
}

export function requestProposal(server, { user, match, ...body }) {
  return server.requestAs(user).post(`/matches/${match.id}/proposals`).send(body);
}

export async function sendProposal(server, params) {
  const { body } = await requestProposal(server, params).expect(200);
  return body.proposal;
}

export function requestProposalAction(server, { user, match, proposal, action }) {
  return server.requestAs(user).post(`/matches/${match.id}/proposals/${proposal.id}/${action}`);
}

export function fetchMatch(server, { user, match }) {
  return fetchBody(server, user, `/matches/${match.id}`);
}

/** Runs the due jobs and returns the pushes that `user` has received, oldest first. */
export async function listDeliveredPushes(server, user) {
  await server.runDueJobs();
  return server.pushes
    .filter(({ userId }) => userId === user.id)
    .map(({ type, payload }) => ({ ...payload, type }));
}
