import { cleanLine } from '../utils/text.js';

/** Control characters are removed, so that users' text cannot send terminal escape sequences. */
export function printLine({ output }, text) {
  output.write(`${text.replace(/(?!\n)\p{Cc}/gu, '')}\n`);
}

function formatCell(value) {
  return value instanceof Date ? value.toISOString() : cleanLine(String(value ?? ''));
}

/** Prints `rows` as aligned columns under the keys of the first row. */
export function printTable(context, rows) {
  if (rows.length === 0) {
    printLine(context, 'No rows.');
    return;
  }
  const columns = Object.keys(rows[0]);
  const lines = [columns, ...rows.map((row) => columns.map((column) => formatCell(row[column])))];
  const widths = columns.map((_column, index) =>
    lines.reduce((width, cells) => Math.max(width, cells[index].length), 0),
  );
  for (const cells of lines) {
    const paddedCells = cells.map((cell, index) => cell.padEnd(widths[index]));
    printLine(context, paddedCells.join('  ').trimEnd());
  }
}
