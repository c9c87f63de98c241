import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { createProblem } from '../../problems/index.js';
import { findHeader } from './headings.js';
import { MAX_LEADING_ROWS, MAX_UNPACKED_BYTES } from './limits.js';
import { appendRow } from './tableRows.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
const MAX_GRID_CELLS = 5_000_000;

export function isZipArchive(buffer) {
  return buffer.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Sums the declared entry sizes. fflate never inflates an entry beyond its declared size. */
function measureUnpackedBytes(buffer) {
  let byteCount = 0;
  unzipSync(buffer, {
    filter: (entry) => {
      byteCount += Math.max(entry.originalSize, entry.size);
      return false;
    },
  });
  return byteCount;
}

function parseColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** read-excel-file allocates each sheet as a full rectangle, up to its farthest row and column. */
function countGridCells(buffer) {
  const entries = unzipSync(buffer, { filter: (entry) => entry.name.endsWith('.xml') });
  let cellCount = 0;
  for (const bytes of Object.values(entries)) {
    let rowCount = 0;
    let columnCount = 1;
    for (const [, letters, digits] of strFromU8(bytes).matchAll(/\sr=["']([A-Z]*)(\d+)["']/g)) {
      rowCount = Math.max(rowCount, Number(digits));
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
    cellCount += rowCount * columnCount;
  }
  return cellCount;
}

/** Returns the workbook's sheets, or null when parsing them would need too much memory. */
async function parseSheets(buffer) {
  try {
    const isTooLarge =
      measureUnpackedBytes(buffer) > MAX_UNPACKED_BYTES || countGridCells(buffer) > MAX_GRID_CELLS;
    return isTooLarge ? null : await readExcelFile(buffer);
  } catch (error) {
    throw createProblem('MEMBER_LIST_UNSUPPORTED', { detail: error.message });
  }
}

function formatCell(value) {
  return value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '') : String(value ?? '');
}

function toTableRows(sheetData) {
  const rows = [];
  sheetData.forEach((values, index) => {
    appendRow(rows, { rowNumber: index + 1, cells: values.map(formatCell) });
  });
  return rows;
}

/** Returns the non-empty rows of the first sheet with a name heading, else the first with data. */
export async function readWorkbook(buffer) {
  const allSheets = await parseSheets(buffer);
  if (!allSheets) {
    throw createProblem('MEMBER_LIST_TOO_LARGE', {
      detail: `a workbook must unpack to at most 20 MB and ${MAX_GRID_CELLS} cells`,
    });
  }
  const sheets = allSheets.filter(({ data }) => data.length > 0);
  const sheet =
    sheets.find(({ data }) => findHeader(toTableRows(data.slice(0, MAX_LEADING_ROWS)))) ??
    sheets[0];
  return {
    rows: toTableRows(sheet?.data ?? []),
    sheetName: sheets.length > 1 ? sheet.sheet : null,
  };
}
