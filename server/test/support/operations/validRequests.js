import { buildBookingInputs, buildClubInputs, buildEventInputs } from './clubInputs.js';
import { createOperationFixtures } from './operationFixtures.js';
import { operations } from './operations.js';
import { buildAccountInputs, buildMatchInputs, buildPlayerInputs } from './playerInputs.js';
import { JSON_TYPE } from './sendRequest.js';

// Each maps an operationId to its `{ path, query, body }`, or to several that take different code
// paths. An operation with no entry is sent with no input.
const INPUT_BUILDERS = [
  buildAccountInputs,
  buildPlayerInputs,
  buildMatchInputs,
  buildClubInputs,
  buildBookingInputs,
  buildEventInputs,
];

/** Creates the fixtures, and returns at least one request for every operation that succeeds on them. */
export async function createValidRequests(server) {
  const fixtures = await createOperationFixtures(server);
  const inputs = Object.assign({}, ...INPUT_BUILDERS.map((buildInputs) => buildInputs(fixtures)));
  return operations.flatMap((operation) =>
    [inputs[operation.operationId] ?? {}].flat().map((input) => ({
      operation,
      label: 'valid input',
      user: fixtures.user,
      mediaType: JSON_TYPE,
      path: {},
      ...input,
    })),
  );
}
