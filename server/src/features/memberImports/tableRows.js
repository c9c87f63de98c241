import { cleanLine } from '../../utils/text.js';
import { assertRowCount, MAX_COLUMNS, MAX_LEADING_ROWS } from './limits.js';

/** Appends `{ rowNumber, cells }` to `rows` unless the row is empty. Throws past the row limit. */
export function appendRow(rows, { rowNumber, cells }) {
  const cleanedCells = cells.slice(0, MAX_COLUMNS).map((cell) => cell && cleanCell(cell));
  if (cleanedCells.some(Boolean)) {
    rows.push({ rowNumber, cells: cleanedCells });
    assertRowCount(rows.length - MAX_LEADING_ROWS);
  }
}

/** Removes the two ways in which exports force a cell to be text: `="0012"` and `'0012`. */
function cleanCell(cell) {
  return cleanLine(cell.toWellFormed())
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '');
}
