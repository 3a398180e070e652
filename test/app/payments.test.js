import { EventEmitter, once } from 'node:events';
import { addDays, getBusinessDay } from '@qistwar/core/days.js';
import { RuleError } from '@qistwar/core/errors.js';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DoubleTapGuard } from '../../src/components/DoubleTapGuard.js';
import { addSyncHandler } from '../fake/addSyncHandler.js';
import { fillFields, pressButton, pressControl } from './support/actions.js';
import { createFakeShop, getCurrentRoute, openRoute, renderApp } from './support/renderApp.js';

const today = getBusinessDay(Date.now());
let api, shop, plan;

beforeEach(async () => {
  ({ api, shop } = await createFakeShop());
  plan = await shop.addPlan();
});

const openPayment = (params = { planId: plan.id }) =>
  renderApp({ api, user: shop.owner, route: 'RecordPayment', params });
const findAmountField = () => screen.findByLabelText('Amount');
const listPayments = async () => (await shop.owner.get('/payments')).items;

async function savePayment() {
  await pressButton('Save payment');
  await screen.findByText('Payment saved');
}

describe('finding the plan', () => {
  test("a customer's only open plan opens at once", async () => {
    await openPayment({});
    await pressButton(/Imran Yousaf/);
    expect(await findAmountField()).toHaveDisplayValue('10,000');
  });

  test('a customer with two open plans is asked which', async () => {
    const { customerId } = plan;
    await shop.addPlan({ customerId, productName: 'Haier fridge', months: 12 });
    await openPayment({ customerId });
    await pressButton(/Haier fridge/);
    expect(await findAmountField()).toHaveDisplayValue('5,000');
  });

  test('a plan added since the customer was last loaded is offered too', async () => {
    addSyncHandler(api);
    await openPayment({ customerId: plan.customerId });
    await savePayment();
    await pressButton('Next payment');
    await shop.addPlan({ customerId: plan.customerId, productName: 'Haier fridge' });
    await screen.findByText('Rs 110,000');
    await pressButton(/Imran Yousaf/);
    expect(await screen.findByText('Which plan is it for?')).toBeOnTheScreen();
  });

  test('a plan that is paid off while the form is open says that nothing was saved', async () => {
    addSyncHandler(api);
    await openPayment();
    await findAmountField();
    await shop.addPayment(plan, 60_000);
    expect(await screen.findByText('Your payment was not saved')).toBeOnTheScreen();
  });

  test('a paid-off plan offers no form', async () => {
    await shop.addPayment(plan, 60_000);
    await openPayment();
    expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
  });
});

describe("after a payment, the customer's other plan", () => {
  const addOtherPlan = (firstDueDate) =>
    shop.addPlan({ customerId: plan.customerId, productName: 'Fridge', months: 12, firstDueDate });

  test('opens in one tap when it is due', async () => {
    await addOtherPlan(today);
    await openPayment({ planId: plan.id, amount: 10_000 });
    await savePayment();
    await pressButton(/^Also due: Fridge/);
    expect(await findAmountField()).toHaveDisplayValue('5,000');
  });

  test("stays listed while a colleague's change refreshes the customer", async () => {
    addSyncHandler(api);
    const otherPlan = await addOtherPlan(today);
    await openPayment();
    await savePayment();
    await shop.addPayment(otherPlan, 1_000);
    await screen.findByText('Rs 4,000 due today');

    const customer = await shop.owner.get(`/customers/${plan.customerId}`);
    const responses = new EventEmitter();
    const sendLateResponse = jest.fn(() => once(responses, 'send').then(() => customer));
    api.addHandler('get', '/customers/:id', sendLateResponse);
    await shop.addPayment(otherPlan, 1_000);
    await waitFor(() => expect(sendLateResponse).toHaveBeenCalled());
    const noticeCount = screen.queryAllByText(/^Also due/).length;
    responses.emit('send');
    expect(noticeCount).toBe(1);
  });

  test('is not offered before its due date', async () => {
    await addOtherPlan(today);
    await addOtherPlan(addDays(today, 1));
    await openPayment();
    await savePayment();
    expect(await screen.findAllByText(/^Also due/)).toHaveLength(1);
  });
});

describe('the amount', () => {
  test('is filled in with everything that is due', async () => {
    const latePlan = await shop.addPlan({ firstDueDate: addDays(today, -40) });
    await shop.addPayment(latePlan, 4_000);
    await openPayment({ planId: latePlan.id });
    expect(await findAmountField()).toHaveDisplayValue('16,000');
  });

  test('follows the fresh plan when the cached one is out of date', async () => {
    await openPayment();
    await fillFields({ Amount: '4000' });
    await savePayment();
    await pressButton('Next payment');
    await pressButton(/Imran Yousaf/);
    await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue('6,000'));
  });

  test("does not change when a colleague's payment arrives", async () => {
    addSyncHandler(api);
    await openPayment();
    await findAmountField();
    await shop.addPayment(plan, 4_000);
    await screen.findByText('Rs 4,000 is already recorded today.');
    expect(await findAmountField()).toHaveDisplayValue('10,000');
  });

  test('shows its allocation before saving', async () => {
    await openPayment();
    await fillFields({ Amount: '26000' });
    expect(screen.getByLabelText('Allocation')).toHaveTextContent(
      /Installments 1 and 2.*Rs 20,000.*Rs 4,000 still to pay.*Rs 6,000.*Rs 34,000/,
    );
  });

  test('is not sent when it exceeds the balance', async () => {
    await openPayment();
    await fillFields({ Amount: '60001' });
    await pressButton('Save payment');
    expect(screen.getByText('Rs 60,001 exceeds balance of Rs 60,000.')).toBeOnTheScreen();
    expect(api.listRequests('post', '/payments')).toEqual([]);
  });

  async function submitRefusedPayment() {
    await openPayment();
    await fillFields({ Amount: '60000' });
    await shop.addPayment(plan, 10_000);
    await pressButton('Save payment');
    await screen.findByText('Rs 60,000 exceeds balance of Rs 50,000.');
  }

  test('is kept when the server refuses it', async () => {
    await submitRefusedPayment();
    expect(await findAmountField()).toHaveDisplayValue('60,000');
  });

  test('can be corrected after a refusal', async () => {
    await submitRefusedPayment();
    await fillFields({ Amount: '50000' });
    await savePayment();
    expect(screen.getByText('This plan is paid off')).toBeOnTheScreen();
  });
});

describe('the transaction reference', () => {
  test('warns when it was used before', async () => {
    await shop.addPayment(plan, 500, { method: 'mobile_wallet', reference: 'TX77' });
    await openPayment();
    await pressControl('radio', 'Mobile wallet');
    await fillFields({ 'Transaction reference': 'TX77' });
    expect(await screen.findByText(/^Rs 500 from Imran Yousaf/)).toBeOnTheScreen();
  });

  test('is dropped when the method changes back to cash', async () => {
    await openPayment();
    await pressControl('radio', 'Bank transfer');
    await fillFields({ 'Transaction reference': 'TX77' });
    await pressControl('radio', 'Cash');
    await savePayment();
    expect(await listPayments()).toMatchObject([{ method: 'cash', reference: null }]);
  });
});

describe('saving', () => {
  test('twice saves once', async () => {
    await openPayment();
    const amountField = await findAmountField();
    await act(async () => {
      fireEvent(amountField, 'submitEditing');
      fireEvent(amountField, 'submitEditing');
    });
    await screen.findByText('Payment saved');
    expect(api.listRequests('post', '/payments')).toHaveLength(1);
  });

  test('guards every button of the receipt against a double tap', async () => {
    await openPayment();
    await savePayment();
    const guard = within(screen.UNSAFE_getByType(DoubleTapGuard));
    for (const name of ['Send receipt on WhatsApp', 'View receipt', 'Next payment', 'Done']) {
      expect(guard.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('holds Back until the reply, so that a refusal is seen', async () => {
    let refuse;
    api.addHandler('post', '/payments', () => new Promise((_resolve, reject) => (refuse = reject)));
    await openPayment();
    await pressButton('Save payment');
    await waitFor(() => expect(refuse).toBeDefined());
    await pressButton('Back');
    refuse(new RuleError('plan_closed', 'This plan is closed.'));
    await screen.findByText('This plan is closed.');
    expect(getCurrentRoute().name).toBe('RecordPayment');
  });

  test('offers a WhatsApp receipt with the new balance', async () => {
    Linking.openURL.mockResolvedValue();
    await openPayment();
    await savePayment();
    await pressButton('Send receipt on WhatsApp');
    expect(decodeURIComponent(Linking.openURL.mock.lastCall[0])).toMatch(/^whatsapp:.*Rs 50,000/s);
  });

  test('offline shows the new balance, marked as not yet sent', async () => {
    await openPayment();
    await fillFields({ Amount: '15000' });
    api.setOffline(true);
    await savePayment();
    expect(screen.getByText('Rs 45,000')).toBeOnTheScreen();
    expect(screen.getByText(/^Saved on this device/)).toBeOnTheScreen();
  });

  test("offline marks the plan's balance as counting an unsent payment", async () => {
    await openPayment();
    await findAmountField();
    api.setOffline(true);
    await savePayment();
    await openRoute('PlanDetail', { planId: plan.id });
    expect(await screen.findByText('Rs 10,000 paid, not sent yet')).toBeOnTheScreen();
  });
});
