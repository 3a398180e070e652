import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatCnic, parseCnic } from '@qistwar/core/cnic.js';
import { hasValidCheckDigit, parseImei } from '@qistwar/core/imei.js';
import { formatRupees, MAX_AMOUNT, parseAmount } from '@qistwar/core/money.js';
import { formatPhone, parseMobile, parsePhone } from '@qistwar/core/phone.js';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/planFixtures.js';

describe('amounts', () => {
  for (const input of [
    15000,
    '15000',
    '15,000',
    'Rs. 15,000/-',
    '15000.00',
    '۱۵۰۰۰',
    'PKR 15 000',
    '۱۵٬۰۰۰ روپے',
  ]) {
    test(`${input} is 15,000`, () => assert.equal(parseAmount(input), 15_000));
  }

  test('South Asian grouping is accepted', () => assert.equal(parseAmount('1,50,000'), 150_000));

  for (const input of ['150.50', 150.5, '150,50', '15.000', '-5', '1e5', 1e21, '', 'Rs']) {
    test(`"${input}" is refused`, () => assert.equal(parseAmount(input), null));
  }

  test('an amount is shown with grouping', () =>
    assert.equal(formatRupees(12_500_000), 'Rs 12,500,000'));

  test('a shown amount parses back to itself', () => {
    const property = fc.property(fc.nat(MAX_AMOUNT), (amount) => {
      assert.equal(parseAmount(formatRupees(amount)), amount);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('CNIC', () => {
  for (const input of [
    '3520212345671',
    '35202-1234567-1',
    ' 35202 1234567 1 ',
    '۳۵۲۰۲-۱۲۳۴۵۶۷-۱',
  ]) {
    test(`"${input}" gives 13 digits`, () => assert.equal(parseCnic(input), '3520212345671'));
  }

  test('12 digits are refused', () => assert.equal(parseCnic('352021234567'), null));
  test('it is shown in three groups', () =>
    assert.equal(formatCnic('3520212345671'), '35202-1234567-1'));
});

describe('phones', () => {
  const inputs = [
    '0300 1234567',
    '0300-1234567',
    '+92 300 1234567',
    '923001234567',
    '00923001234567',
    '3001234567',
    '۰۳۰۰۱۲۳۴۵۶۷',
    '\u202a+92 300 1234567\u202c',
  ];
  for (const input of inputs) {
    test(`"${input}" is stored in E.164 form`, () =>
      assert.equal(parseMobile(input), '+923001234567'));
  }

  test('a landline is refused as a mobile', () => assert.equal(parseMobile('042-35761234'), null));
  test('a landline is accepted as a phone', () =>
    assert.equal(parsePhone('(042) 35761234'), '+924235761234'));
  test('a mobile with a digit missing is not a landline', () =>
    assert.equal(parsePhone('0300123456'), null));
  test('a mobile is shown as it is dialled', () =>
    assert.equal(formatPhone('+923001234567'), '0300-1234567'));
  for (const landline of ['042-35761234', '051-2345678', '0992-334455', '05811-452233']) {
    test(`${landline} is shown with a dash after its area code`, () =>
      assert.equal(formatPhone(parsePhone(landline)), landline));
  }
});

describe('IMEI', () => {
  test('a correct check digit passes', () =>
    assert.equal(hasValidCheckDigit(parseImei('49-015420-323751-8')), true));
  test('a wrong check digit fails', () =>
    assert.equal(hasValidCheckDigit('490154203237519'), false));
  test('another kind of serial is not an IMEI', () => assert.equal(parseImei('SN-88213'), null));
});
