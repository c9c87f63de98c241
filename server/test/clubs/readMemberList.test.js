import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readMemberList } from '../../src/features/memberImports/readMemberList.js';
import { buildWorkbook, readMemberListFile } from '../support/memberListFixtures.js';

const SAMPLE_PEOPLE = [
  ['Álvaro Muñoz Peña', '0012'],
  ['María José Ibáñez', '0047'],
  ['Núria Güell i Roig', '0103'],
  ["Seán O'Connor", '0104'],
  ['Inés de la Torre', '0230'],
  ['Jean-Luc Prévost', '0231'],
];
const NUMBERED_PEOPLE = [
  ['Ana Gil Paz', '012'],
  ['Tomás Rey', '47'],
];

function removeNumbers(people) {
  return people.map(([name]) => [name, null]);
}

async function readPeople(source) {
  const { entries } = await readMemberList(source);
  return entries.map((entry) => [entry.listedName, entry.memberNumber]);
}

for (const fileName of ['members-clean.csv', 'members-excel-es.csv', 'members-surname-first.csv']) {
  test(`reads the names and numbers of ${fileName}`, async () => {
    assert.deepEqual(await readPeople({ buffer: readMemberListFile(fileName) }), SAMPLE_PEOPLE);
  });
}

test('reads pasted names with stray spaces', async () => {
  const text = readMemberListFile('members-pasted.txt').toString();
  assert.deepEqual(await readPeople({ text }), removeNumbers(SAMPLE_PEOPLE));
});

test('reads a curly apostrophe as a straight one', async () => {
  assert.deepEqual(await readPeople({ text: 'Seán O’Connor' }), [["Seán O'Connor", null]]);
});

test('reads UTF-16 text', async () => {
  const buffer = Buffer.from(`\uFEFF${readMemberListFile('members-clean.csv')}`, 'utf16le');
  assert.deepEqual(await readPeople({ buffer }), SAMPLE_PEOPLE);
});

for (const [format, text] of Object.entries({
  tabs: 'Name\tMember ID\nAna Gil Paz\t012\nTomás Rey\t47',
  'a title with a comma above semicolons':
    'Socios, enero\nNombre;Nº\nAna Gil Paz;012\nTomás Rey;47',
  'a title that is also a heading': 'Socios\nNombre,Socio\nAna Gil Paz,012\nTomás Rey,47',
  'two surname columns': 'Nombre;1er apellido;2º apellido;Carnet\nAna;Gil;Paz;012\nTomás;Rey;;47',
  'ordinals with a full stop':
    'Nombre;1.er apellido;2.º apellido;N.º socio\nAna;Gil;Paz;012\nTomás;Rey;;47',
  'paternal and maternal surnames':
    'Apellido paterno;Apellido materno;Nombre;ID\nGil;Paz;Ana;012\nRey;;Tomás;47',
  'abbreviated headings': 'NOMBRE;APE1;APE2;NUMSOCIO\nAna;Gil;Paz;012\nTomás;Rey;;47',
  'two adjacent surname headings': 'Nombre;Apellido;Apellido;ID\nAna;Gil;Paz;012\nTomás;Rey;;47',
  'Catalan headings': 'Nom;Primer cognom;Segon cognom;Núm. soci\nAna;Gil;Paz;012\nTomás;Rey;;47',
  'British headings': 'Christian Name,Second Name,Mem No\nAna,Gil Paz,012\nTomás,Rey,47',
  'a title above a "Socio" heading': 'Club de Tenis Sur\nSocio;Nº\nAna Gil Paz;012\nTomás Rey;47',
  'snake_case headings': 'last_name,first_name,member_no\nGil Paz,Ana,012\nRey,Tomás,47',
  'unquoted commas between semicolons':
    'Apellidos, nombre;Nº socio\nGil Paz, Ana;012\nRey, Tomás;47',
  'no header': '012\tAna Gil Paz\tana@example.com\n47\tTomás Rey\ttomas@example.com',
  'no header and commas': 'Ana Gil Paz, 012\nTomás Rey, 47',
  'a repeated header and a total': 'Name,No\nAna Gil Paz,012\nName,No\nTomás Rey,47\nTotal,2',
  'numbers forced to text': 'Name;No\nAna Gil Paz;="012"\nTomás Rey;\'47',
  "a guardian's name column": 'Nombre,Nombre del tutor,ID\nAna Gil Paz,Eva,012\nTomás Rey,Luis,47',
})) {
  test(`reads a list with ${format}`, async () => {
    assert.deepEqual(await readPeople({ text }), NUMBERED_PEOPLE);
  });
}

for (const [format, text] of Object.entries({
  '"Surname, Name" lines': 'Gil Paz, Ana\nRey, Tomás',
  'list markers': 'Lista de socios:\n1. Ana Gil Paz\n- Tomás Rey',
  'an introduction above numbered lines': 'Hola a todos\n1. Ana Gil Paz\n2 Tomás Rey',
  'unused numbered lines': '1º Ana Gil Paz\n2.- Tomás Rey\n3.\n4.',
  'emoji and bold marks': '1️⃣ *Ana Gil Paz* ✅\n🎾 Tomás Rey 👍🏽',
  'contact details after the names': 'Ana Gil Paz - +34 600 111 222\nTomás Rey <tomas@example.com>',
  'placeholders for numbers': 'Nombre;Nº socio\nAna Gil Paz;-\nTomás Rey;pendiente',
  'phone numbers under "Number"': 'Name,Number\nAna Gil Paz,07700 900123\nTomás Rey,07700 900124',
  'a shared fee under "Membership"': 'Name,Membership\nAna Gil Paz,£120\nTomás Rey,£120',
  'a shared birth year and no header': 'Ana Gil Paz\t1985\nTomás Rey\t1985',
  'separator lines': '-----\nAna Gil Paz\nTomás Rey\n-----',
  'a row counter column': 'Nº,Nombre\n1,Ana Gil Paz\n2,Tomás Rey',
  'a phone column and no header': 'Ana Gil Paz;600111222\nTomás Rey;600333444',
  'a yes/no membership column': 'Nombre,Socio\nAna Gil Paz,Sí\nTomás Rey,Sí',
})) {
  test(`reads names and no numbers from a list with ${format}`, async () => {
    assert.deepEqual(await readPeople({ text }), removeNumbers(NUMBERED_PEOPLE));
  });
}

test('reads a member number at the start of every line', async () => {
  const text = '0012 Álvaro Muñoz Peña\n0047 - María José Ibáñez';
  assert.deepEqual(await readPeople({ text }), SAMPLE_PEOPLE.slice(0, 2));
});

test('does not take a decorated first item for an introduction', async () => {
  const { entries } = await readMemberList({ text: '1. *Ana Gil*\n2. Tomás Rey\n3. Eva Paz' });
  assert.equal(entries[0].listedName, 'Ana Gil');
});

test('keeps a number column in which one person is listed twice', async () => {
  const { mapping } = await readMemberList({ text: 'Name,No\nTomás Rey,47\nTOMAS REY,47' });
  assert.equal(mapping.numberColumn, 1);
});

const WORKBOOK_ROWS = [
  { A1: 'Socios 2030' },
  { B3: 'Nombre', C3: 'Nº de socio' },
  { B4: 'Ana Gil Paz', C4: '012' },
  { B6: 'Tomás Rey', C6: 47 },
];

test('reads an .xlsx workbook', async () => {
  const buffer = buildWorkbook({ Socios: WORKBOOK_ROWS });
  assert.deepEqual(await readPeople({ buffer }), NUMBERED_PEOPLE);
});

test('reads and names the first sheet that has a name heading', async () => {
  const buffer = buildWorkbook({ Cuotas: [{ A1: 'Cuota', B1: 40 }], Socios: WORKBOOK_ROWS });
  assert.equal((await readMemberList({ buffer })).sheetName, 'Socios');
});

test('numbers rows as a spreadsheet does, counting the title and empty rows', async () => {
  const { entries } = await readMemberList({ buffer: readMemberListFile('members-excel-es.csv') });
  assert.deepEqual(
    entries.map((entry) => entry.rowNumber),
    [4, 5, 6, 8, 9, 10],
  );
});

for (const [cause, row] of Object.entries({
  missingName: ';7',
  invalidName: 'ana@example.com;7',
  severalNames: 'Ana Gil, Eva Paz, Luis Sol;7',
  nameTooLong: `${'a'.repeat(121)};7`,
  numberTooLong: `Eva Paz;${'7'.repeat(41)}`,
})) {
  test(`marks a row as ${cause}`, async () => {
    const { entries } = await readMemberList({ text: `Name;Member number\nTomás Rey;47\n${row}` });
    assert.deepEqual(
      entries.map((entry) => entry.cause),
      [undefined, cause],
    );
  });
}

test('marks a couple in one row as severalNames', async () => {
  const { entries } = await readMemberList({ text: 'John & Jane Smith' });
  assert.equal(entries[0].cause, 'severalNames');
});

test('marks a section title as invalidName', async () => {
  const { entries } = await readMemberList({ text: 'Ana Gil\nINFANTILES\nEva Paz' });
  assert.equal(entries[1].cause, 'invalidName');
});

test('accepts exactly 5,000 rows below a header', async () => {
  const { entries } = await readMemberList({ text: `Name\n${'Ana Gil\n'.repeat(5000)}` });
  assert.equal(entries.length, 5000);
});

for (const [description, source, code] of [
  ['a header with no rows', { text: 'Name,Number\n' }, 'MEMBER_LIST_EMPTY'],
  ['an empty file', { buffer: Buffer.alloc(0) }, 'MEMBER_LIST_EMPTY'],
  ['5,001 rows', { text: 'Ana Gil\n'.repeat(5001) }, 'MEMBER_LIST_TOO_MANY_ROWS'],
  ['two text columns with no header', { text: 'Ana\tGil\nEva\tPaz' }, 'MEMBER_LIST_NO_NAME_COLUMN'],
  ['only a number column', { text: 'Member No.\n12\n47' }, 'MEMBER_LIST_NO_NAME_COLUMN'],
  ['two name columns', { text: 'Name,Nombre\nAna Gil,Eva Paz' }, 'MEMBER_LIST_REPEATED_COLUMN'],
  ['a merged heading', { text: 'Nombre;Apellidos;\nAna;Gil;Paz' }, 'MEMBER_LIST_PARTIAL_NAMES'],
  [
    'an unknown first name heading',
    { text: 'Known as,Surname\nJo,Hill' },
    'MEMBER_LIST_PARTIAL_NAMES',
  ],
  ['an unclosed quote', { text: 'Name\n"Ana Gil\nEva Paz' }, 'MEMBER_LIST_UNCLOSED_QUOTE'],
  [
    'a binary file',
    { buffer: Buffer.from('d0cf11e0a1b11ae1000000000001', 'hex') },
    'MEMBER_LIST_UNSUPPORTED',
  ],
  [
    'a truncated workbook',
    { buffer: buildWorkbook({ A: WORKBOOK_ROWS }).subarray(0, 99) },
    'MEMBER_LIST_UNSUPPORTED',
  ],
  [
    'a workbook over 20 MB unpacked',
    { buffer: buildWorkbook({ A: [{ A1: 'a'.repeat(21 * 2 ** 20) }] }) },
    'MEMBER_LIST_TOO_LARGE',
  ],
  [
    'a workbook with a value in its last cell',
    { buffer: buildWorkbook({ A: [{ XFD1048576: 'a' }] }) },
    'MEMBER_LIST_TOO_LARGE',
  ],
]) {
  test(`throws ${code} for ${description}`, async () => {
    await assert.rejects(readMemberList(source), { code });
  });
}
