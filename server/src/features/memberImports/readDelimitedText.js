import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { createProblem } from '../../problems/index.js';
import { findHeader } from './headings.js';
import { MAX_COLUMNS, MAX_LEADING_ROWS, MAX_LIST_BYTES } from './limits.js';
import { appendRow, matchesMajority } from './tableRows.js';

// A list with no tab stays one column under the first delimiter, so a tie splits no name.
const DELIMITERS = ['\t', ';', '|', ','];

export function decodeText(buffer) {
  const { encoding } = chardet.detect(buffer, {
    includeEncodings: ['utf-8', 'utf-16', 'windows-1252'],
    maxBytes: MAX_LIST_BYTES,
  });
  if (!encoding) {
    throw createProblem('MEMBER_LIST_UNSUPPORTED');
  }
  return iconv.decode(buffer, encoding);
}

function parseLeadingRows(text, delimiter) {
  const { data } = Papa.parse(text.trimStart(), {
    delimiter,
    skipEmptyLines: 'greedy',
    preview: MAX_LEADING_ROWS,
  });
  return data.map((cells) => ({ cells: cells.slice(0, MAX_COLUMNS) }));
}

function isSurnameCommaName(cells) {
  return cells.slice(1).every((cell) => /^\s/.test(cell)) && !/[\d@]/.test(cells.join(''));
}

function splitsMostRows({ delimiter, rows }) {
  return matchesMajority(
    rows,
    ({ cells }) => cells.length > 1 && !(delimiter === ',' && isSurnameCommaName(cells)),
  );
}

/** papaparse's own guess fails under a title row, and splits "Surname, Name" lines in two. */
function chooseDelimiter(text) {
  const samples = DELIMITERS.map((delimiter) => {
    const rows = parseLeadingRows(text, delimiter);
    return { delimiter, rows, headingCount: findHeader(rows)?.kinds.length ?? 0 };
  });
  const maxHeadingCount = Math.max(...samples.map((sample) => sample.headingCount));
  if (maxHeadingCount > 0) {
    return samples.find((sample) => sample.headingCount === maxHeadingCount).delimiter;
  }
  return samples.find(splitsMostRows)?.delimiter ?? DELIMITERS[0];
}

/** Returns the non-empty rows of CSV or pasted text, and the delimiter that separates the cells. */
export function readDelimitedText(rawText) {
  const text = rawText.replace(/\r\n?/g, '\n').trimEnd();
  const delimiter = chooseDelimiter(text);
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    step: ({ data: cells, errors }) => {
      rowNumber += 1;
      if (errors.some((error) => error.type === 'Quotes')) {
        throw createProblem('MEMBER_LIST_UNCLOSED_QUOTE', {
          detail: `row ${rowNumber} has a quote that does not end with its cell`,
          rowNumber,
        });
      }
      appendRow(rows, { rowNumber, cells });
    },
  });
  return { rows, delimiter };
}
