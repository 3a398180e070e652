import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatAmountInWords } from '@qistwar/core/documents/amountInWords.js';
import { css, getTextDirection, html, renderUserText } from '@qistwar/core/documents/html.js';
import fc from 'fast-check';
import unescape from 'lodash/unescape.js';
import { PROPERTY_OPTIONS } from '../support/planFixtures.js';

describe('template tags', () => {
  test('html escapes any text without losing a character', () => {
    const property = fc.property(fc.string(), (text) => {
      const escapedText = String(html`${text}`);
      assert.doesNotMatch(escapedText, /[<>"']/);
      assert.equal(unescape(escapedText), text);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('html escapes the text in an array and keeps its markup', () => {
    assert.equal(String(html`${[html`<b>${'&'}</b>`, '<i>']}`), '<b>&amp;</b>&lt;i&gt;');
  });

  test('html prints 0 but not null, undefined or false', () => {
    assert.equal(String(html`${[null, undefined, false, 0]}`), '0');
  });

  test('css escapes the characters that would end a string or a style element', () => {
    assert.match(
      String(css`
        content: ${'A"<'};
      `),
      /content: "A\\22 \\3c ";/,
    );
  });
});

describe("users' text", () => {
  test('loses the controls that would end its isolation', () => {
    assert.equal(String(renderUserText('Ali\u2069\u202e')), '<bdi>Ali</bdi>');
  });

  test('keeps the groups of a phone number in order after an Urdu word', () => {
    assert.match(String(renderUserText('فون 0300-1234567')), /فون \u200e0300-1234567/);
  });

  test('takes the direction of most of its letters', () => {
    assert.equal(getTextDirection('CNIC کی نقل ضروری ہے'), 'rtl');
    assert.equal(getTextDirection('قسط means installment'), 'ltr');
  });
});

describe('formatAmountInWords', () => {
  const examples = [
    [0, 'Zero'],
    [19, 'Nineteen'],
    [40, 'Forty'],
    [101, 'One Hundred One'],
    [99_999, 'Ninety-Nine Thousand Nine Hundred Ninety-Nine'],
    [100_000, 'One Lakh'],
    [123_633, 'One Lakh Twenty-Three Thousand Six Hundred Thirty-Three'],
    [12_500_000, 'One Crore Twenty-Five Lakh'],
    [1_500_000_012, 'One Arab Fifty Crore Twelve'],
  ];
  for (const [amount, expectedWords] of examples) {
    test(`${amount} is ${expectedWords}`, () => {
      assert.equal(formatAmountInWords(amount), `Rupees ${expectedWords} Only`);
    });
  }
});
