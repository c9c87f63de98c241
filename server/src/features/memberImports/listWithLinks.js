import { buildCsvFile, CSV_LABELS } from '../members/csvFile.js';

function padCells(cells, columnCount) {
  return Array.from({ length: columnCount }, (_, columnIndex) => cells[columnIndex] ?? '');
}

function buildDefaultHeadings({ nameColumns, numberColumn }, labels) {
  const headings = [];
  headings[nameColumns[0]] = labels.name;
  if (numberColumn !== null) {
    headings[numberColumn] = labels.memberNumber;
  }
  return headings;
}

/** Returns the admin's own rows and columns under one header row, with a last column of links. */
export function buildListWithLinks({ club, list, linksByRowNumber, locale }) {
  const labels = CSV_LABELS[locale];
  const headings = list.headings ?? buildDefaultHeadings(list.mapping, labels);
  const columnCount = Math.max(headings.length, ...list.entries.map(({ cells }) => cells.length));
  const rows = list.entries.map(({ cells, rowNumber }) => [
    ...padCells(cells, columnCount),
    linksByRowNumber.get(rowNumber),
  ]);
  return buildCsvFile({
    club,
    nameSuffix: labels.linksFile,
    rows: [[...padCells(headings, columnCount), labels.inviteLink], ...rows],
    locale,
    // The separator of an uploaded CSV file is the one that the admin's spreadsheet expects.
    delimiter: [',', ';'].includes(list.delimiter) ? list.delimiter : null,
  });
}
