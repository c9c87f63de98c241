import { cleanLine } from '../../utils/text.js';
import { assertRowCount, MAX_COLUMNS, MAX_LEADING_ROWS } from './limits.js';

/** False for a separator such as "-----", and for an unused line of a numbered list such as "9.". */
function hasContent(cell) {
  return /[\p{L}\p{N}]/u.test(cell) && !/^\d+[.)]-?$/.test(cell);
}

/** Appends the row unless it has no content. Throws past the row limit. */
export function appendRow(rows, { rowNumber, cells }) {
  const cleanedCells = cells.slice(0, MAX_COLUMNS).map((cell) => cell && cleanCell(cell));
  if (cleanedCells.some(hasContent)) {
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

export function listFilledCells(rows, columnIndex) {
  return rows.map(({ cells }) => cells[columnIndex]).filter(Boolean);
}

export function matchesMajority(items, predicate) {
  return items.filter(predicate).length > items.length / 2;
}
