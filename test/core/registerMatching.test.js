import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEntryMatcher } from '@qistwar/core/register/createEntryMatcher.js';
import range from 'lodash/range.js';
import { FileBackedList } from '../../server/imports/FileBackedList.js';
import { MATCHER_OPTIONS } from '../../server/imports/matcherOptions.js';
import { buildRegisterCsv, readRegisterFile } from '../support/registers.js';

const CNIC = '3520200001011';
const OTHER_CNIC = '3520200009991';
const STORED_CUSTOMER = { id: 'stored', name: 'Imran Yousaf', cnic: null, mobile: '+923000000101' };

/** Matches each row as a batch of its own, against fresh copies of the stored records. */
async function matchRows(rows, storedPlan, storedCustomer = STORED_CUSTOMER) {
  const { entries } = await readRegisterFile(buildRegisterCsv(...rows));
  const matcher = createEntryMatcher([], MATCHER_OPTIONS);
  for (const entry of entries) {
    const plan = { id: 'plan', productName: 'LED 43', saleDate: '2026-03-05', ...storedPlan };
    const sales = storedPlan ? [{ customer: { ...storedCustomer }, plan }] : [];
    matcher.matchBatch([entry], {
      customers: sales.map(({ customer }) => customer),
      guarantors: [],
      sales,
    });
  }
  const { result } = matcher;
  return {
    ...result,
    customers: [...result.customers],
    sales: [...result.sales],
    problems: [...result.problems],
    warnings: [...result.warnings],
  };
}

test('joins rows by name and mobile, and keeps the CNIC that one of them gives', async () => {
  const { customers } = await matchRows([{}, { Name: 'IMRAN YOUSAF', CNIC, Item: 'Fan' }]);
  assert.deepEqual(
    customers.map(({ cnic }) => cnic),
    [CNIC],
  );
});

test('keeps apart relatives who share a mobile', async () => {
  assert.equal((await matchRows([{}, { Name: 'Yousaf Ali' }])).customers.length, 2);
});

test('keeps apart namesakes with one mobile and different CNICs', async () => {
  assert.equal((await matchRows([{ CNIC }, { CNIC: OTHER_CNIC }])).customers.length, 2);
});

test('reports a row without a CNIC that fits two people', async () => {
  const { problems } = await matchRows([{ CNIC }, { CNIC: OTHER_CNIC }, { Item: 'Fan' }]);
  assert.match(problems[0].message, /Add the CNIC/);
});

test('reads no namesake back from the list when their CNICs differ', async (t) => {
  const getRecord = t.mock.method(FileBackedList.prototype, 'get');
  const { customers } = await matchRows(
    range(10).map((digit) => ({ CNIC: `352020000101${digit}` })),
  );
  const readPeople = getRecord.mock.calls.map(({ result }) => result).filter(({ cnic }) => cnic);
  // matchRows itself reads each customer once.
  assert.deepEqual([customers.length, readPeople.length], [10, 10]);
});

test('keeps a namesake apart from a stored customer whose CNIC an earlier row filled', async () => {
  const rows = [
    { Item: 'Fan', CNIC },
    { Item: 'Iron', CNIC: OTHER_CNIC },
  ];
  const { customers } = await matchRows(rows, {});
  assert.deepEqual(
    customers.map(({ id }) => id === 'stored'),
    [true, false],
  );
});

test('warns when one CNIC joins two names', async () => {
  const { customers, warnings } = await matchRows([
    { CNIC },
    { CNIC, Name: 'M. Imran', Item: 'Fan' },
  ]);
  assert.equal(customers.length, 1);
  assert.match(warnings[0].message, /M\. Imran has the same CNIC as Imran Yousaf/);
});

test("gives a stored customer's sales one customer across batches", async () => {
  const { customers } = await matchRows([{ Item: 'Fan', CNIC }, { Item: 'Iron' }], {});
  assert.deepEqual(
    customers.map(({ id }) => id),
    ['stored'],
  );
});

test('reports a khata number that the file uses twice', async () => {
  const { problems } = await matchRows([{ Khata: 'A-7' }, { Khata: 'a7', Name: 'Asma' }]);
  assert.match(problems[0].message, /also in row 2/);
});

test('tells khata 101-2 from khata 1012', async () => {
  assert.equal((await matchRows([{ Khata: '101-2' }, { Khata: '1012' }])).sales.length, 2);
});

test("reports a khata number that is another customer's", async () => {
  const { problems } = await matchRows([{ Khata: '7', Name: 'Asma', Mobile: '03000000999' }], {
    khataNumber: '7',
  });
  assert.match(problems[0].message, /already belongs to Imran Yousaf/);
});

test('reports a row that repeats another without a khata number', async () => {
  const { sales, problems } = await matchRows([{}, {}]);
  assert.deepEqual([sales.length, problems[0].row], [1, 3]);
});

test('takes two of one product on one day as two sales when their serials differ', async () => {
  assert.equal((await matchRows([{ IMEI: 'A1' }, { IMEI: 'A2' }])).sales.length, 2);
});

test('lets only one numbered row stand for a stored sale without a khata number', async () => {
  const { sales, repeatedCount } = await matchRows([{ Khata: '1' }, { Khata: '2' }], {});
  assert.deepEqual([repeatedCount, sales.length], [1, 1]);
});

test('does not join guarantors of different customers by name alone', async () => {
  const { sales } = await matchRows([
    { Zamin: 'Ali' },
    { Zamin: 'Ali', Item: 'Fan' },
    { Zamin: 'Ali', Name: 'Asma' },
  ]);
  const [first, second, third] = sales.map(({ guarantorLinks }) => guarantorLinks[0].guarantorId);
  assert.deepEqual([first === second, first === third], [true, false]);
});

test('adds nobody from a row whose first guarantor makes its second ambiguous', async () => {
  const guarantor = { Zamin: 'Ali', 'Zamin Mobile': '03000000202' };
  const namesake = { 'Zamin 2': 'Ali', 'Zamin 2 Mobile': '03000000202' };
  const { customers, guarantors, problems } = await matchRows([
    { ...guarantor, 'Zamin CNIC': CNIC },
    { Name: 'Asma', ...guarantor, 'Zamin CNIC': OTHER_CNIC, ...namesake },
  ]);
  assert.match(problems[0].message, /More than one Ali/);
  assert.deepEqual([customers.length, guarantors.length], [1, 1]);
});

test('imports the customers of an unknown agent unassigned, with one warning', async () => {
  const { sales, warnings } = await matchRows([
    { Agent: 'Rashid' },
    { Agent: 'RASHID', Name: 'Asma' },
  ]);
  assert.deepEqual([sales.length, warnings.length], [2, 1]);
});

test('reports a stored khata number on a namesake with another CNIC', async () => {
  const { problems } = await matchRows(
    [{ Khata: '12', CNIC: OTHER_CNIC }],
    { khataNumber: '12' },
    { ...STORED_CUSTOMER, cnic: CNIC },
  );
  assert.match(problems[0].message, /Khata 12 already belongs to/);
});
