import assert from 'node:assert/strict';
import { test } from 'node:test';
import { printTable } from '../../src/operator/printTable.js';

function captureTable(rows) {
  const lines = [];
  printTable({ output: { write: (line) => lines.push(line) } }, rows);
  return lines.join('');
}

test('aligns the columns', () => {
  const rows = [
    { name: 'Las Encinas', members: 12 },
    { name: 'Norte', members: null },
  ];

  assert.equal(captureTable(rows), 'name         members\nLas Encinas  12\nNorte\n');
});

test("removes line breaks and terminal escapes from users' text", () => {
  assert.equal(captureTable([{ text: 'a\nb\u001b[2J' }]), 'text\na b [2J\n');
});
