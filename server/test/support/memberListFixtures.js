import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function readMemberListFile(fileName) {
  return readFileSync(new URL(`../clubs/memberLists/${fileName}`, import.meta.url));
}

function buildCellXml([address, value]) {
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function buildSheetXml(rows) {
  const rowsXml = rows.map((row) => `<row>${Object.entries(row).map(buildCellXml).join('')}</row>`);
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** Builds an .xlsx file from `{ sheetName: [{ A1: 'Name', B1: 12 }, ...] }`. */
export function buildWorkbook(rowsBySheetName) {
  const files = {};
  let sheetsXml = '';
  let relationshipsXml = '';
  Object.entries(rowsBySheetName).forEach(([name, rows], index) => {
    const path = `worksheets/sheet${index + 1}.xml`;
    files[`xl/${path}`] = strToU8(buildSheetXml(rows));
    sheetsXml += `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`;
    relationshipsXml += `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="${path}"/>`;
  });
  files['xl/workbook.xml'] = strToU8(
    `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetsXml}</sheets></workbook>`,
  );
  files['xl/_rels/workbook.xml.rels'] = strToU8(
    `<Relationships>${relationshipsXml}</Relationships>`,
  );
  return Buffer.from(zipSync(files));
}
