import { addDays, addMonths, formatDay, getBusinessDay } from '@qistwar/core/days.js';
import { RuleError } from '@qistwar/core/errors.js';
import {
  measureFirstChildLayout,
  measureParentSize,
} from '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Dimensions, ScrollView } from 'react-native';
import { addAccount, buildPromiseInput } from '../support/recoveryInputs.js';
import { fillFields, pressButton, pressControl, setWindowWidth } from './support/actions.js';
import {
  createFakeShop,
  EMPTY_DASHBOARD,
  getCurrentRoute,
  renderApp,
} from './support/renderApp.js';

const TODAY = getBusinessDay(Date.now());

let api;
let shop;
let plan;
beforeEach(async () => {
  ({ api, shop } = await createFakeShop());
  plan = await addAccount(shop, addDays(TODAY, -3), { area: 'Ichhra' });
});

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const listBodies = (path) => api.listRequests('post', path).map(({ body }) => body);
const renderRoute = (route, params) => renderApp({ api, user: shop.owner, route, params });

describe('Recovery', () => {
  test("a day's installment opens Record payment with its amount", async () => {
    const dueDate = addMonths(TODAY, -1, 10);
    const { id: planId } = await addAccount(shop, dueDate);
    await renderRoute('Recovery');

    await pressButton('Previous month');
    await pressButton(`${formatDay(dueDate)}, 1 overdue`);
    await pressButton('Record payment');
    expect(getCurrentRoute()).toMatchObject({
      name: 'RecordPayment',
      params: { planId, amount: 10_000 },
    });
  });

  describe('when the month fills the window', () => {
    const { scrollTo } = ScrollView.prototype;
    const defaultLayout = measureParentSize();
    const setListLayouts = (listLayout, firstRowLayout) => {
      measureParentSize.mockReturnValue({ ...defaultLayout, ...listLayout });
      measureFirstChildLayout.mockReturnValue({ ...defaultLayout, ...firstRowLayout });
    };

    beforeEach(async () => {
      setListLayouts({ height: 450 }, { y: 440 });
      await addAccount(shop, '2026-12-10');
      await renderRoute('Recovery', { date: '2026-12-01' });
      await screen.findByRole('button', { name: '10/12/2026, 1 overdue' });
      scrollTo.mockClear();
    });
    afterEach(() => setListLayouts());

    test('a pressed day scrolls its first card into view', async () => {
      await pressButton('10/12/2026, 1 overdue');
      expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 210 }));
    });

    test('a pressed day with nothing due leaves the month in view', async () => {
      await pressButton(/^11\/12\/2026/);
      expect(scrollTo).not.toHaveBeenCalled();
    });
  });

  test("at 1024 wide, a card's secondary buttons show only their icons", async () => {
    const { width } = Dimensions.get('window');
    await renderRoute('Recovery', { tab: 'overdue' });
    await setWindowWidth(1280);
    await expectText('Log visit');

    await setWindowWidth(1024);
    const labelCount = screen.queryAllByText('Log visit').length;
    await setWindowWidth(width);
    expect(labelCount).toBe(0);
  });

  test('a month with no installments says so', async () => {
    await renderRoute('Recovery', { date: addMonths(TODAY, -3) });
    await expectText('Nothing due in this month');
  });

  test('the area filter narrows the overdue list', async () => {
    await addAccount(shop, addDays(TODAY, -1), { name: 'Zahid', area: 'Township' });
    await renderRoute('Recovery', { tab: 'overdue' });
    await expectText('3 days late');

    await pressButton('Filter');
    await pressControl('radio', 'Township');
    await pressButton('Done');
    await expectText('1 day late');
    expect(screen.queryAllByText('3 days late')).toHaveLength(0);
  });

  test("an agent starts on their own customers and can widen to everyone's", async () => {
    const agent = await shop.addMember('recovery', 'Waqas Ali');
    const members = [{ ...agent.member, hasCustomers: true }];
    api.addHandler('get', '/round/filters', () => ({ areas: [], members }));
    await renderApp({ api, user: agent, route: 'Recovery', params: { tab: 'overdue' } });
    await expectText('Waqas Ali · All areas');

    await pressButton('Show all customers');
    await expectText('Imran Yousaf');
  });
});

describe("an agent's Home", () => {
  beforeEach(async () => {
    api.addHandler('get', '/dashboard', () => ({ ...EMPTY_DASHBOARD, hasCustomers: true }));
    await renderApp({ api, user: await shop.addMember('recovery') });
  });

  test("with nobody assigned it shows the whole shop's round", async () => {
    await expectText(/^No customers are assigned to you/);
    await expectText('0 of 1 done');
  });

  test('two taps record a visit', async () => {
    await pressButton('Log visit to Imran Yousaf');
    await pressButton('Not home');

    await expectText('1 of 1 done');
    expect(listBodies('/visits')).toMatchObject([
      { customerId: plan.customerId, outcome: 'not_home' },
    ]);
  });

  test('a promise is saved with its day, amount and note', async () => {
    await pressButton('Log visit to Imran Yousaf');
    await fillFields({ Note: 'After salary' });
    await pressButton('Promised');
    await fillFields({ 'Promised amount': '6000' });
    await pressControl('radio', 'In 3 days');
    await pressButton('Save promise');

    await expectText(`Promised: Rs 6,000 by ${formatDay(addDays(TODAY, 3))}`);
    await expectText('After salary');
  });

  test('a promise of more than the balance is refused at its field', async () => {
    await pressButton('Log visit to Imran Yousaf');
    await pressButton('Promised');
    await fillFields({ 'Promised amount': '60001' });
    await pressButton('Save promise');

    await expectText('This is more than the balance of Rs 60,000.');
    expect(listBodies('/visits')).toEqual([]);
  });

  test('closing a started promise asks before discarding it', async () => {
    await pressButton('Log visit to Imran Yousaf');
    await pressButton('Promised');
    await pressButton('Close');

    await expectText('Discard changes?');
  });

  test('the visit sheet stays open until its save is answered', async () => {
    let refuse;
    api.addHandler('post', '/visits', () => new Promise((_resolve, reject) => (refuse = reject)));
    await pressButton('Log visit to Imran Yousaf');
    await pressButton('Not home');
    await waitFor(() => expect(refuse).toBeDefined());
    await pressButton('Close');
    refuse(new RuleError('plan_closed', 'This plan is closed.'));

    await expectText('This plan is closed.');
    await expectText('What happened?');
  });

  test('the round prints as a run sheet', async () => {
    await pressButton('Run sheet');
    await pressButton('Print');

    await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
    expect(screen.getByLabelText('Run sheet').props.source.html).toContain('Imran Yousaf');
  });
});

test('Areas assigns a whole area to an agent', async () => {
  const { member } = await shop.addMember('recovery', 'Waqas Ali');
  const assignments = [{ memberId: null, customerCount: 12 }];
  const items = [{ id: 'ichhra', name: 'Ichhra', customerCount: 12, assignments }];
  api.addHandler('get', '/areas', () => ({ items, members: [member], withoutAreaCount: 0 }));
  api.addHandler('post', '/areas/assign', ({ body }) => body);
  await renderRoute('Areas');

  await pressButton('Assign Ichhra');
  await pressControl('radio', 'Waqas Ali');
  await pressButton('Assign 12 customers');
  await expectText('Assignment saved');
  expect(listBodies('/areas/assign')).toEqual([{ area: 'Ichhra', memberId: member.id }]);
});

describe("a customer's page", () => {
  test('the owner sets the area and the member', async () => {
    const { member } = await shop.addMember('recovery', 'Waqas Ali');
    const path = `/customers/${plan.customerId}/assign`;
    api.addHandler('post', path, ({ body }) => body);
    await renderRoute('CustomerDetail', { customerId: plan.customerId });

    await pressButton('Assign');
    await fillFields({ Area: 'Township' });
    await pressControl('radio', 'Waqas Ali');
    await pressButton('Save');
    await expectText('Assignment saved');
    expect(listBodies(path)).toEqual([{ area: 'Township', memberId: member.id }]);
  });

  test('the timeline shows the sale, a broken promise and the late payment', async () => {
    const promisedDate = addDays(TODAY, -1);
    const visitedAt = `${addDays(TODAY, -2)}T10:00:00+05:00`;
    await shop.owner.post('/visits', { ...buildPromiseInput(plan, promisedDate, 4000), visitedAt });
    await shop.addPayment(plan, 4000);
    await renderRoute('CustomerDetail', { customerId: plan.customerId });

    expect(await screen.findByLabelText('Timeline')).toHaveTextContent(
      /Paid Rs 4,000.*Promised Rs 4,000.*Promise broken.*Sale of Rs 70,000/,
    );
  });
});
