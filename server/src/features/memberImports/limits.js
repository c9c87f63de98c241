import { createProblem } from '../../problems/index.js';

export const MAX_LIST_BYTES = 2 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
const MAX_MEMBER_ROWS = 5000;
/** The header is looked for in this many non-empty rows at the top. */
export const MAX_LEADING_ROWS = 30;
/** Columns beyond this one are ignored. */
export const MAX_COLUMNS = 200;

export function assertRowCount(rowCount) {
  if (rowCount > MAX_MEMBER_ROWS) {
    throw createProblem('MEMBER_LIST_TOO_MANY_ROWS', {
      detail: `a member list must have at most ${MAX_MEMBER_ROWS} rows`,
      maxRowCount: MAX_MEMBER_ROWS,
    });
  }
}
