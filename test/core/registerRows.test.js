import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRegisterDay } from '@qistwar/core/register/parseRegisterDay.js';
import { buildRegisterCsv, readRegisterFile } from '../support/registers.js';

async function readEntry(overrides, options) {
  const { entries, problems } = await readRegisterFile(buildRegisterCsv(overrides), options);
  assert.deepEqual(problems, []);
  return entries[0];
}

test('reads the ways in which shops write a date', () => {
  const cells = [
    '5/3/26',
    '05.03.2026',
    '5-Mar-26',
    '5th March, 2026',
    'March 5, 2026',
    '05MAR2026',
    '2026-03-05',
    '2026/3/5',
    '20260305',
    '46086',
    '46086.5',
    '۵ مارچ ۲۰۲۶ء',
    '05/03/2026 2:30 PM',
    'Thursday, 5 March 2026',
  ];
  for (const cell of cells) assert.equal(parseRegisterDay(cell), '2026-03-05', cell);
});

test('refuses dates that are incomplete or do not exist', () => {
  for (const cell of ['31/02/2026', '5-Mar', 'Mar-26', '2026', '05/18/2026', '5/3/202', '10000']) {
    assert.equal(parseRegisterDay(cell), null, cell);
  }
});

const PROBLEM_CASES = [
  [{ Mobile: '' }, /mobile number is missing/],
  [{ Mobile: '042-35761234' }, /is a landline/],
  [{ Mobile: '9.23E+11' }, /rounded by the spreadsheet/],
  [{ CNIC: '35202-123456-1' }, /does not have 13 digits/],
  [{ Name: '???? ???' }, /lost its letters/],
  [{ Name: '-do-' }, /points to another row/],
  [{ Name: 'A'.repeat(101) }, /100 characters or fewer/],
  [{ Item: 'LED\u000043' }, /hidden character/],
  [{ Date: '31/04/2026' }, /is not a real date/],
  [{ Date: '5-Mar' }, /is incomplete/],
  [{ Date: '' }, /sale date is missing/],
  [{ Date: '16/01/2027' }, /cannot be after today/],
  [{ Balance: '' }, /balance, or what was paid, is missing/],
  [{ Balance: '#REF!' }, /spreadsheet error/],
  [{ Balance: '-500' }, /less than zero/],
  [{ Total: '70.000' }, /not in whole rupees/],
  [{ Advance: '80000' }, /advance Rs 80,000 is more than the total/],
  [{ Total: '70', Advance: '10', Qist: '10', Balance: '30' }, /not in thousands/],
  [{ Months: '', Qist: '' }, /any three of/],
  [{ Zamin: '', 'Zamin Phone': '03000000901' }, /guarantor's name is missing/],
  [{ CNIC: '3520200001011', Zamin: 'Imran', 'Zamin CNIC': '3520200001011' }, /own guarantor/],
];

for (const [overrides, expectedMessage] of PROBLEM_CASES) {
  test(`reports the row with ${expectedMessage}`, async () => {
    const { entries, problems } = await readRegisterFile(buildRegisterCsv({}, overrides));
    assert.deepEqual([entries.length, problems[0]?.row], [1, 3]);
    assert.match(problems[0].message, expectedMessage);
  });
}

test('names every faulty cell of a row at once', async () => {
  const { problems } = await readRegisterFile(buildRegisterCsv({ CNIC: '123', Date: '5-Mar' }));
  assert.match(problems[0].message, /CNIC “123”.*Sale date “5-Mar”/);
});

test('reports a row with only a khata number and a name instead of skipping it', async () => {
  const { problems } = await readRegisterFile(`${buildRegisterCsv({})}\n105,Akram`);
  assert.deepEqual(
    problems.map(({ row }) => row),
    [3],
  );
});

test('keeps the sale day as the due day after a short month', async () => {
  const { plan } = await readEntry({ Date: '31/01/2026' });
  assert.deepEqual([plan.firstDueDate, plan.dueDay], ['2026-02-28', 31]);
});

test('dates the sale a month before a lone first due date', async () => {
  const { plan } = await readEntry({ Date: null, 'First Due': '10/04/2026' });
  assert.deepEqual([plan.saleDate, plan.firstDueDate], ['2026-03-10', '2026-04-10']);
});

test('takes the due day from a column of days', async () => {
  assert.equal((await readEntry({ 'Due Date': '10' })).plan.firstDueDate, '2026-04-10');
});

test('trusts the balance over the amount paid, and says so', async () => {
  const { plan, warning } = await readEntry({ Paid: '25000' });
  assert.equal(plan.openingAmount, 30_000);
  assert.match(warning, /The balance is used/);
});

test('counts an amount paid after the advance unless the owner says that it includes it', async () => {
  const row = { Balance: null, Paid: '40000' };
  assert.equal((await readEntry(row)).plan.openingAmount, 40_000);
  assert.equal((await readEntry(row, { paidIncludesAdvance: true })).plan.openingAmount, 30_000);
});

test('asks about an advance that cannot be derived', async () => {
  const { entries, questions } = await readRegisterFile(
    buildRegisterCsv({ Advance: null, Qist: null }),
  );
  assert.deepEqual([entries, questions], [[], ['hasNoAdvance']]);
});

test('takes an unknown advance as none once the owner confirms it', async () => {
  const { plan } = await readEntry({ Advance: null, Months: null }, { hasNoAdvance: true });
  assert.deepEqual([plan.advance, plan.months], [0, 7]);
});

test('still derives an advance where it can after that confirmation', async () => {
  assert.equal((await readEntry({ Advance: null }, { hasNoAdvance: true })).plan.advance, 10_000);
});

test('does not guess 05/03/2026 in a file that seems to be month first', async () => {
  const { entries, questions } = await readRegisterFile(
    buildRegisterCsv({}, { Date: '05/18/2026' }),
  );
  assert.deepEqual([entries, questions], [[], ['dateOrder']]);
});

test('reads the month first when the owner says so', async () => {
  assert.equal((await readEntry({}, { dateOrder: 'month_first' })).plan.saleDate, '2026-05-03');
});

test('splits two numbers in the mobile cell', async () => {
  const { customer } = await readEntry({ Mobile: '042-35761234, 0300 0000101' });
  assert.deepEqual([customer.mobile, customer.altPhone], ['+923000000101', '+924235761234']);
});

test('names the cause for one month-first date among day-first ones', async () => {
  const csv = buildRegisterCsv({}, { Date: '25/03/2026' }, { Date: '05/18/2026' });
  const { problems } = await readRegisterFile(csv);
  assert.deepEqual(problems, [
    { row: 4, message: 'Sale date “05/18/2026” has its day and month swapped.' },
  ]);
});

test('asks about dates that Excel seems to have swapped, and swaps them back', async () => {
  const csv = buildRegisterCsv({ Date: '2026-05-03' }, { Date: '25/03/2026' });
  const listSaleDates = ({ entries }) => entries.map(({ plan }) => plan.saleDate);
  assert.deepEqual(listSaleDates(await readRegisterFile(csv)), ['2026-03-25']);
  const answered = await readRegisterFile(csv, { dateOrder: 'swapped' });
  assert.deepEqual(listSaleDates(answered), ['2026-03-05', '2026-03-25']);
});

test('reads a phone and a CNIC that a number format has grouped', async () => {
  const { customer } = await readEntry({ Mobile: '3,000,000,101.00', CNIC: '3,520,200,001,011' });
  assert.deepEqual([customer.mobile, customer.cnic], ['+923000000101', '3520200001011']);
});

test('adds a profit column in rupees to the price before it', async () => {
  const { plan } = await readEntry({ Total: null, Qist: null, Qeemat: '60000', Munafa: '10000' });
  assert.deepEqual(
    [plan.cashPrice, plan.totalPayable, plan.installmentAmount],
    [60_000, 70_000, 10_000],
  );
});

test('takes what was paid from a count of installments', async () => {
  for (const counts of [{ Paid: '4' }, { 'Installments left': '2' }]) {
    assert.equal((await readEntry({ Balance: null, ...counts })).plan.openingAmount, 40_000);
  }
});

test('reports counts of installments that do not add up', async () => {
  const { problems } = await readRegisterFile(
    buildRegisterCsv({ Balance: null, Paid: '4', 'Months left': '3' }),
  );
  assert.equal(problems[0].message, '4 installments paid and 3 left do not make 6.');
});

test('ignores a faulty count where the balance is given', async () => {
  assert.equal((await readEntry({ 'Installments paid': '2.5' })).plan.openingAmount, 30_000);
});

test('reports a count in a column of amounts paid', async () => {
  const { problems } = await readRegisterFile(
    buildRegisterCsv({ Balance: null, Paid: '40000' }, { Paid: '4' }),
  );
  assert.match(problems[0].message, /looks like a number of installments/);
});

test('warns of an account that the register marks as returned but that still has a balance', async () => {
  assert.match(
    (await readEntry({ Remarks: 'Bike wapas' })).warning,
    /“Bike wapas”.*owing Rs 30,000/,
  );
});
