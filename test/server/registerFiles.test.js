import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIELD_LABELS } from '@qistwar/core/register/fields.js';
import { guessColumns } from '@qistwar/core/register/guessColumns.js';
import { iterateProblemRows } from '@qistwar/core/register/registerFiles.js';
import fc from 'fast-check';
import range from 'lodash/range.js';
import Papa from 'papaparse';
import { buildCsvFile } from '../../server/exports/csv.js';
import { PROPERTY_OPTIONS } from '../support/planFixtures.js';
import {
  buildRegisterCsv,
  convertToWorkbook,
  editSheetXml,
  readRegisterFile,
  readSampleRegister,
} from '../support/registers.js';

const CLEAN_CSV = readSampleRegister('clean.csv').toString();
const DIRECTORY_ENTRY_SIGNATURE = 'PK\x01\x02';
const DIRECTORY_ENTRY_SIZE_OFFSET = 24;

async function readAccounts(content, options) {
  const { entries, problems } = await readRegisterFile(content, options);
  assert.deepEqual(problems, []);
  return entries.map(({ customer, guarantors, plan }) => ({ customer, guarantors, plan }));
}

async function buildProblemFile(content, options) {
  const { table, problems, dateOrders } = await readRegisterFile(content, options);
  return buildCsvFile([...iterateProblemRows(table, problems, dateOrders)]);
}

test('reads the same accounts from the register as a shop keeps it', async () => {
  assert.deepEqual(
    await readAccounts(readSampleRegister('as-kept.csv')),
    await readAccounts(CLEAN_CSV),
  );
});

test('reads the same accounts from a workbook with number and date cells', async () => {
  assert.deepEqual(
    await readAccounts(await convertToWorkbook({ Qist: CLEAN_CSV })),
    await readAccounts(CLEAN_CSV),
  );
});

test('finds the separator below a title that is full of commas', async () => {
  for (const delimiter of [';', '\t', '|']) {
    const csv = Papa.unparse(Papa.parse(CLEAN_CSV).data, { delimiter });
    const accounts = await readAccounts(`Shop 4, Hall Road, Lahore, Punjab\n${csv}`);
    assert.deepEqual(accounts, await readAccounts(CLEAN_CSV));
  }
});

test('numbers rows as a spreadsheet does, across blank lines and line breaks in a cell', async () => {
  const csv = `\n\n${buildRegisterCsv({ Item: 'LED\n43' }, { Name: '' })}`;
  for (const content of [csv, await convertToWorkbook({ Qist: csv })]) {
    assert.equal((await readRegisterFile(content)).problems[0].row, 5);
  }
});

test('reads quoted line breaks and Urdu letters across the chunks of a long file', async () => {
  const rows = range(2000).map((index) => ({ Name: `محمد\r\nعمران\r\n${index}` }));
  const { entries } = await readRegisterFile(buildRegisterCsv(...rows));
  assert.deepEqual(
    entries.map(({ row, customer }) => [row, customer.name]),
    range(2000).map((index) => [index + 2, `محمد عمران ${index}`]),
  );
});

test('refuses a quotation mark that stays open for megabytes', async () => {
  const csv = `${buildRegisterCsv({})}\n7,"Akram\n${'8,Aslam\n'.repeat(400_000)}9,LED 43"`;
  await assert.rejects(readRegisterFile(csv), { code: 'unclosed_quote', message: /^Row 3 / });
});

test('reads every row of a file of several megabytes', async () => {
  const rows = range(300).map(() => ({ Name: 'Imran Yousaf'.padEnd(10_000) }));
  const { entries } = await readRegisterFile(buildRegisterCsv(...rows));
  assert.equal(entries.length, 300);
});

test('reads a long file whose lines end in a carriage return alone', async () => {
  const rows = range(300).map(() => ({ Name: 'Imran Yousaf'.padEnd(10_000) }));
  const { entries } = await readRegisterFile(buildRegisterCsv(...rows).replaceAll('\r\n', '\r'));
  assert.equal(entries.length, 300);
});

test('reports a row that an unquoted comma has shifted', async () => {
  const { problems } = await readRegisterFile(
    buildRegisterCsv({}, { Balance: '31000' }).replace('31000', '31,000'),
  );
  assert.match(problems[0].message, /more cells than there are headings/);
});

test('reads the first sheet that holds a register, and names the others', async () => {
  const workbook = await convertToWorkbook({
    Cover: 'Qist register',
    Old: CLEAN_CSV,
    New: buildRegisterCsv({}),
  });
  const { table } = await readRegisterFile(workbook);
  assert.deepEqual([table.sheet, table.sheets], ['Old', ['Old', 'New']]);
  assert.equal((await readAccounts(workbook, { sheet: 'New' })).length, 1);
});

const buildWorkbook = () => convertToWorkbook({ Qist: CLEAN_CSV });
const appendSheetXml = async (rowsXml) =>
  editSheetXml(await buildWorkbook(), (xml) => xml.replace('</sheetData>', `${rowsXml}$&`));

test('reads a workbook with formatted empty rows at the bottom of the sheet', async () => {
  const rowsXml = range(1_045_000, 1_048_577).map((number) => `<row r="${number}" ht="12.8"/>`);
  assert.deepEqual(
    await readAccounts(await appendSheetXml(rowsXml.join(''))),
    await readAccounts(CLEAN_CSV),
  );
});

test("names a workbook's error cell instead of reading it as empty", async () => {
  const workbook = await editSheetXml(await buildWorkbook(), (xml) =>
    xml.replace(/<c r="J2".*?<\/c>/, '<c r="J2" t="e"><v>#REF!</v></c>'),
  );
  const { problems } = await readRegisterFile(workbook);
  assert.match(problems[0].message, /Advance “#REF!” is a spreadsheet error/);
});

test('names a stray cell far from the register', async () => {
  const workbook = await appendSheetXml('<row r="900000"><c r="XFD900000"><v>1</v></c></row>');
  await assert.rejects(readRegisterFile(workbook), { code: 'too_large', message: /XFD900000/ });
});

const REFUSED_FILES = [
  [
    'a workbook with a megabyte of text in one place',
    'damaged_workbook',
    () => appendSheetXml(' '.repeat(2 ** 20)),
  ],
  ['an empty file', 'empty_file', () => ''],
  ['an old .xls file', 'old_workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['UTF-16 text', 'not_utf8', () => Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
  [
    'a truncated workbook',
    'damaged_workbook',
    async () => (await buildWorkbook()).subarray(0, 1500),
  ],
  ['accounts without headings', 'no_header', () => CLEAN_CSV.slice(CLEAN_CSV.indexOf('\n'))],
  [
    'an unclosed quotation mark',
    'unclosed_quote',
    () => `${buildRegisterCsv({})}\n7,"Akram\n8,Aslam`,
  ],
  [
    'a second table in another order',
    'second_table',
    () => `${buildRegisterCsv({})}\n${CLEAN_CSV}`,
  ],
  ['50,001 accounts', 'too_large', () => buildRegisterCsv(...Array(50_001).fill({}))],
  [
    'a workbook that declares a huge unpacked size',
    'too_large',
    async () => {
      const workbook = await buildWorkbook();
      const entryOffset = workbook.indexOf(DIRECTORY_ENTRY_SIGNATURE);
      workbook.writeUInt32LE(2 ** 30, entryOffset + DIRECTORY_ENTRY_SIZE_OFFSET);
      return workbook;
    },
  ],
];

for (const [description, code, buildContent] of REFUSED_FILES) {
  test(`refuses ${description}`, async () => {
    await assert.rejects(readRegisterFile(await buildContent()), { name: 'RuleError', code });
  });
}

test('a corrected problem file is read with the values of the original rows', async () => {
  const problemFile = await buildProblemFile(
    buildRegisterCsv({ Mobile: '+92 300 0000101', CNIC: '3.52021E+12' }),
  );
  const corrected = problemFile.replace(',3.52021E+12,', ',3520200001011,');
  assert.deepEqual(
    await readAccounts(corrected),
    await readAccounts(buildRegisterCsv({ CNIC: '3520200001011' })),
  );
});

test('a problem file keeps any assignment of the columns', () => {
  const property = fc.property(
    fc.shuffledSubarray([...Object.keys(FIELD_LABELS), null]),
    (fields) => {
      const columns = fields.map((field) => ({ field, heading: 'Balance' }));
      const [headings] = iterateProblemRows({ columns, rows: [] }, []);
      assert.deepEqual(guessColumns(headings.map((heading) => ({ heading, samples: [] }))), [
        null,
        null,
        ...fields,
      ]);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a problem file writes long numbers and dates so that a spreadsheet leaves them alone', async () => {
  const problemFile = await buildProblemFile(buildRegisterCsv({ Name: '', CNIC: '3520200001011' }));
  assert.match(problemFile, /,35202-0000101-1,0300-0000101,LED 43,05-Mar-2026,/);
});

test('a problem file carries no formula', async () => {
  const csv = buildRegisterCsv({
    Name: '=SUM(A1)',
    Item: '@cmd',
    Khata: ' +1+1',
    Balance: '-2+3',
    '=1+1': 'note',
  });
  const cells = Papa.parse(await buildProblemFile(csv)).data.flat();
  assert.ok(cells.includes("'=SUM(A1)"));
  assert.deepEqual(
    cells.filter((cell) => /^\s*[-=+@]/.test(cell)),
    [],
  );
});

test('a CSV file escapes a multi-line formula and leaves negative numbers alone', () => {
  assert.equal(buildCsvFile([['=1+1\nx', -500]]), '\ufeff"\'=1+1\nx",-500\r\n');
});
