import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { listCursorCandidates } from '../support/operations/forgedCursors.js';
import { listBoundaryRequests, listInvalidRequests } from '../support/operations/mutations.js';
import { operations } from '../support/operations/operations.js';
import { startRollbackServer } from '../support/operations/rollbackServer.js';
import { createValidRequests } from '../support/operations/validRequests.js';
import { TestServer } from '../support/testServer.js';

// Every write is rolled back, so all tests share one set of fixtures.
const server = new TestServer();
let rollbackServer;
let validRequests;

before(async () => {
  await server.start();
  validRequests = await createValidRequests(server);
  rollbackServer = await startRollbackServer(server);
});

after(async () => {
  await rollbackServer?.stop();
  await server.stop();
});

const isSuccess = ({ status }) => status < 300;
const isClientProblem = ({ status, mediaType }) =>
  status >= 400 && status < 500 && mediaType === 'application/problem+json';
const isHandled = (response) => isSuccess(response) || isClientProblem(response);

async function assertEveryResponse(requests, isExpected) {
  const failures = [];
  for (const request of requests) {
    const response = await rollbackServer.send(request);
    if (!isExpected(response)) {
      failures.push(`${request.label}: ${response.status} ${response.body.code ?? ''}`);
    }
  }
  assert.notEqual(requests.length, 0, 'No request was generated');
  assert.deepEqual(failures, []);
}

/** The forgeries of each cursor that `request` accepts. */
async function listForgedCursorRequests(request) {
  const requests = [];
  for (const { wellFormedRequest, forgedRequests } of listCursorCandidates(request)) {
    const response = await rollbackServer.send(wellFormedRequest);
    if (response.body.code !== 'INVALID_CURSOR') {
      requests.push(wellFormedRequest, ...forgedRequests);
    }
  }
  assert.notEqual(requests.length, 0, 'Add the sort key of this list to forgedCursors.js');
  return requests;
}

for (const operation of operations) {
  const listValidRequests = () =>
    validRequests.filter((request) => request.operation === operation);

  describe(operation.operationId, () => {
    test('accepts the valid input in test/support/operations', async () => {
      await assertEveryResponse(listValidRequests(), isSuccess);
    });

    if (operation.parameters.length > 0 || Object.keys(operation.content).length > 0) {
      test('returns a 4xx problem for invalid input', async () => {
        await assertEveryResponse(
          listValidRequests().flatMap(listInvalidRequests),
          isClientProblem,
        );
      });

      test('returns no 5xx for boundary values', async () => {
        await assertEveryResponse(listValidRequests().flatMap(listBoundaryRequests), isHandled);
      });
    }

    if (operation.parameters.some(({ name }) => name === 'cursor')) {
      test('returns no 5xx for a forged cursor', async () => {
        for (const request of listValidRequests()) {
          await assertEveryResponse(await listForgedCursorRequests(request), isHandled);
        }
      });
    }
  });
}
