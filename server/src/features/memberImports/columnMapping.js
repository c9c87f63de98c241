import { createProblem } from '../../problems/index.js';
import { findHeader, getHeadingKind } from './headings.js';

const TITLE_PATTERN =
  /^#|:$|\b(lista|listado|socios|miembros|jugadores|alumnos|members|member list|players|roster)\b/i;
const SHORT_NUMBER_PATTERN = /^[a-z]{0,3}-?\d{1,6}$/i;

export function isNameLike(cell) {
  return /\p{L}.*\p{L}/u.test(cell) && !/\S@\S|:\/\//.test(cell);
}

function listFilledCells(rows, columnIndex) {
  return rows.map(({ cells }) => cells[columnIndex]).filter(Boolean);
}

function isMostly(cells, predicate) {
  return cells.filter(predicate).length > cells.length / 2;
}

function hasDigit(cell) {
  return /\d/.test(cell);
}

/** 1, 2, 3… counts the rows. It changes with the next list, so it identifies nobody. */
function isRowCounter(cells) {
  return cells.every((cell, index) => cell === String(index + 1));
}

function mapHeadedColumns(headings, rows) {
  const kinds = headings.map((heading, columnIndex) => {
    const kind = getHeadingKind(heading);
    const cells = listFilledCells(rows, columnIndex);
    if (cells.length === 0) {
      return null;
    }
    if (kind === 'person' && !isMostly(cells, isNameLike)) {
      return isMostly(cells, hasDigit) ? 'memberNumber' : null;
    }
    if (kind === 'number' && (!isMostly(cells, hasDigit) || isRowCounter(cells))) {
      return null;
    }
    return kind;
  });

  function findNameColumn(kind) {
    const columnIndex = kinds.indexOf(kind);
    if (columnIndex !== kinds.lastIndexOf(kind)) {
      const heading = headings[columnIndex];
      throw createProblem('MEMBER_LIST_REPEATED_COLUMN', {
        detail: `more than one column has the heading "${heading}" or an equivalent`,
        heading,
      });
    }
    return columnIndex;
  }

  const numberKind = ['memberNumber', 'number'].find((kind) => kinds.includes(kind));
  return {
    nameColumns: chooseNameKinds(kinds).map(findNameColumn),
    numberColumn: numberKind ? kinds.indexOf(numberKind) : null,
  };
}

/** Returns the kinds of the columns that, joined in this order, give a full name. */
function chooseNameKinds(kinds) {
  if (kinds.includes('fullName')) {
    return ['fullName'];
  }
  const firstKinds = kinds.includes('surname') ? ['givenName', 'name'] : ['name', 'givenName'];
  const firstKind = [...firstKinds, 'person'].find((kind) => kinds.includes(kind));
  return [firstKind, 'middleName', 'surname', 'secondSurname'].filter((kind) =>
    kinds.includes(kind),
  );
}

/** Without a header, a column has a meaning only when no other column could have it. */
function mapHeaderlessColumns(rows) {
  const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
  const textColumns = [];
  const numberColumns = [];
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1) {
    const cells = listFilledCells(rows, columnIndex);
    if (isMostly(cells, (cell) => SHORT_NUMBER_PATTERN.test(cell))) {
      numberColumns.push(columnIndex);
    } else if (isMostly(cells, isNameLike)) {
      textColumns.push(columnIndex);
    }
  }
  const hasUnknownHeader =
    rows[0].cells.filter(isNameLike).filter((cell) => !hasDigit(cell)).length > 1;
  const memberNumberColumns = numberColumns.filter(
    (columnIndex) => !isRowCounter(listFilledCells(rows, columnIndex)),
  );
  return {
    nameColumns: textColumns.length === 1 && !hasUnknownHeader ? textColumns : [],
    numberColumn: memberNumberColumns.length === 1 ? memberNumberColumns[0] : null,
  };
}

function isTitleRow({ cells }) {
  const filledCells = cells.filter(Boolean);
  return filledCells.length === 1 && TITLE_PATTERN.test(filledCells[0]);
}

function isTotalRow({ cells }) {
  return /^(sub)?total(es|s)?\b/i.test(cells.find(Boolean));
}

/** Separates the header (null when there is none) from the rows that describe members. */
export function splitTable(rows) {
  const header = findHeader(rows);
  const headings = header ? rows[header.rowIndex].cells : null;
  const firstRowIndex = header ? header.rowIndex + 1 : rows.findIndex((row) => !isTitleRow(row));
  const headerText = headings?.join();
  const memberRows = (firstRowIndex === -1 ? [] : rows.slice(firstRowIndex)).filter(
    (row) => !isTotalRow(row) && row.cells.join() !== headerText,
  );
  return { headings, memberRows };
}

/** @returns {{ nameColumns: number[], numberColumn: number | null }} Column indexes. */
export function mapColumns({ headings, memberRows }) {
  const hasOneColumn = memberRows.every(({ cells }) => cells.length === 1);
  if (hasOneColumn && !getHeadingKind(memberRows[0].cells[0])) {
    return { nameColumns: [0], numberColumn: null };
  }
  const mapping = headings
    ? mapHeadedColumns(headings, memberRows)
    : mapHeaderlessColumns(memberRows);
  if (mapping.nameColumns.length === 0) {
    throw createProblem('MEMBER_LIST_NO_NAME_COLUMN', {
      detail: 'add a header row with "Name", or with "First name" and "Last name"',
    });
  }
  return mapping;
}
