import { addDays, formatDay, getBusinessDay } from '@qistwar/core/days.js';
import { READY_TEMPLATES } from '@qistwar/core/messages/templates.js';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { buildPage } from '../fake/records.js';
import { addAccount, buildReminderInput } from '../support/recoveryInputs.js';
import { fillFields, pressButton } from './support/actions.js';
import { createFakeShop, renderApp } from './support/renderApp.js';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const TODAY = getBusinessDay(Date.now());
const DUE_TEXT = [
  'Assalam o Alaikum Imran Yousaf,',
  `Your installment of Rs 10,000 is due on ${formatDay(TODAY)}. Your remaining balance is Rs 60,000.`,
  'Thank you,',
  'Rafiq Electronics',
].join('\n');

let api;
let shop;
beforeEach(async () => {
  ({ api, shop } = await createFakeShop());
  setInstalledSchemes(['whatsapp', 'sms', 'tel']);
});

/** Android rejects a link whose scheme no installed app handles. */
function setInstalledSchemes(schemes) {
  Linking.openURL.mockReset().mockImplementation(async (url) => {
    if (!schemes.includes(url.split(':')[0])) throw new Error('No Activity found to handle Intent');
  });
}

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const listOpenedUrls = () => Linking.openURL.mock.calls.map(([url]) => url);
const listLogEntries = () => api.listRequests('post', '/reminders').map(({ body }) => body);
const expectLogEntries = (expected) =>
  waitFor(() => expect(listLogEntries()).toMatchObject(expected));
const renderRoute = (route, params) => renderApp({ api, user: shop.owner, route, params });

describe('a due item on Android', () => {
  beforeEach(async () => {
    await addAccount(shop, TODAY, { mobile: '03001234567' });
    await renderRoute('Recovery');
  });

  test('WhatsApp opens with the filled template, is logged and shows no dialog', async () => {
    await pressButton('WhatsApp Imran Yousaf');

    await expectText('Reminded today');
    expect(listOpenedUrls()).toEqual([
      `whatsapp://send?phone=923001234567&text=${encodeURIComponent(DUE_TEXT)}`,
    ]);
    await expectLogEntries([{ channel: 'whatsapp', kind: 'due', text: DUE_TEXT }]);
    expect(screen.queryAllByRole('button', { name: 'SMS' })).toHaveLength(0);
  });

  test('without WhatsApp, only the SMS is logged', async () => {
    setInstalledSchemes(['sms']);
    await pressButton('WhatsApp Imran Yousaf');
    await expectText('WhatsApp did not open');
    await pressButton('SMS');

    expect(listOpenedUrls().at(-1)).toBe(`sms:+923001234567?body=${encodeURIComponent(DUE_TEXT)}`);
    await expectLogEntries([{ channel: 'sms' }]);
  });

  test('without an SMS app either, the message can be copied', async () => {
    setInstalledSchemes([]);
    await pressButton('WhatsApp Imran Yousaf');
    await pressButton('SMS');
    await expectText('This device has no SMS app. Copy the message instead.');
    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith(DUE_TEXT);
    await expectLogEntries([{ channel: 'copy' }]);
  });

  test('Call opens the dialler', async () => {
    await pressButton('Call Imran Yousaf');
    expect(listOpenedUrls()).toEqual(['tel:+923001234567']);
  });
});

describe('the Overdue tab', () => {
  test("a guarantor notice goes to the guarantor's number", async () => {
    const guarantor = await shop.addGuarantor({ mobile: '03219876543' });
    await shop.addPlan({ firstDueDate: addDays(TODAY, -3), guarantorIds: [guarantor.id] });
    await renderRoute('Recovery', { tab: 'overdue' });

    await pressButton('WhatsApp Tariq Mehmood');
    expect(listOpenedUrls()[0]).toMatch(/phone=923219876543&.*guarantor%20for%20Imran/);
    await expectLogEntries([{ kind: 'guarantor', mobile: '+923219876543' }]);
  });

  test('Remind all takes one tap a customer and leaves out those reminded today', async () => {
    const plans = [];
    for (const daysLate of [4, 3, 2, 1])
      plans.push(await addAccount(shop, addDays(TODAY, -daysLate)));
    await shop.owner.post('/reminders', buildReminderInput(plans[1]));
    await renderRoute('Recovery', { tab: 'overdue' });

    for (const name of ['Remind all', 'Send on WhatsApp', 'Skip', 'Send on WhatsApp']) {
      await pressButton(name);
    }
    await expectText('2 customers reminded');
    await expectText('1 skipped · 1 already reminded today');
    await expectLogEntries([plans[0], plans[3]].map(({ customerId }) => ({ customerId })));
  });

  test('Remind all reaches a customer beyond the first page', async () => {
    await addAccount(shop, addDays(TODAY, -2));
    await addAccount(shop, addDays(TODAY, -1), { name: 'Zahid' });
    const { items } = await shop.owner.get('/installments?status=overdue');
    api.addHandler('get', '/installments', ({ query }) => buildPage(items, { ...query, limit: 1 }));
    await renderRoute('Recovery', { tab: 'overdue' });

    await pressButton('Remind all');
    await pressButton('Skip');
    await expectText('Assalam o Alaikum Zahid,');
  });
});

describe('MessageTemplates', () => {
  beforeEach(() => renderRoute('MessageTemplates'));

  const pressFirst = (role, name) => fireEventAsync.press(screen.getAllByRole(role, { name })[0]);

  test('a placeholder is inserted at the cursor and filled in the preview', async () => {
    await fillFields({ 'Due reminder text': 'Pay  today' });
    const event = { nativeEvent: { selection: { start: 4, end: 4 } } };
    await fireEventAsync(screen.getByLabelText('Due reminder text'), 'selectionChange', event);
    await pressFirst('button', '{amount}');

    await expectText('Pay Rs 10,000 today');
  });

  test('an unknown placeholder is refused at its field', async () => {
    await fillFields({ 'Due reminder text': 'Dear {nmae}' });
    await pressButton('Save');

    await expectText(/^\{nmae\} cannot be filled in/);
    expect(api.listRequests('patch', '/business')).toEqual([]);
  });

  test('choosing a ready language saves only that template', async () => {
    api.addHandler('patch', '/business', ({ body }) => ({ ...shop.business, ...body }));
    await pressFirst('radio', 'Urdu');
    await pressButton('Save');

    await expectText('Messages saved');
    expect(api.listRequests('patch', '/business')[0].body).toEqual({
      reminderTemplate: READY_TEMPLATES.urdu.reminderTemplate,
    });
  });
});
