import { createProblem } from '../../problems/index.js';
import { countCodePoints } from '../../utils/text.js';
import { isNameLike, mapColumns, splitTable } from './columnMapping.js';
import { assertRowCount } from './limits.js';
import { decodeText, readDelimitedText } from './readDelimitedText.js';
import { isZipArchive, readWorkbook } from './readWorkbook.js';

const MAX_NAME_LENGTH = 120;
const MAX_NAME_WORDS = 15;
const MAX_NUMBER_LENGTH = 40;
const LIST_MARKER_PATTERN = /^(\d+ ?[.)-]+ ?|[-–*] |[•·] ?)(?=\p{L})/u;

function readTable({ buffer, text }) {
  if (!buffer) {
    return readDelimitedText(text);
  }
  return isZipArchive(buffer) ? readWorkbook(buffer) : readDelimitedText(decodeText(buffer));
}

/** Removes a bullet or "1.", and turns "Surname, Name" into "Name Surname". */
function formatName(cell) {
  const parts = cell
    .replace(LIST_MARKER_PATTERN, '')
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  const isSurnameFirst = parts.length === 2 && !/^(jr|sr|ii|iii)\.?$/i.test(parts[1]);
  return isSurnameFirst ? `${parts[1]} ${parts[0]}` : parts.join(', ');
}

function findUnreadableCause({ name, memberNumber }) {
  if (!name) {
    return 'missingName';
  }
  if (name.split(/[,;]/).length > 2) {
    return 'severalNames';
  }
  if (countCodePoints(name) > MAX_NAME_LENGTH || name.split(/\P{L}+/u).length > MAX_NAME_WORDS) {
    return 'nameTooLong';
  }
  if (!isNameLike(name) || /^#|^n\/a$|\uFFFD/i.test(name)) {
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
  const memberNumber = cells[numberColumn] ?? '';
  return {
    rowNumber,
    cells,
    listedName: truncateText(name, MAX_NAME_LENGTH),
    memberNumber: truncateText(memberNumber, MAX_NUMBER_LENGTH) || null,
    cause: findUnreadableCause({ name, memberNumber }),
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
