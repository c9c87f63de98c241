import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'yaml';
import {
  addTestMember,
  createTestClub,
  createTestInvitation,
  createTestJoinRequest,
  NON_ADMIN_FACTORIES,
} from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const FRAGMENT_NAMES = ['clubs', 'members', 'clubInvites', 'memberImports'];

const BODIES_BY_OPERATION = {
  updateClub: { name: 'Renamed' },
  addMembers: { userIds: ['00000000-0000-4000-8000-000000000000'] },
  updateMember: { memberNumber: '7' },
  createClubInvitation: { name: 'Ana Gil' },
  decideJoinRequest: { decision: 'approve' },
  decideAllJoinRequests: { decision: 'approve', createdUntil: '2040-01-01T00:00:00Z' },
  previewMemberImport: { text: 'Ana Gil' },
  importMembers: { text: 'Ana Gil', selections: [] },
};
const QUERIES_BY_OPERATION = { listMemberCandidates: { name: 'ana' } };

/** Reads the contract, so that a new route under /clubs/{id} is tested without being listed here. */
function listAdminOperations(fragmentName) {
  const fragmentUrl = new URL(`../../openapi/${fragmentName}.yaml`, import.meta.url);
  return Object.entries(parse(readFileSync(fragmentUrl, 'utf8')).paths)
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, { operationId }]) => ({
        path,
        method,
        operationId,
      })),
    )
    .filter(({ path, operationId }) => path.startsWith('/clubs/{id}') && operationId !== 'getClub');
}

async function createPathParams(club) {
  return {
    id: club.id,
    userId: (await addTestMember(server, { club })).id,
    invitationId: (await createTestInvitation(server, { club })).id,
    requestId: (await createTestJoinRequest(server, { club })).id,
  };
}

function sendRequest({ path, method, operationId }, { caller, pathParams }) {
  const url = path.replace(/\{(\w+)\}/g, (_, name) => pathParams[name]);
  const agent = server.requestAs(caller);
  return agent[method](url)
    .query(QUERIES_BY_OPERATION[operationId] ?? {})
    .send(BODIES_BY_OPERATION[operationId]);
}

const adminOperations = FRAGMENT_NAMES.flatMap(listAdminOperations);

for (const operation of adminOperations) {
  for (const [callerName, createCaller] of Object.entries(NON_ADMIN_FACTORIES)) {
    test(`${operation.operationId} returns 403 NOT_CLUB_ADMIN for ${callerName}`, async () => {
      const club = await createTestClub(server);
      const pathParams = await createPathParams(club);
      const caller = await createCaller(server, club);

      const { body } = await sendRequest(operation, { caller, pathParams }).expect(403);

      assert.equal(body.code, 'NOT_CLUB_ADMIN');
    });
  }
}

for (const operation of adminOperations.filter(({ path }) => path.includes('Id}'))) {
  test(`${operation.operationId} returns 404 for a record of another club`, async () => {
    const club = await createTestClub(server);
    const otherClubParams = await createPathParams(await createTestClub(server));
    const pathParams = { ...otherClubParams, id: club.id };

    await sendRequest(operation, { caller: club.admin, pathParams }).expect(404);
  });
}
