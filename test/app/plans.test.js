import { addDays, getBusinessDay } from '@qistwar/core/days.js';
import { RuleError } from '@qistwar/core/errors.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButton, pressControl } from './support/actions.js';
import { createFakeShop, renderApp } from './support/renderApp.js';

const today = getBusinessDay(Date.now());
const DEFAULTED_TERMS = { firstDueDate: addDays(today, -70) };
let api, shop;

beforeEach(async () => {
  ({ api, shop } = await createFakeShop());
});

const openPlan = (plan, { user = shop.owner, route = 'PlanDetail' } = {}) =>
  renderApp({ api, user, route, params: { planId: plan.id } });

/** Makes the fake return `plan` with `changes` that it has no endpoint to make. */
function overridePlan(plan, changes) {
  api.addHandler('get', '/plans/:id', () => replayPlan({ ...plan, ...changes }, today));
}

/** Presses the button `name` and returns the body that the app then sends to `path`. */
async function submitTo(name, method, path) {
  api.addHandler(method, path, () => ({}));
  await pressButton(name);
  await waitFor(() => expect(api.listRequests(method, path)).toHaveLength(1));
  return api.listRequests(method, path)[0].body;
}

const getEffect = () => screen.getByLabelText('Effect');

describe('Plans', () => {
  test('the status parameter filters the list', async () => {
    await shop.addPlan();
    await shop.addPlan({ productName: 'Honda CD 70', ...DEFAULTED_TERMS });
    await renderApp({ api, user: shop.owner, route: 'Plans', params: { status: 'defaulted' } });
    expect(await screen.findByText('Honda CD 70')).toBeOnTheScreen();
    expect(screen.queryByText('Galaxy A15')).toBeNull();
  });

  test('a row opens its plan', async () => {
    await shop.addPayment(await shop.addPlan(), 15_000);
    await renderApp({ api, user: shop.owner, route: 'Plans' });
    await pressButton(/Rs 45,000 left/);
    expect(await screen.findByLabelText('Balance Rs 45,000')).toBeOnTheScreen();
  });
});

describe('PlanDetail', () => {
  const CONTROLS = [
    'Record payment',
    'Edit plan',
    'View agreement',
    'Close plan',
    'Cancel sale',
    'Delete the payment',
  ];

  test.each([
    ['staff', ['Record payment', 'Edit plan', 'View agreement']],
    ['recovery', ['Record payment']],
  ])('the %s role sees only its own controls', async (role, expectedControls) => {
    const plan = await shop.addPlan();
    await shop.addPayment(plan, 10_000);
    await openPlan(plan, { user: await shop.addMember(role) });
    await screen.findByText('History');
    const controls = CONTROLS.filter((name) =>
      screen.queryByRole('button', { name: new RegExp(name) }),
    );
    expect(controls).toEqual(expectedControls);
  });

  test('a deleted payment says who deleted it, when and why', async () => {
    const plan = await shop.addPlan();
    const deletion = {
      deletedAt: '2027-01-15T07:00:00Z',
      deletedByName: 'Rafiq',
      deleteReason: 'Typo',
    };
    overridePlan(plan, { payments: [{ ...(await shop.addPayment(plan, 500)), ...deletion }] });
    await openPlan(plan);
    expect(await screen.findByText('Deleted by Rafiq on 15/01/2027 12:00: Typo')).toBeOnTheScreen();
  });

  test('deleting a payment shows the restored balance and sends the reason', async () => {
    const plan = await shop.addPlan();
    const payment = await shop.addPayment(plan, 15_000);
    await openPlan(plan);
    await pressButton('Delete the payment of Rs 15,000');
    await fillFields({ Reason: 'Typo' });
    expect(getEffect()).toHaveTextContent(/Balance afterRs 60,000/);
    expect(await submitTo('Delete payment', 'delete', `/payments/${payment.id}`)).toEqual({
      reason: 'Typo',
    });
  });

  test('a settlement shows its discount and sends the last payment', async () => {
    const plan = await shop.addPlan();
    await openPlan(plan);
    await pressButton(/Close plan/);
    await fillFields({ 'Last payment': '55000', Reason: 'Paid early' });
    expect(getEffect()).toHaveTextContent(/DiscountRs 5,000/);
    expect(await submitTo('Settle plan', 'post', `/plans/${plan.id}/close`)).toMatchObject({
      kind: 'settled',
      payment: { amount: 55_000, method: 'cash' },
      expectedBalance: 60_000,
    });
  });

  test('a write-off sends no payment', async () => {
    const plan = await shop.addPlan();
    await openPlan(plan);
    await pressButton(/Close plan/);
    await pressControl('radio', 'Written off');
    await fillFields({ Reason: 'Left the city' });
    expect(await submitTo('Write off plan', 'post', `/plans/${plan.id}/close`)).toMatchObject({
      kind: 'written_off',
      payment: null,
    });
  });

  test('a refund above what was received is refused', async () => {
    await openPlan(await shop.addPlan());
    await pressButton(/Cancel sale/);
    await fillFields({ Refund: '10001', Reason: 'Faulty' });
    await pressButton('Cancel this sale');
    expect(await screen.findByText(/cannot be more than the Rs 10,000 received/)).toBeOnTheScreen();
  });

  test("the server's refusal is shown in the dialog", async () => {
    api.addHandler('post', '/plans/:id/reactivate', () => {
      throw new RuleError('action_not_allowed', 'Only an open, defaulted plan can be set active.');
    });
    await openPlan(await shop.addPlan(DEFAULTED_TERMS));
    await pressButton(/Lift the default/);
    await pressButton('Yes, set active');
    expect(await screen.findByText(/Only an open, defaulted plan/)).toBeOnTheScreen();
  });
});

describe('EditPlan', () => {
  const saveEdit = (plan) => submitTo('Save', 'patch', `/plans/${plan.id}`);

  test('only the changed fields are sent, with the previewed terms', async () => {
    const plan = await shop.addPlan();
    await openPlan(plan, { route: 'EditPlan' });
    await fillFields({ 'Khata number': '42', Months: '12' });
    expect(await saveEdit(plan)).toEqual({
      khataNumber: '42',
      months: 12,
      expectedTerms: expect.objectContaining({ totalPayable: 70_000, months: 12 }),
    });
  });

  test("clearing the due day sends the first due date's day", async () => {
    const plan = await shop.addPlan({ firstDueDate: '2099-02-28', dueDay: 31 });
    await openPlan(plan, { route: 'EditPlan' });
    await fillFields({ 'Due day': '' });
    expect(await saveEdit(plan)).toMatchObject({ dueDay: 28 });
  });

  test('a payment locks the terms', async () => {
    const plan = await shop.addPlan();
    await shop.addPayment(plan, 10_000);
    await openPlan(plan, { route: 'EditPlan' });
    expect(await screen.findByText(/A payment has been recorded/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Cash price')).toBeNull();
  });

  test('an imported plan is renamed without a cash price or a guarantor', async () => {
    const plan = await shop.addPlan();
    overridePlan(plan, {
      cashPrice: null,
      markupPct: null,
      pricingBasis: 'installment',
      guarantors: [],
    });
    await openPlan(plan, { route: 'EditPlan' });
    await fillFields({ 'Product name': 'Redmi 13' });
    expect(await saveEdit(plan)).toEqual({ productName: 'Redmi 13' });
  });

  test('leaving an untouched form asks nothing', async () => {
    await openPlan(await shop.addPlan(), { route: 'EditPlan' });
    await screen.findByLabelText('Cash price');
    await pressButton('Back');
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });
});
