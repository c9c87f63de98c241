import { createProblem } from '../../problems/index.js';
import { countCodePoints } from '../../utils/text.js';
import { mapColumns } from './columnMapping.js';
import { isTitleRow } from './headings.js';
import { assertRowCount } from './limits.js';
import { formatName, isNameLike } from './nameCells.js';
import { hasDigit } from './numberColumn.js';
import { decodeText, readDelimitedText } from './readDelimitedText.js';
import { isZipArchive, readWorkbook } from './readWorkbook.js';
import { splitTable } from './splitTable.js';

const MAX_NAME_LENGTH = 120;
const MAX_NAME_WORDS = 15;
const MAX_NUMBER_LENGTH = 40;
// "y" is absent because it also joins two Spanish surnames.
const CONJUNCTION_PATTERN = / ([&+/]|and) /i;

function readTable({ buffer, text }) {
  if (!buffer) {
    return readDelimitedText(text);
  }
  return isZipArchive(buffer) ? readWorkbook(buffer) : readDelimitedText(decodeText(buffer));
}

function findUnreadableCause({ cells, name, memberNumber }) {
  if (!name) {
    return 'missingName';
  }
  if (name.split(/[,;]/).length > 2 || CONJUNCTION_PATTERN.test(name)) {
    return 'severalNames';
  }
  if (countCodePoints(name) > MAX_NAME_LENGTH || name.split(/\P{L}+/u).length > MAX_NAME_WORDS) {
    return 'nameTooLong';
  }
  if (!isNameLike(name) || isTitleRow({ cells }) || /^#|^n\/a$|\uFFFD/i.test(name)) {
    return 'invalidName';
  }
  return countCodePoints(memberNumber) > MAX_NUMBER_LENGTH ? 'numberTooLong' : undefined;
}

function truncateText(text, maxLength) {
  return [...text].slice(0, maxLength).join('');
}

function toEntry({ rowNumber, cells }, { nameColumns, numberColumn }) {
  const nameCells = nameColumns.map((columnIndex) => cells[columnIndex]).filter(Boolean);
  const name = nameCells.length === 1 ? formatName(nameCells[0]) : nameCells.join(' ');
  // "-", "s/n" and "pending" stand for a missing number.
  const memberNumber = hasDigit(cells[numberColumn]) ? cells[numberColumn] : '';
  return {
    rowNumber,
    cells,
    listedName: truncateText(name, MAX_NAME_LENGTH),
    memberNumber: truncateText(memberNumber, MAX_NUMBER_LENGTH) || null,
    cause: findUnreadableCause({ cells, name, memberNumber }),
  };
}

/**
 * Reads an uploaded file (`buffer`) or pasted `text`. Each of the returned `entries` is
 * `{ rowNumber, cells, listedName, memberNumber, cause }`, with a `cause` when it is unreadable.
 */
export async function readMemberList(source) {
  const { rows, delimiter = null, sheetName = null } = await readTable(source);
  const { headings, memberRows } = splitTable(rows);
  assertRowCount(memberRows.length);
  if (memberRows.length === 0) {
    throw createProblem('MEMBER_LIST_EMPTY');
  }
  const mapping = mapColumns({ headings, memberRows });
  const entries = memberRows.map((row) => toEntry(row, mapping));
  return { entries, headings, mapping, delimiter, sheetName };
}
