import { readFileSync } from 'node:fs';
import { buffer as readBuffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { readRegister } from '@qistwar/core/register/readRegister.js';
import { readTable } from '@qistwar/core/register/readTable.js';
import Papa from 'papaparse';
import { Open } from 'unzipper-esm';
import writeXlsxFile from 'write-excel-file/node';
import ZipStream from 'zip-stream';
import { readSheets } from '../../server/imports/readSheets.js';

export const readSampleRegister = (fileName) =>
  readFileSync(new URL(`../registers/${fileName}`, import.meta.url));

/** Returns the multipart body of an import. `content` is text or a Buffer. */
export function buildRegisterForm(content, { options, clientId, fileName = 'register.csv' } = {}) {
  const form = new FormData();
  if (options) form.append('options', JSON.stringify(options));
  if (clientId) form.append('clientId', clientId);
  form.append('file', new Blob([content]), fileName);
  return form;
}

const DEFAULT_ROW = {
  Khata: '',
  Name: 'Imran Yousaf',
  CNIC: '',
  Mobile: '03000000101',
  Item: 'LED 43',
  Date: '05/03/2026',
  Total: '70000',
  Advance: '10000',
  Months: '6',
  Qist: '10000',
  Balance: '30000',
};

/** Returns a CSV register with one row for each object of overrides. Null removes a column. */
export function buildRegisterCsv(...overrides) {
  const rows = overrides.map((row) => ({ ...DEFAULT_ROW, ...row }));
  const headings = [...new Set(rows.flatMap(Object.keys))];
  return Papa.unparse(rows, { columns: headings.filter((heading) => rows[0][heading] !== null) });
}

/** Types a cell as Excel does on entry: digits become a number, and dd/MM/yyyy a date. */
function convertToExcelCell(text) {
  if (/^\d{2}\/\d{2}\/\d{4}$/.test(text)) {
    const day = text.split('/').reverse().join('-');
    const value = new Date(day);
    if (value.toJSON()?.startsWith(day)) return { type: Date, value, format: 'dd/mm/yyyy' };
  }
  return /^\d+(\.\d+)?(E\+\d+)?$/.test(text) ? Number(text) : text || null;
}

/** Returns an .xlsx file with one sheet for each `{ [sheetName]: csv }` entry. */
export function convertToWorkbook(csvBySheetName) {
  const sheets = Object.entries(csvBySheetName).map(([sheet, csv]) => ({
    sheet,
    data: Papa.parse(String(csv).trimEnd()).data.map((cells) => cells.map(convertToExcelCell)),
  }));
  return writeXlsxFile(sheets).toBuffer();
}

/** Returns `workbook` with the XML of the part named `fileName` passed through `editXml`. */
export async function editPartXml(workbook, fileName, editXml) {
  const archive = new ZipStream();
  const editedWorkbook = readBuffer(archive);
  for (const file of (await Open.buffer(workbook)).files) {
    const xml = String(await file.buffer());
    const content = file.path.endsWith(fileName) ? editXml(xml) : xml;
    await promisify(archive.entry).call(archive, content, { name: file.path });
  }
  archive.finish();
  return editedWorkbook;
}

export const editSheetXml = (workbook, editXml) => editPartXml(workbook, 'sheet1.xml', editXml);

/**
 * Returns a register of `rowCount` customers, each with a 12-month plan that still owes 60,000.
 * `buildOverrides(suffix)` returns further cells, given a row's number in seven digits.
 */
export function buildLargeRegisterCsv(rowCount, buildOverrides = () => ({})) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const suffix = String(index + 1).padStart(7, '0');
    return {
      Khata: index + 1,
      Name: `Customer ${index + 1}`,
      'Father Name': `Father ${index + 1}`,
      CNIC: `35202-${suffix}-1`,
      Mobile: `0300${suffix}`,
      Address: `House ${index + 1}, Street 9, Ichhra`,
      Item: 'Galaxy A15',
      Date: `${10 + (index % 18)}/0${1 + (index % 9)}/2026`,
      Total: 140_000,
      Advance: 20_000,
      Months: 12,
      Qist: 10_000,
      Balance: 60_000,
      Zamin: `ضامن ${index + 1}`,
      'Zamin Phone': `0321${suffix}`,
      ...buildOverrides(suffix),
    };
  });
  return Papa.unparse(rows);
}

/** Reads a file as the server does before it matches the rows against a shop. */
export async function readRegisterFile(content, options = {}) {
  const table = readTable(await readSheets(Buffer.from(content)), options);
  return { table, ...readRegister(table, options, '2027-01-15') };
}

export function importRegister(shop, content, fields) {
  return shop.owner.post('/imports', buildRegisterForm(content, fields));
}
