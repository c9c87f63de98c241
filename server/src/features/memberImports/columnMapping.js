import { createProblem } from '../../problems/index.js';
import { getHeadingKind } from './headings.js';
import { isNameLike } from './nameCells.js';
import { hasDigit, hasMemberNumbers } from './numberColumn.js';
import { listFilledCells, matchesMajority } from './tableRows.js';

const SHORT_NUMBER_PATTERN = /^[a-z]{0,3}-?\d{1,6}$/i;
const SINGLE_WORD_PATTERN = /^\p{L}+$/u;

/** Returns the kind of each column: null when it is empty or its heading is unknown. */
function listColumnKinds(headings, rows) {
  const headingKinds = headings.map(getHeadingKind);
  return headingKinds.map((kind, columnIndex) => {
    const cells = listFilledCells(rows, columnIndex);
    if (cells.length === 0) {
      return null;
    }
    if (kind === 'surname' && headingKinds[columnIndex - 1] === 'surname') {
      return 'secondSurname';
    }
    return kind === 'person' && !matchesMajority(cells, isNameLike) ? 'number' : kind;
  });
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

function findOnlyColumn({ headings, kinds, kind }) {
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

/**
 * Throws when a text column beside the name columns may hold the rest of each name: it has no
 * heading, as under a merged header cell, or the names are single words without it.
 */
function assertCompleteNames({ headings, rows, nameColumns }) {
  const hasSingleWordNames =
    nameColumns.length === 1 &&
    matchesMajority(listFilledCells(rows, nameColumns[0]), (cell) =>
      SINGLE_WORD_PATTERN.test(cell),
    );

  function isUnreadNamePart(columnIndex) {
    return (
      !nameColumns.includes(columnIndex) &&
      (hasSingleWordNames || !headings[columnIndex]) &&
      matchesMajority(rows, ({ cells }) => isNameLike(cells[columnIndex] ?? ''))
    );
  }

  const columnIndex = nameColumns.find(
    (nameColumn) => isUnreadNamePart(nameColumn - 1) || isUnreadNamePart(nameColumn + 1),
  );
  if (columnIndex !== undefined) {
    const heading = headings[columnIndex];
    throw createProblem('MEMBER_LIST_PARTIAL_NAMES', {
      detail: `the text column beside "${heading}" has no known heading`,
      heading,
    });
  }
}

function mapHeadedColumns(headings, rows) {
  const kinds = listColumnKinds(headings, rows);
  const nameColumns = chooseNameKinds(kinds).map((kind) =>
    findOnlyColumn({ headings, kinds, kind }),
  );
  assertCompleteNames({ headings, rows, nameColumns });
  const numberColumn = kinds.includes('memberNumber')
    ? kinds.indexOf('memberNumber')
    : kinds.findIndex(
        (kind, columnIndex) =>
          kind === 'number' && hasMemberNumbers(rows, { columnIndex, nameColumns }),
      );
  return { nameColumns, numberColumn: numberColumn === -1 ? null : numberColumn };
}

/** Without a header, a column has a meaning only when no other column could have it. */
function mapHeaderlessColumns(rows) {
  const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
  const textColumns = [];
  const numberColumns = [];
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1) {
    const cells = listFilledCells(rows, columnIndex);
    if (matchesMajority(cells, (cell) => SHORT_NUMBER_PATTERN.test(cell))) {
      numberColumns.push(columnIndex);
    } else if (matchesMajority(cells, isNameLike)) {
      textColumns.push(columnIndex);
    }
  }
  const hasUnknownHeader =
    rows[0].cells.filter(isNameLike).filter((cell) => !hasDigit(cell)).length > 1;
  const nameColumns = textColumns.length === 1 && !hasUnknownHeader ? textColumns : [];
  const memberNumberColumns = numberColumns.filter((columnIndex) =>
    hasMemberNumbers(rows, { columnIndex, nameColumns }),
  );
  return {
    nameColumns,
    numberColumn: memberNumberColumns.length === 1 ? memberNumberColumns[0] : null,
  };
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
