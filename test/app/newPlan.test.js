import { addDays, addMonths, convertDayToDate, getBusinessDay } from '@qistwar/core/days.js';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { usePlanDraftStore } from '../../src/stores/planDraftStore.js';
import { fillFields, pressButton, pressControl } from './support/actions.js';
import { createFakeShop, getCurrentRoute, openRoute, renderApp } from './support/renderApp.js';

const today = getBusinessDay(Date.now());
let api, shop, customer, guarantor;

beforeEach(async () => {
  ({ api, shop } = await createFakeShop());
  customer = await shop.addCustomer();
  guarantor = await shop.addGuarantor();
});

const openWizard = (user = shop.owner) => renderApp({ api, user, route: 'NewPlan' });
const findStep = (title) => screen.findByText(new RegExp(`^Step \\d of 5 · ${title}`));

async function openProductStep(user) {
  await openWizard(user);
  await pressButton(/Imran Yousaf/);
  await fillFields({ 'Product name': 'Galaxy A15' });
  await pressControl('radio', 'Mobile');
}

async function continueToTerms() {
  await pressButton('Next');
  await fillFields({ 'Cash price': '60000', Advance: '10000', Months: '6' });
}

async function openTermsStep(user) {
  await openProductStep(user);
  await continueToTerms();
}

async function continueToReview() {
  await pressButton('Next');
  await pressButton(/Tariq Mehmood/);
  await pressButton('Next');
}

async function finishSale() {
  await continueToReview();
  await pressButton('Confirm sale');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Agreement'));
  return shop.owner.get(`/plans/${getCurrentRoute().params.planId}`);
}

async function pickDay(label, day) {
  await pressButton(label);
  const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  await act(async () => onValueChange({}, convertDayToDate(day)));
}

test('the wizard saves the plan and ends at its agreement', async () => {
  await openTermsStep();
  expect(await finishSale()).toMatchObject({
    customerId: customer.id,
    totalPayable: 70_000,
    installmentAmount: 10_000,
    guarantors: [{ id: guarantor.id, relation: 'Brother' }],
  });
});

describe('customer step', () => {
  test('a blacklisted customer is blocked with the reason', async () => {
    await shop.owner.post('/blacklist', { customerId: customer.id, reason: 'Left the city' });
    await openWizard();
    await pressButton(/Imran Yousaf/);
    expect(await screen.findByText('Reason: Left the city')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('an incomplete profile is completed without leaving', async () => {
    let profile = { ...customer, address: null, isIncomplete: true };
    api.addHandler('get', `/customers/${customer.id}`, () => profile);
    api.addHandler('patch', '/customers/:id', ({ body }) => (profile = { ...customer, ...body }));
    await renderApp({
      api,
      user: shop.owner,
      route: 'NewPlan',
      params: { customerId: customer.id },
    });
    await pressButton('Complete profile');
    await fillFields({ Address: 'Model Town' });
    await pressButton('Save customer');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled());
  });
});

describe('product step', () => {
  test('an IMEI with a wrong check digit warns', async () => {
    await openProductStep();
    await fillFields({ 'Serial or IMEI': '356938035643800' });
    expect(screen.getByText('This IMEI looks mistyped')).toBeOnTheScreen();
  });

  test('an IMEI that is on an open plan warns', async () => {
    const openPlans = [{ id: 'other', customerName: 'Sana Butt', productName: 'Redmi 13' }];
    api.addHandler('get', '/serial-check', () => ({ openPlans }));
    await openProductStep();
    await fillFields({ 'Serial or IMEI': '356938035643809' });
    expect(await screen.findByText(/Sana Butt is still paying for Redmi 13/)).toBeOnTheScreen();
  });

  test('a motorcycle is saved with its numbers', async () => {
    await openProductStep();
    await pressControl('radio', 'Motorcycle');
    await fillFields({ 'Engine number': 'E1', 'Chassis number': 'C1', 'Khata number': '42' });
    await continueToTerms();
    expect(await finishSale()).toMatchObject({
      engineNumber: 'E1',
      chassisNumber: 'C1',
      khataNumber: '42',
    });
  });
});

describe('terms step', () => {
  test('choosing a tenure updates the running total', async () => {
    await openTermsStep();
    await pressControl('radio', '24 months, Rs 2,500');
    expect(screen.getByText('Rs 2,500 × 24')).toBeOnTheScreen();
  });

  test('the running total shows a smaller last installment', async () => {
    await openTermsStep();
    await fillFields({ Markup: '0' });
    expect(screen.getByText('Rs 8,334 × 5 + 8,330')).toBeOnTheScreen();
  });

  test('rounding up prices the sale by its monthly amount', async () => {
    await openTermsStep();
    await fillFields({ Markup: '0' });
    await pressButton('Round up to Rs 8,350');
    expect(await finishSale()).toMatchObject({ installmentAmount: 8_350, totalPayable: 60_100 });
  });

  test('an advance above the price is refused until the price is corrected', async () => {
    const message = 'The advance cannot be more than the cash price.';
    await openTermsStep();
    await fillFields({ 'Cash price': '6000' });
    await pressButton('Next');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    await fillFields({ 'Cash price': '60000' });
    expect(screen.queryByText(message)).toBeNull();
  });

  test('a past first due date says what will be overdue', async () => {
    await openTermsStep();
    await pickDay('First due date', addDays(today, -40));
    expect(screen.getByText('Rs 20,000 will be overdue at once')).toBeOnTheScreen();
  });

  test('the owner enters a sale that is already running', async () => {
    const saleDate = addMonths(today, -3);
    await openTermsStep();
    await fireEventAsync(
      screen.getByLabelText('This sale is already running'),
      'valueChange',
      true,
    );
    await pickDay('Sale date', saleDate);
    await fillFields({ 'Paid so far': '20000' });
    expect(await finishSale()).toMatchObject({
      saleDate,
      firstDueDate: addMonths(saleDate, 1),
      balance: 40_000,
    });
  });

  test('staff are not offered a running sale', async () => {
    await openTermsStep(await shop.addMember('staff'));
    expect(screen.queryByText('This sale is already running')).toBeNull();
  });
});

test('a blacklisted guarantor warns but does not block', async () => {
  const { id: customerId } = await shop.addCustomer({ name: 'Tariq', cnic: guarantor.cnic });
  await shop.owner.post('/blacklist', { customerId, reason: 'Bounced cheque' });
  await openTermsStep();
  await continueToReview();
  await findStep('Review');
  expect(screen.getByText(/Reason: Bounced cheque/)).toBeOnTheScreen();
});

test("a new guarantor with the buyer's CNIC is refused on their form", async () => {
  await openTermsStep();
  await pressButton('Next');
  await pressButton('New guarantor');
  await fillFields({
    'Full name': 'Imran',
    "Father's name": 'Yousaf',
    CNIC: customer.cnic,
    Relation: 'Self',
    Mobile: '03001234567',
    Address: 'Ichhra',
  });
  await pressButton('Save guarantor');
  expect(await screen.findByText('A customer cannot be their own guarantor.')).toBeOnTheScreen();
});

test('the review warns of another sale to the customer today', async () => {
  await shop.addPlan({ customerId: customer.id, guarantorIds: [guarantor.id] });
  await openTermsStep();
  await continueToReview();
  expect(await screen.findByText(/^Galaxy A15 for Rs 70,000/)).toBeOnTheScreen();
});

test("Android's Back returns to the previous step with its text", async () => {
  await openTermsStep();
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));
  expect(await screen.findByLabelText('Product name')).toHaveDisplayValue('Galaxy A15');
});

describe('draft', () => {
  test('without a connection the wizard says so and stays on the review', async () => {
    await openTermsStep();
    await continueToReview();
    api.setOffline(true);
    await pressButton('Confirm sale');
    expect(await screen.findByText(/A sale needs a connection/)).toBeOnTheScreen();
    expect(await findStep('Review')).toBeOnTheScreen();
  });

  test('an unfinished sale is resumed from storage', async () => {
    await openTermsStep();
    await pressButton('Finish later');
    // A restart loses the copy in memory.
    act(() => usePlanDraftStore.setState({ draft: null }));
    await openRoute('NewPlan');
    await pressButton('Continue');
    expect(await screen.findByLabelText('Cash price')).toHaveDisplayValue('60,000');
  });

  test('a confirmed sale leaves no draft', async () => {
    await openTermsStep();
    await finishSale();
    await openRoute('NewPlan');
    await findStep('Customer');
    expect(screen.queryByText(/Unfinished sale/)).toBeNull();
  });
});
