import { cleanLine } from '../../utils/text.js';
import { assertRowCount, MAX_COLUMNS, MAX_LEADING_ROWS } from './limits.js';

/** Appends the row unless it has no letter or digit, as in "-----". Throws past the row limit. */
export function appendRow(rows, { rowNumber, cells }) {
  const cleanedCells = cells.slice(0, MAX_COLUMNS).map((cell) => cell && cleanCell(cell));
  if (cleanedCells.some((cell) => /[\p{L}\p{N}]/u.test(cell))) {
    rows.push({ rowNumber, cells: cleanedCells });
    assertRowCount(rows.length - MAX_LEADING_ROWS);
  }
}

/** Straightens apostrophes, and removes the text markers of exports: `="0012"` and `'0012`. */
function cleanCell(cell) {
  return cleanLine(cell.toWellFormed())
    .replace(/[‘’]/g, "'")
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '');
}
