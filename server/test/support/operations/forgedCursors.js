import { encodeCursor } from '../../../src/database/paging.js';
import { formatValue } from './mutations.js';
import { listBoundaryValues, listInvalidValues, UNKNOWN_ID } from './schemaValues.js';

const BOOLEAN = { type: 'boolean', example: true };
const DATE = { type: 'string', format: 'date', example: '2030-01-07' };
const ID = { type: 'string', format: 'uuid', example: UNKNOWN_ID };
const INSTANT = { type: 'string', format: 'date-time', example: '2030-01-07T09:00:00Z' };
const INTEGER = { type: 'integer', example: 1 };
const NUMBER = { type: 'number', example: 0.5 };
const TEXT = { type: 'string', maxLength: 20, example: 'ana' };

// A cursor is opaque in the OpenAPI document. These are the sort keys that the lists encode in it.
const SORT_KEYS = [
  [INSTANT, ID],
  [INSTANT, TEXT],
  [TEXT, ID],
  [INTEGER],
  [INTEGER, ID],
  [INTEGER, INTEGER, ID],
  [BOOLEAN, INSTANT, ID],
  [NUMBER, DATE, ID],
  [NUMBER, TEXT, ID, TEXT],
];

function setCursor(request, values) {
  const query = { ...request.query, cursor: encodeCursor(values) };
  return { ...request, query, label: `cursor = ${formatValue(values)}` };
}

/** For each sort key, `request` with a well-formed cursor, and with each forgery of one value. */
export function listCursorCandidates(request) {
  return SORT_KEYS.map((schemas) => {
    const values = schemas.map(({ example }) => example);
    return {
      wellFormedRequest: setCursor(request, values),
      forgedRequests: schemas.flatMap((schema, index) =>
        [...listInvalidValues(schema), ...listBoundaryValues(schema)].map((value) =>
          setCursor(request, values.with(index, value)),
        ),
      ),
    };
  });
}
