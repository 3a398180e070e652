import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { fillFields, pressButton, pressControl } from './support/actions.js';
import { createPickerResult } from './support/createPickerResult.js';
import { createFakeShop, getCurrentRoute, renderApp, restartApp } from './support/renderApp.js';

const PROFILE_FIELDS = {
  'Full name': 'Bilal Hussain',
  "Father's name": 'Ghulam Rasool',
  CNIC: '3520276543211',
  Mobile: '0321 7654321',
  Address: 'Street 3, Township',
};

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const waitForRoute = (name) => waitFor(() => expect(getCurrentRoute().name).toBe(name));

/** Opens `route` for the only customer of a new shop. */
async function renderCustomerScreen(route, { role = 'owner', hasPlan = false } = {}) {
  const { api, shop } = await createFakeShop();
  const customer = await shop.addCustomer({ monthlyIncome: 65_000 });
  if (hasPlan) await shop.addPayment(await shop.addPlan({ customerId: customer.id }), 15_000);
  const user = role === 'owner' ? shop.owner : await shop.addMember(role);
  await renderApp({ api, user, route, params: { customerId: customer.id } });
  return { api, shop, customer };
}

describe('Customers', () => {
  test('a search by phone lists the match with balance and risk, and opens it', async () => {
    const { api, shop } = await createFakeShop();
    const customer = await shop.addCustomer({ name: 'Bilal Hussain', mobile: '03217654321' });
    await shop.addPlan({ customerId: customer.id });
    await shop.addCustomer({ name: 'Zeeshan Haider' });
    await renderApp({ api, user: shop.owner, route: 'Customers' });
    await expectText('Zeeshan Haider');

    await fillFields({ 'Search customers': '0321-765' });
    await waitFor(() => expect(screen.queryAllByText('Zeeshan Haider').length).toBe(0));
    expect(screen.getByRole('button', { name: 'Bilal Hussain' })).toHaveTextContent(
      /Rs 60,000.*Medium risk/,
    );
    await pressButton('Bilal Hussain');
    expect(getCurrentRoute()).toMatchObject({
      name: 'CustomerDetail',
      params: { customerId: customer.id },
    });
  });

  test('a filter that matches nobody says so', async () => {
    await renderCustomerScreen('Customers');
    await pressControl('radio', 'High risk');
    await expectText('No customer matches');
  });
});

describe('Customer form', () => {
  test('saves a new customer and opens their page', async () => {
    const { api, shop } = await createFakeShop();
    await renderApp({ api, user: shop.owner, route: 'CustomerForm' });
    await fillFields(PROFILE_FIELDS);
    await pressButton('Save customer');
    await waitForRoute('CustomerDetail');
    const { items } = await shop.owner.get('/customers');
    expect(items).toMatchObject([{ cnic: '3520276543211', mobile: '+923217654321' }]);
  });

  test('warns of a blacklisted CNIC with its reason', async () => {
    const { api, shop } = await createFakeShop();
    api.addHandler('get', '/cnic-check', () => ({ blacklistReason: 'Left the city' }));
    await renderApp({ api, user: shop.owner, route: 'CustomerForm' });
    await fillFields({ CNIC: PROFILE_FIELDS.CNIC });
    await expectText(/Reason: Left the city/);
  });

  test('an edit sends only the changed field', async () => {
    const { api, customer } = await renderCustomerScreen('CustomerForm');
    api.addHandler('patch', '/customers/:id', ({ body }) => ({ ...customer, ...body }));
    await fillFields({ Occupation: 'Tailor' });
    await pressButton('Save customer');
    await expectText('Changes saved');
    const [request] = api.listRequests('patch', `/customers/${customer.id}`);
    expect(request.body).toEqual({ occupation: 'Tailor' });
  });

  test('going back asks first and can keep what was typed', async () => {
    await renderCustomerScreen('CustomerForm');
    await fillFields({ Occupation: 'Tailor' });
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Occupation')).toHaveDisplayValue('Tailor');
  });
});

describe('when Android kills the app behind the camera', () => {
  const findPhoto = (label) => screen.findByRole('button', { name: `View ${label}` });

  beforeEach(() => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  });

  async function takeFrontPhoto() {
    ImagePicker.launchCameraAsync.mockResolvedValueOnce(createPickerResult());
    await pressButton('Camera: Front of the card');
    await findPhoto('Front of the card');
  }

  test.each(['CustomerForm', 'GuarantorForm'])(
    '%s reopens with its text and photo',
    async (route) => {
      const { api, shop } = await createFakeShop();
      await renderApp({ api, user: shop.owner, route });
      await fillFields(PROFILE_FIELDS);
      await takeFrontPhoto();
      await pressButton('Camera: Back of the card');
      await restartApp();
      await expectText(/before the photo was added/);
      expect(screen.getByLabelText('Address')).toHaveDisplayValue(PROFILE_FIELDS.Address);
      expect(await findPhoto('Front of the card')).toBeOnTheScreen();
    },
  );

  test('an edit reopens for the same customer, with the photo that Android kept', async () => {
    const { customer } = await renderCustomerScreen('CustomerForm');
    await pressButton('Camera: Back of the card');
    ImagePicker.getPendingResultAsync.mockResolvedValue(createPickerResult());
    await restartApp();
    expect(await findPhoto('Back of the card')).toBeOnTheScreen();
    expect(getCurrentRoute().params).toEqual({ customerId: customer.id });
  });

  test('a restart after the camera has returned opens Home', async () => {
    await renderCustomerScreen('CustomerForm');
    await takeFrontPhoto();
    await restartApp();
    expect(getCurrentRoute().name).toBe('Home');
  });
});

describe('Customer detail', () => {
  test('shows the balance, the payment and the risk factors', async () => {
    await renderCustomerScreen('CustomerDetail', { hasPlan: true });
    await expectText('Rs 45,000');
    await expectText('Rs 15,000');
    await expectText('1 installment paid on time');
  });

  test('a customer with a plan cannot be deleted', async () => {
    await renderCustomerScreen('CustomerDetail', { hasPlan: true });
    await expectText('Add to blacklist');
    expect(screen.queryByText('Delete customer')).toBeNull();
  });

  test('a recovery agent can record a payment but change nothing', async () => {
    await renderCustomerScreen('CustomerDetail', { role: 'recovery', hasPlan: true });
    await expectText('Rs 45,000');
    expect(screen.getByRole('button', { name: 'Record payment' })).toBeOnTheScreen();
    for (const name of ['Edit profile', 'New sale', 'Add guarantor', 'Add to blacklist']) {
      expect(screen.queryByRole('button', { name })).toBeNull();
    }
  });

  test('the owner blacklists a customer with a reason', async () => {
    const { shop, customer } = await renderCustomerScreen('CustomerDetail');
    await pressButton('Add to blacklist');
    await fillFields({ Reason: 'Left the city' });
    await pressButton('Blacklist customer');
    await expectText('Blocked from new sales');
    expect(await shop.owner.get(`/customers/${customer.id}`)).toMatchObject({
      blacklistReason: 'Left the city',
    });
  });
});

test('the Blacklist removes the entry of a deleted customer', async () => {
  const { api, shop } = await createFakeShop();
  const { id: customerId, name, createdAt } = await shop.addCustomer();
  const entries = [{ customerId, name, createdAt, reason: 'Left the city', isDeleted: true }];
  api.addHandler('get', '/blacklist', () => ({ items: entries, nextCursor: null }));
  api.addHandler('delete', `/blacklist/${customerId}`, () => entries.pop());
  await renderApp({ api, user: shop.owner, route: 'Blacklist' });
  await pressButton(`Remove ${name}`);
  await pressButton('Remove from blacklist');
  await expectText('Nobody is blacklisted');
});

describe('Guarantors', () => {
  test('a guarantor is added from the empty list', async () => {
    const { api, shop } = await createFakeShop();
    await renderApp({ api, user: shop.owner, route: 'Guarantors' });
    await pressButton('Add a new guarantor');
    await fillFields({ ...PROFILE_FIELDS, Relation: 'Uncle' });
    await pressButton('Save guarantor');
    await expectText('Total at stake');
    expect((await shop.owner.get('/guarantors')).items).toMatchObject([{ relation: 'Uncle' }]);
  });

  test('a correction made after a lost reply is saved', async () => {
    const { api, shop } = await createFakeShop();
    await renderApp({ api, user: shop.owner, route: 'GuarantorForm' });
    await fillFields({ ...PROFILE_FIELDS, Relation: 'Uncle' });
    api.loseNextReply('post', '/guarantors');
    api.addHandler('patch', '/guarantors/:id', ({ params }) => params);
    await pressButton('Save guarantor');
    await expectText(/^No connection/);
    await fillFields({ Relation: 'Cousin' });
    await pressButton('Save guarantor');
    await waitForRoute('GuarantorDetail');
    const [{ body }] = api.listRequests(
      'patch',
      `/guarantors/${getCurrentRoute().params.guarantorId}`,
    );
    expect(body).toEqual({ relation: 'Cousin' });
  });

  test("a guarantor's page totals the plans they stand on", async () => {
    const { api, shop } = await createFakeShop();
    const guarantor = await shop.addGuarantor();
    await shop.addPlan({ guarantorIds: [guarantor.id] });
    await shop.addPlan({ guarantorIds: [guarantor.id] });
    await renderApp({ api, user: shop.owner, route: 'Guarantors' });
    await pressButton(new RegExp(guarantor.name));
    await expectText('Rs 120,000');
  });
});
