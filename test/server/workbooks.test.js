import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_SHEET_ROWS } from '@qistwar/core/register/limits.js';
import range from 'lodash/range.js';
import writeXlsxFile from 'write-excel-file/node';
import { readSheets } from '../../server/imports/readSheets.js';
import { parseXml } from '../../server/imports/workbook/parseXml.js';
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
  ['an inline string before a value', '<c t="inlineStr"><is><t>007</t></is><v>7</v></c>', ['007']],
  ['a value of spaces as blank, not 0', '<c><v> </v></c><c><v>1</v></c>', ['', '1']],
  [
    'character references',
    '<c t="str"><v>&#1593;&#128241;&#x1F4F1;&#38;lt;</v></c>',
    ['ع📱📱&lt;'],
  ],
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
  ['[ENG][$-409]d-mmm-yy', '2026-03-05'],
  ['"Rs" #,##0', '46086'],
  ['[=0]"";dd/mm/yyyy', '2026-03-05'],
  ['Rs.0.00', '46086'],
  ['00000-0000000-0', '46086'],
]) {
  test(`reads a number with the format ${format} as ${expectedCell}`, async () => {
    assert.deepEqual(await readCells(await buildFormattedWorkbook(format)), [[expectedCell]]);
  });
}

for (const [formatId, expectedCell] of [
  [14, '2026-03-05'],
  [81, '2026-03-05'],
  [170, '46086'],
]) {
  test(`reads a number with the undeclared format id ${formatId} as ${expectedCell}`, async () => {
    const workbook = await editPartXml(await buildFormattedWorkbook('0.000'), 'styles.xml', (xml) =>
      xml.replace(/(<xf [^>]*numFmtId=)"\d+"/g, `$1"${formatId}"`),
    );
    assert.deepEqual(await readCells(workbook), [[expectedCell]]);
  });
}

test('reads a date whose format comes from a named style', async () => {
  const stylesXml = `<styleSheet>
    <cellStyleXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs><xf xfId="0"/><xf xfId="1"/></cellXfs>
  </styleSheet>`;
  const workbook = await buildWorkbookWithRow('<c s="1"><v>46086</v></c>');
  assert.deepEqual(await readCells(await editPartXml(workbook, 'styles.xml', () => stylesXml)), [
    ['2026-03-05'],
  ]);
});

for (const partType of ['sharedStrings', 'styles']) {
  test(`reads a workbook whose relationships omit ${partType}`, async () => {
    const relationship = new RegExp(`<Relationship [^>]*${partType}[^>]*>`);
    const workbook = await editPartXml(
      await convertToWorkbook({ Qist: 'Imran,05/03/2026' }),
      'workbook.xml.rels',
      (xml) => xml.replace(relationship, ''),
    );
    assert.deepEqual(await readCells(workbook), [['Imran', '2026-03-05']]);
  });

  test(`reads a workbook that lacks its unused ${partType} part`, async () => {
    const workbook = await editPartXml(
      await convertToWorkbook({ Qist: '7' }),
      'workbook.xml.rels',
      (xml) => xml.replace(`${partType}.xml`, 'missing.xml'),
    );
    assert.deepEqual(await readCells(workbook), [['7']]);
  });
}

test('numbers a row without an address by its cells', async () => {
  const [{ rows }] = await readSheets(await buildWorkbookWithRow('<c r="A7"><v>1</v></c>'));
  assert.equal(rows[0].number, 7);
});

test('parses an attribute value that is split after a ">"', async () => {
  const chunks = ['<numFmt formatCode="[>=1', '00000]0"/>'].map((xml) => Buffer.from(xml));
  const formatCodes = [];
  await parseXml(chunks, {
    onOpenTag: (_, getAttributes) => formatCodes.push(getAttributes().formatCode),
  });
  assert.deepEqual(formatCodes, ['[>=100000]0']);
});

for (const flag of ['1', 'true']) {
  test(`reads a date in the 1904 date system with date1904="${flag}"`, async () => {
    const workbook = await editPartXml(
      await buildFormattedWorkbook('d/m/yy'),
      'workbook.xml',
      (xml) => xml.replace('<workbookPr', `$& date1904="${flag}"`),
    );
    assert.deepEqual(await readCells(workbook), [['2030-03-06']]);
  });
}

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
