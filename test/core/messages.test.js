import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMessageText, fillTemplate } from '@qistwar/core/messages/fillTemplate.js';
import { buildSmsUrl, buildWhatsAppUrl } from '@qistwar/core/messages/links.js';
import {
  buildGuarantorNotice,
  buildReminder,
  listRowsToRemind,
} from '@qistwar/core/messages/reminders.js';
import { DEFAULT_TEMPLATES, READY_TEMPLATES } from '@qistwar/core/messages/templates.js';
import { templatesSchema } from '@qistwar/core/schemas/message.js';
import { parseInput } from '@qistwar/core/schemas/parseInput.js';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/planFixtures.js';

const TODAY = '2027-02-15';
const MOBILE = '+923001234567';
const business = { name: 'Ali & Sons #2', phone: '+923001112233', ...DEFAULT_TEMPLATES };
const customer = {
  id: 'imran',
  name: 'Imran',
  mobile: MOBILE,
  balance: 56_000,
  arrears: 6000,
  nextDueDate: '2027-02-10',
};
const overdueRow = { id: 'plan_1', dueDate: '2027-02-10', dayTotal: 6000, customer };
const dueRow = { id: 'plan_2', dueDate: '2027-03-10', dayTotal: 10_000, customer };

test('a due reminder fills the five standard placeholders', () => {
  const reminderTemplate = '{name}|{amount}|{dueDate}|{balance}|{business}';
  const text = buildMessageText({
    ...buildReminder(dueRow, TODAY),
    business: { ...business, reminderTemplate },
  });
  assert.equal(text, 'Imran|Rs 10,000|10/03/2027|Rs 56,000|Ali & Sons #2');
});

test('an overdue reminder asks for the unpaid part of the installment', () => {
  const text = buildMessageText({ ...buildReminder(overdueRow, TODAY), business });
  assert.match(text, /Rs 6,000 is overdue on your account since 10\/02\/2027/);
});

test('a guarantor notice goes to the guarantor and names both people', () => {
  const notice = buildGuarantorNotice(
    overdueRow,
    { name: 'Tariq', mobile: '+923219876543' },
    TODAY,
  );
  assert.equal(notice.mobile, '+923219876543');
  assert.match(
    buildMessageText({ ...notice, business }),
    /Tariq,\nYou are the guarantor for Imran/,
  );
});

test('the WhatsApp link has the number without a plus and escapes & and #', () => {
  assert.equal(
    buildWhatsAppUrl(MOBILE, 'Ali & Sons #2'),
    'whatsapp://send?phone=923001234567&text=Ali%20%26%20Sons%20%232',
  );
});

test('any text survives the WhatsApp link and the SMS link', () => {
  const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
    assert.equal(new URL(buildWhatsAppUrl(MOBILE, text)).searchParams.get('text'), text);
    assert.equal(new URL(buildSmsUrl(MOBILE, text)).searchParams.get('body'), text);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any name is inserted unchanged', () => {
  const property = fc.property(fc.string(), (name) => {
    assert.equal(fillTemplate('<{name}> {amount}', { name, amount: 5 }), `<${name}> Rs 5`);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, examples: [['{amount}'], ['$& $1']] });
});

test('a number after Urdu template text gets a left-to-right mark', () => {
  assert.equal(fillTemplate('رابطہ {phone}', { phone: MOBILE }), 'رابطہ \u200e0300-1234567');
});

test('a number after an Urdu name gets a left-to-right mark', () => {
  const text = fillTemplate('{name} {dueDate}', { name: 'عمران', dueDate: TODAY });
  assert.equal(text, 'عمران \u200e15/02/2027');
});

test('a line whose value is absent is left out, and a zero is kept', () => {
  const text = fillTemplate('Balance {balance}\nNext {nextDueDate}\nThanks', {
    balance: 0,
    nextDueDate: null,
  });
  assert.equal(text, 'Balance Rs 0\nThanks');
});

for (const [language, templates] of Object.entries(READY_TEMPLATES)) {
  test(`the ready ${language} templates pass validation unchanged`, () => {
    assert.deepEqual(parseInput(templatesSchema, templates), templates);
  });
}

for (const placeholder of ['{nmae}', '{guarantor}', '{}', '{constructor}']) {
  test(`${placeholder} in the due template is refused at its field`, () => {
    const input = { ...DEFAULT_TEMPLATES, reminderTemplate: `Dear ${placeholder}` };
    assert.throws(
      () => parseInput(templatesSchema, input),
      ({ fields }) => fields.reminderTemplate.startsWith(`${placeholder} cannot be filled in`),
    );
  });
}

test('Remind all takes each customer once', () => {
  assert.deepEqual(listRowsToRemind([overdueRow, dueRow], TODAY), [overdueRow]);
});

test('Remind all skips a customer reminded since midnight in Karachi', () => {
  const countRows = (lastRemindedAt) =>
    listRowsToRemind([{ ...dueRow, lastRemindedAt }], TODAY).length;
  assert.equal(countRows('2027-02-14T18:59:59Z'), 1);
  assert.equal(countRows('2027-02-14T19:00:00Z'), 0);
});
