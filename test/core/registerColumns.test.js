import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correctColumns, FIELD_LABELS } from '@qistwar/core/register/fields.js';
import { guessColumns } from '@qistwar/core/register/guessColumns.js';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/planFixtures.js';

/** Takes headings, or `[heading, ...samples]`. */
function guessFields(...columns) {
  const described = columns.map((column) => {
    const [heading, ...samples] = [column].flat();
    return { heading, samples };
  });
  return guessColumns(described);
}

const HEADINGS_BY_FIELD = {
  khataNumber: ['KHATA #', 'A/C No.', 'Acc. No', 'account_number', 'کھاتہ نمبر'],
  name: ['Name of Customer', 'CustomerName', 'Party', 'Gahak ka naam', 'Name / نام', 'گاہک کا نام'],
  fatherName: ['S/O', 'F/Name', 'F.Name', "Father's / Husband's Name", 'S/O, D/O', 'والد کا نام'],
  cnic: ['C.N.I.C. #', 'NIC No', 'ID Card No.', "Customer's CNIC", 'شناختي كارڈ'],
  mobile: ['Mob#', 'Cell No.', 'Rabta Number', 'Phone/Mobile', 'Mobile 1', 'رابطہ نمبر'],
  area: ['Ilaqa', 'Route', 'علاقہ'],
  agentName: ['Recovery Officer', 'Agent Name', 'Assigned to'],
  productName: ['Item Name', 'Cheez', 'Model', 'Product/Item', 'تفصیل اشیاء'],
  saleDate: ['Date of Sale', 'Tareekh', 'Purchase Date', 'Sale date (dd/mm/yyyy)', 'تاریخ فروخت'],
  firstDueDate: ['1st Inst. Date', 'First Due', 'Pehli qist ki tareekh'],
  totalPayable: ['Total Amount', 'Kul Raqam', 'Inst. Price', 'Price', 'Amount (PKR)', 'کل قیمت'],
  advance: ['Adv.', 'D/P', 'D/Payment', 'Down Payment', 'Peshgi', 'ایڈوانس رقم'],
  months: ['Tenure (Months)', 'No. of Inst.', 'Number of Instalments', 'Muddat', 'تعداد اقساط'],
  installmentAmount: [
    'Inst. Amount',
    'Inst/Month',
    'Monthly Instalment',
    'Qist (Rs)',
    'Kist',
    'ماہانہ قسط',
  ],
  paidAmount: ['Amount Received', 'Wasooli', 'Total Recvd', 'وصول شدہ رقم'],
  balance: [
    'Bal.',
    'Remaining Amount',
    'Balance (Baqaya)',
    'Baqaya بقایا',
    'Amount Outstanding',
    'Net Bal.',
  ],
  paidCount: ['Paid Installments', 'No. of Installments Paid'],
  remainingCount: ['Remaining Months', 'Baqi Qistain'],
};

for (const [field, headings] of Object.entries(HEADINGS_BY_FIELD)) {
  test(`recognizes the usual headings for ${field}`, () => {
    for (const heading of headings) assert.deepEqual(guessFields(heading), [field], heading);
  });
}

test('reads every field label back as its field', () => {
  assert.deepEqual(guessFields(...Object.values(FIELD_LABELS)), Object.keys(FIELD_LABELS));
});

test('leaves out headings that only resemble known ones', () => {
  const headings = [
    'Last Payment Date',
    'Pending Installments',
    'Opening Balance',
    'Installment No',
    'Next Due Date',
    'Balance (Months)',
    'Sr. No',
    '#',
  ];
  for (const heading of headings) assert.deepEqual(guessFields(heading), [null], heading);
});

test('gives repeated CNIC and phone headings to the name before them', () => {
  const fields = guessFields('Name', 'CNIC', 'Phone', 'Zamin', 'CNIC', 'Phone', 'Zamin', 'Phone');
  assert.deepEqual(fields, [
    'name',
    'cnic',
    'mobile',
    'guarantor1Name',
    'guarantor1Cnic',
    'guarantor1Mobile',
    'guarantor2Name',
    'guarantor2Mobile',
  ]);
});

test('keeps the contacts apart when the guarantor comes first', () => {
  const expected = ['guarantor1Name', 'guarantor1Mobile', 'name', 'mobile'];
  assert.deepEqual(guessFields('Zamin', 'Phone', 'Name', 'Phone'), expected);
});

test('gives a heading that names the customer to the customer, wherever it stands', () => {
  assert.deepEqual(guessFields('Name', 'Zamin', 'Customer CNIC'), [
    'name',
    'guarantor1Name',
    'cnic',
  ]);
});

test("takes a customer's second phone as the alternate", () => {
  assert.deepEqual(guessFields('Name', 'Mobile', 'Phone 2'), ['name', 'mobile', 'altPhone']);
});

test("does not take an agent's phone for the customer's", () => {
  assert.deepEqual(guessFields('Name', 'Phone', 'Agent', 'Phone'), [
    'name',
    'mobile',
    'agentName',
    null,
  ]);
});

test('takes a price beside a total as the cash price', () => {
  assert.deepEqual(guessFields('Price', 'Total'), ['cashPrice', 'totalPayable']);
});

test('assigns neither of two balance columns', () => {
  assert.deepEqual(guessFields('Balance', 'Baqaya'), [null, null]);
});

test('tells a row counter from a product serial by its position', () => {
  assert.deepEqual(guessFields('Serial No', 'Name', 'Serial No'), [null, 'name', 'serial']);
});

test('tells a count of installments from their amount by the values', () => {
  const fields = guessFields(['Installments', '4,500'], ['Qist', '12']);
  assert.deepEqual(fields, ['installmentAmount', 'months']);
});

test('does not read a count of remaining installments as rupees', () => {
  assert.deepEqual(guessFields(['Remaining', '3', '11']), [null]);
});

test('still tells a count from rupees when a subtotal is among the samples', () => {
  assert.deepEqual(guessFields(['Remaining', '30', '35', '65']), [null]);
});

test('does not take the sum of the monthly payments for the total price', () => {
  const fields = guessFields(['Price', '70000'], 'Jan', 'Feb', ['Total', '20000']);
  assert.deepEqual(fields, ['totalPayable', null, null, null]);
});

test('does not take the month of the sale for the number of months', () => {
  assert.deepEqual(guessFields(['Month', 'March'], ['Duration', '12']), [null, 'months']);
});

test('reads a Mobile column of model names as the product', () => {
  const fields = guessFields('Name', ['Mobile', 'Vivo Y17'], ['Contact', '0300-0000101']);
  assert.deepEqual(fields, ['name', 'productName', 'mobile']);
});

test('a correction takes its field away from the column that had it', () => {
  const columns = [
    { index: 0, field: 'balance' },
    { index: 1, field: null },
  ];
  const corrected = correctColumns(columns, [{ index: 1, field: 'balance' }]);
  assert.deepEqual(
    corrected.map(({ field }) => field),
    [null, 'balance'],
  );
});

test('the order of columns does not matter where no heading repeats', () => {
  const fieldByHeading = {
    Name: 'name',
    Mobile: 'mobile',
    CNIC: 'cnic',
    Item: 'productName',
    Zamin: 'guarantor1Name',
    'Zamin Phone': 'guarantor1Mobile',
    'Zamin CNIC': 'guarantor1Cnic',
    Address: 'address',
    Agent: 'agentName',
  };
  const allHeadings = Object.keys(fieldByHeading);
  const orders = fc.shuffledSubarray(allHeadings, { minLength: allHeadings.length });
  const property = fc.property(orders, (headings) => {
    assert.deepEqual(
      guessFields(...headings),
      headings.map((heading) => fieldByHeading[heading]),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
