import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_SHEET_ROWS } from '@qistwar/core/register/limits.js';
import range from 'lodash/range.js';
import writeXlsxFile from 'write-excel-file/node';
import { readSheets } from '../../server/imports/readSheets.js';
import {
  buildRegisterCsv,
  convertToWorkbook,
  editPartXml,
  editSheetXml,
  readRegisterFile,
} from '../support/registers.js';

const DIRECTORY_ENTRY_NAME_OFFSET = 46;
const DIRECTORY_ENTRY_OFFSETS = { checksum: 16, 'unpacked size': 24 };

async function readCells(workbook) {
  const [{ rows }] = await readSheets(workbook);
  return rows.map(({ cells }) => cells);
}

async function buildWorkbookWithRow(cellsXml) {
  return editSheetXml(await convertToWorkbook({ Qist: 'Imran' }), (xml) =>
    xml.replace(/<row.*<\/row>/s, `<row>${cellsXml}</row>`),
  );
}

const READABLE_CELLS = [
  ['an inline string', '<c t="inlineStr"><is><t>Ali &amp; Sons</t></is></c>', ['Ali & Sons']],
  [
    'runs of formatted text',
    '<c t="inlineStr"><is><r><t>Im</t></r> <r><t>ran</t></r></is></c>',
    ['Imran'],
  ],
  [
    'text without its phonetic hint',
    '<c t="inlineStr"><is><t>Imran</t><rPh><t>hint</t></rPh></is></c>',
    ['Imran'],
  ],
  ['an inline string after a value', '<c t="inlineStr"><v>7</v><is><t>007</t></is></c>', ['007']],
  ['a number without its extension', '<c><v>7</v><extLst><v>99</v></extLst></c>', ['7']],
  ['an escaped line break', '<c t="str"><v>LED_x000D_43</v></c>', ['LED 43']],
  ['the result of a formula', '<c><f>B1*2</f><v>1.5E4</v></c>', ['15000']],
  ['a boolean', '<c t="b"><v>1</v></c>', ['true']],
  ['an ISO 8601 date', '<c t="d"><v>2026-03-05T00:00:00</v></c>', ['2026-03-05']],
  ['cells around a gap', '<c r="A1"><v>1</v></c><c r="C1"><v>3</v></c>', ['1', '', '3']],
  ['prefixed elements', '<x:c xmlns:x="urn:test"><x:v>7</x:v></x:c>', ['7']],
];

for (const [description, cellsXml, expectedCells] of READABLE_CELLS) {
  test(`reads ${description}`, async () => {
    assert.deepEqual(await readCells(await buildWorkbookWithRow(cellsXml)), [expectedCells]);
  });
}

const buildFormattedWorkbook = (format) =>
  writeXlsxFile([[{ type: Number, value: 46_086, format }]]).toBuffer();

for (const [format, expectedCell] of [
  ['[$-409]d-mmm-yy;@', '2026-03-05'],
  ['"Rs" #,##0', '46086'],
]) {
  test(`reads a number with the format ${format} as ${expectedCell}`, async () => {
    assert.deepEqual(await readCells(await buildFormattedWorkbook(format)), [[expectedCell]]);
  });
}

test('reads a number with a built-in date format as a date', async () => {
  const workbook = await editPartXml(await buildFormattedWorkbook('0.000'), 'styles.xml', (xml) =>
    xml.replace(/(<xf [^>]*numFmtId=)"\d+"/g, '$1"14"'),
  );
  assert.deepEqual(await readCells(workbook), [['2026-03-05']]);
});

test('reads a date in the 1904 date system', async () => {
  const workbook = await editPartXml(
    await buildFormattedWorkbook('d/m/yy'),
    'workbook.xml',
    (xml) => xml.replace('<workbookPr', '$& date1904="1"'),
  );
  assert.deepEqual(await readCells(workbook), [['2030-03-06']]);
});

test('reads Urdu shared strings across the chunks of a long workbook', async () => {
  const names = range(3000).map((index) => `محمد عمران یوسف ${index % 2000}`);
  const workbook = await convertToWorkbook({ Qist: names.join('\n') });
  assert.deepEqual((await readCells(workbook)).flat(), names);
});

test('accepts a note in a column without a heading', async () => {
  const workbook = await convertToWorkbook({ Qist: `${buildRegisterCsv({})},,Call on Friday` });
  const { entries, problems } = await readRegisterFile(workbook);
  assert.deepEqual([entries.length, problems], [1, []]);
});

test('counts the rows of all sheets towards the limit', async () => {
  const csv = '1\n'.repeat(MAX_SHEET_ROWS / 2 + 1);
  await assert.rejects(readSheets(await convertToWorkbook({ Old: csv, New: csv })), {
    code: 'too_large',
  });
});

const DAMAGED_CELLS = [
  ['a missing shared string', '<c t="s"><v>9</v></c>'],
  ['text in a number cell', '<c><v>Imran</v></c>'],
  ['cells out of order', '<c r="B1"><v>1</v></c><c r="A1"><v>2</v></c>'],
  ['an unclosed element', '<c><v>1</c>'],
];

for (const [description, cellsXml] of DAMAGED_CELLS) {
  test(`refuses a workbook with ${description}`, async () => {
    await assert.rejects(readSheets(await buildWorkbookWithRow(cellsXml)), {
      code: 'damaged_workbook',
    });
  });
}

for (const [fieldName, fieldOffset] of Object.entries(DIRECTORY_ENTRY_OFFSETS)) {
  test(`refuses a sheet that does not have its declared ${fieldName}`, async () => {
    const workbook = await convertToWorkbook({ Qist: 'Imran' });
    const nameOffset = workbook.lastIndexOf('xl/worksheets/sheet1.xml');
    workbook.writeUInt32LE(1, nameOffset - DIRECTORY_ENTRY_NAME_OFFSET + fieldOffset);
    await assert.rejects(readSheets(workbook), { code: 'damaged_workbook' });
  });
}
