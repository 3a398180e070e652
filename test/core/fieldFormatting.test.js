import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAmount, MAX_AMOUNT, parseAmount } from '@qistwar/core/money.js';
import fc from 'fast-check';
import { isolatePhrases, joinDetails } from '../../src/components/bidiText.js';
import { inferProfileFromSearch } from '../../src/components/customers/personValues.js';
import {
  formatTypedAmount,
  formatTypedCnic,
  formatTypedDay,
  normalizeAmountText,
  normalizePhoneText,
} from '../../src/components/form/typedText.js';
import { PROPERTY_OPTIONS } from '../support/planFixtures.js';

/** Returns a field's text after `keys` are typed one at a time. */
function typeKeys(formatText, keys) {
  return [...keys].reduce((text, key) => formatText(text + key, text), '');
}

const pasteAmount = (text) => formatTypedAmount(text, '');

const amountTextArbitrary = fc
  .tuple(
    fc.constantFrom('', 'Rs ', 'Rs. '),
    fc.string({ unit: fc.constantFrom(...'0015۵۰,.'), minLength: 1, maxLength: 9 }),
    fc.constantFrom('', '.00', '/-'),
  )
  .map((parts) => parts.join(''));

test('an amount is grouped as it is typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), (amount) => {
      assert.equal(typeKeys(formatTypedAmount, String(amount)), formatAmount(amount));
    }),
    PROPERTY_OPTIONS,
  );
});

test('typing or pasting a valid amount never changes its value', () => {
  fc.assert(
    fc.property(amountTextArbitrary, (text) => {
      fc.pre(parseAmount(text) !== null);
      assert.equal(parseAmount(typeKeys(formatTypedAmount, text)), parseAmount(text));
      assert.equal(parseAmount(pasteAmount(text)), parseAmount(text));
    }),
    PROPERTY_OPTIONS,
  );
});

for (const text of ['15000.00', 'Rs. 15,000/-', '۱۵۰۰۰']) {
  test(`a pasted ${text} becomes 15,000`, () => {
    assert.equal(normalizeAmountText(pasteAmount(text)), '15,000');
  });
}

for (const text of ['150.50', '150,50', '-500', '1e3']) {
  test(`a pasted ${text} is left for the schema to refuse`, () => {
    assert.equal(normalizeAmountText(pasteAmount(text)), text);
  });
}

test('a typed decimal point is kept', () => {
  assert.equal(typeKeys(formatTypedAmount, '150.50'), '150.50');
});

test('Backspace regroups an amount', () => {
  assert.equal(formatTypedAmount('150,50', '150,500'), '15,050');
});

test('deleting the first digit of an amount keeps the zeros after it', () => {
  assert.equal(formatTypedAmount('05,000', '105,000'), '05000');
});

test('a CNIC gets its dashes as it is typed, also in Urdu digits', () => {
  assert.equal(typeKeys(formatTypedCnic, '۳۵۲۰۲12345671'), '35202-1234567-1');
});

test('a fourteenth CNIC digit is not dropped', () => {
  assert.equal(formatTypedCnic('35202123456712'), '35202-1234567-12');
});

for (const [keys, expected] of [
  ['05032027', '05/03/2027'],
  ['05/03/2027', '05/03/2027'],
  ['5/3/2027', '5/3/2027'],
]) {
  test(`a day typed as ${keys} shows as ${expected}`, () => {
    assert.equal(typeKeys(formatTypedDay, keys), expected);
  });
}

test('a valid phone number is rewritten in local form', () => {
  assert.equal(normalizePhoneText('+92 300 1234567'), '0300-1234567');
});

test('Urdu text is isolated from the number after it', () => {
  assert.equal(joinDetails(['علی', null, '0300-1234567']), '\u200E\u2068علی\u2069 · 0300-1234567');
});

test('an Urdu name that starts an English sentence is isolated as one phrase', () => {
  assert.equal(isolatePhrases('علی رضا owes 500'), '\u200E\u2068علی رضا\u2069 owes 500');
});

test('a search term prefills the one field that it is a whole value of', () => {
  assert.deepEqual(
    ['Ali Raza', '0300 1234567', '35202-1234567-1', '0300'].map(inferProfileFromSearch),
    [{ name: 'Ali Raza' }, { mobile: '+923001234567' }, { cnic: '3520212345671' }, {}],
  );
});
