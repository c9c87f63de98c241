import { getNameKey } from '../members/listedIdentity.js';
import { hasPhoneNumber } from './nameCells.js';
import { listFilledCells, matchesMajority } from './tableRows.js';

const MAX_SHARED_NUMBER_RATIO = 0.1;

export function hasDigit(cell = '') {
  return /\d/.test(cell);
}

function isRowCounter(cells) {
  return cells.every((cell, index) => cell === String(index + 1));
}

/** Counts the rows whose number first appeared beside a different name. */
function countSharedNumbers(rows, { columnIndex, nameColumns }) {
  const namesByNumber = new Map();
  let sharedCount = 0;
  for (const { cells } of rows.filter((row) => hasDigit(row.cells[columnIndex]))) {
    const name = nameColumns.map((nameColumn) => cells[nameColumn]).join(' ');
    const holderName = namesByNumber.get(cells[columnIndex]) ?? name;
    namesByNumber.set(cells[columnIndex], holderName);
    if (name !== holderName && getNameKey(name) !== getNameKey(holderName)) {
      sharedCount += 1;
    }
  }
  return sharedCount;
}

/**
 * Judges a column with a vague heading, or none, by its cells. Row counters, phone numbers and
 * values that people share (fees, birth years, house numbers) identify no member.
 */
export function hasMemberNumbers(rows, { columnIndex, nameColumns }) {
  const cells = listFilledCells(rows, columnIndex);
  return (
    matchesMajority(cells, (cell) => hasDigit(cell) && !hasPhoneNumber(cell)) &&
    !isRowCounter(cells) &&
    countSharedNumbers(rows, { columnIndex, nameColumns }) <= cells.length * MAX_SHARED_NUMBER_RATIO
  );
}
