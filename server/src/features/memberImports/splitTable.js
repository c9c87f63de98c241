import { findHeader, isTitleRow } from './headings.js';
import { hasListMarker } from './nameCells.js';
import { matchesMajority } from './tableRows.js';

// Three digits or more: a list that counts its lines starts with fewer.
const NUMBER_AND_NAME_PATTERN = /^(\d{3,6})[ .:–-]+(\p{L}.*)$/u;

function isTotalRow({ cells }) {
  return /^(sub)?total(es|s)?\b/i.test(cells.find(Boolean));
}

function isListItem({ cells }) {
  return hasListMarker(cells[0]);
}

/** In a numbered or bulleted message, every line above the first item is an introduction. */
function removeTitleRows(rows) {
  const firstRowIndex = matchesMajority(rows, isListItem)
    ? rows.findIndex(isListItem)
    : rows.findIndex((row) => !isTitleRow(row));
  return firstRowIndex === -1 ? [] : rows.slice(firstRowIndex);
}

/** Gives a list of "0012 Ana Gil" lines a number column and a name column. */
function splitLeadingNumbers(rows) {
  const matches = rows.map(
    ({ cells }) => cells.length === 1 && NUMBER_AND_NAME_PATTERN.exec(cells[0]),
  );
  return matches.every(Boolean)
    ? rows.map((row, rowIndex) => ({ ...row, cells: matches[rowIndex].slice(1) }))
    : rows;
}

/** Separates the header (null when there is none) from the rows that describe members. */
export function splitTable(allRows) {
  const rows = allRows.filter((row) => !isTotalRow(row));
  const header = findHeader(rows);
  if (!header) {
    return { headings: null, memberRows: splitLeadingNumbers(removeTitleRows(rows)) };
  }
  const headings = rows[header.rowIndex].cells;
  const headerText = headings.join();
  const memberRows = rows
    .slice(header.rowIndex + 1)
    .filter((row) => row.cells.join() !== headerText);
  return { headings, memberRows };
}
