import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createTestMatch, createTestPlayers, fetchMatch } from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

const REQUEST_BY_ACTION = {
  accept: { path: 'accept' },
  decline: { path: 'decline' },
  cancel: { path: 'cancel' },
  reschedule: { path: 'proposals', body: { scheduledAt: '2030-01-20T09:00:00Z' } },
};
const ACTIONS = Object.keys(REQUEST_BY_ACTION);

const CLOSED_STATUSES = {
  creator: { accept: 403, decline: 403, cancel: 409, reschedule: 409 },
  opponent: { accept: 409, decline: 409, cancel: 409, reschedule: 409 },
  nonParticipant: { accept: 404, decline: 404, cancel: 404, reschedule: 404 },
};

const EXPECTED_STATUSES_BY_STATE = {
  invited: {
    ...CLOSED_STATUSES,
    creator: { accept: 403, decline: 403, cancel: 200, reschedule: 200 },
    opponent: { accept: 200, decline: 200, cancel: 409, reschedule: 200 },
  },
  accepted: {
    ...CLOSED_STATUSES,
    creator: { accept: 403, decline: 403, cancel: 200, reschedule: 200 },
    opponent: { accept: 409, decline: 409, cancel: 200, reschedule: 200 },
  },
  declined: CLOSED_STATUSES,
  cancelled: CLOSED_STATUSES,
  played: CLOSED_STATUSES,
  pending_validation: CLOSED_STATUSES,
  disputed: CLOSED_STATUSES,
  validated: {
    ...CLOSED_STATUSES,
    nonParticipant: { accept: 403, decline: 403, cancel: 403, reschedule: 403 },
  },
};

async function createMatchAndCaller({ state, role }) {
  const players = await createTestPlayers(server);
  const match = await createTestMatch(server, { ...players, state });
  return { match, user: players[role] ?? (await createTestUser(server)) };
}

for (const [state, statusesByRole] of Object.entries(EXPECTED_STATUSES_BY_STATE)) {
  describe(`a match in state ${state}`, () => {
    for (const [role, statusByAction] of Object.entries(statusesByRole)) {
      for (const [action, expectedStatus] of Object.entries(statusByAction)) {
        test(`returns ${expectedStatus} to ${action} by the ${role}`, async () => {
          const { match, user } = await createMatchAndCaller({ state, role });
          const { path, body } = REQUEST_BY_ACTION[action];

          const response = await server
            .requestAs(user)
            .post(`/matches/${match.id}/${path}`)
            .send(body);

          assert.equal(response.status, expectedStatus);
        });
      }
    }

    for (const role of ['creator', 'opponent']) {
      test(`lists in allowedActions exactly what succeeds for the ${role}`, async () => {
        const { allowedActions } = await fetchMatch(
          server,
          await createMatchAndCaller({ state, role }),
        );

        assert.deepEqual(
          allowedActions.filter((action) => ACTIONS.includes(action)),
          ACTIONS.filter((action) => statusesByRole[role][action] === 200),
        );
      });
    }
  });
}
