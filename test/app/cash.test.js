import { summarizeMemberDay } from '@qistwar/core/cash/daySheet.js';
import { validateHandover } from '@qistwar/core/cash/handovers.js';
import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { fillFields, pressButton } from './support/actions.js';
import { createFakeShop, renderApp } from './support/renderApp.js';

const DATE = '2026-12-15';
const HANDOVER = {
  id: 'handover',
  memberName: 'Waqas Ali',
  amount: 3000,
  status: 'pending',
  createdAt: `${DATE}T12:00:00Z`,
};
const WALLET_ENTRY = {
  id: 'entry',
  kind: 'payment',
  method: 'mobile_wallet',
  amount: 900,
  unverifiedAmount: 600,
  date: '2026-12-14',
  enteredOn: DATE,
  customerName: 'Imran Yousaf',
  memberName: 'Waqas Ali',
};

async function createCashShop() {
  const { api, shop } = await createFakeShop();
  const agent = await shop.addMember('recovery', 'Waqas Ali');
  const member = { memberId: agent.member.id, name: 'Waqas Ali', role: 'recovery', active: true };
  const balance = { ...member, inHand: 8000, pendingAmount: 3000 };
  const day = summarizeMemberDay(1000, [
    { kind: 'payment', method: 'cash', isOwed: true, amount: 7000 },
  ]);
  api.addHandler('get', '/cash', () => ({ items: [balance] }));
  api.addHandler('get', '/handovers', () => ({ items: [HANDOVER], nextCursor: null }));
  api.addHandler('get', '/cash/entries', () => ({ items: [WALLET_ENTRY], nextCursor: null }));
  api.addHandler('get', '/day-sheet', () => ({
    date: DATE,
    members: [{ ...member, ...day, flaggedEntries: [] }],
  }));
  api.addHandler('post', '/handovers', ({ body }) => validateHandover(balance, body));
  api.addHandler('post', '/handovers/:id/:decision', () => HANDOVER);
  api.addHandler('post', '/cash/entries/:id/verify', () => WALLET_ENTRY);
  return { api, owner: shop.owner, agent };
}

async function submitHandover(amount) {
  const { api, agent } = await createCashShop();
  await renderApp({ api, user: agent, route: 'Cash' });
  await pressButton('Hand over cash');
  await fillFields({ Amount: amount });
  await pressButton('Hand over');
  return api;
}

test('an agent hands over part of their cash', async () => {
  const api = await submitHandover('2000');
  await screen.findByText('Sent to the owner to confirm');
  expect(api.listRequests('post', '/handovers')).toMatchObject([{ body: { amount: 2000 } }]);
});

test('a hand-over says why it offers less than the cash in hand', async () => {
  const { api, agent } = await createCashShop();
  await renderApp({ api, user: agent, route: 'Cash' });
  await pressButton('Hand over cash');
  expect(screen.getByText(/Another Rs 3,000 is waiting to be confirmed/)).toBeOnTheScreen();
});

test('a hand-over above what is left is refused at its field', async () => {
  await submitHandover('5001');
  expect(
    await screen.findByText('Rs 5,001 is more than the Rs 5,000 left to hand over.'),
  ).toBeOnTheScreen();
});

test('the owner rejects a hand-over with a reason', async () => {
  const { api, owner } = await createCashShop();
  await renderApp({ api, user: owner, route: 'Cash' });
  await pressButton('Reject');
  await fillFields({ Reason: 'Rs 500 short' });
  await pressButton('Reject hand-over');
  await screen.findByText('Hand-over rejected');
  expect(api.listRequests('post', '/handovers/handover/reject')).toMatchObject([
    { body: { reason: 'Rs 500 short' } },
  ]);
});

test('the owner verifies a wallet entry on the day sheet', async () => {
  const { api, owner } = await createCashShop();
  await renderApp({ api, user: owner, route: 'DaySheet' });
  await pressButton(/^Seen: Rs 600/);
  await waitFor(() =>
    expect(api.listRequests('post', '/cash/entries/entry/verify')).toHaveLength(1),
  );
});

test('a partly reversed entry also shows the amount that was entered', async () => {
  const { api, owner } = await createCashShop();
  await renderApp({ api, user: owner, route: 'DaySheet' });
  expect(await screen.findByText(/entered as Rs 900, less Rs 300 reversed/)).toBeOnTheScreen();
});

test('the day sheet prints', async () => {
  const { api, owner } = await createCashShop();
  await renderApp({ api, user: owner, route: 'DaySheetPrint' });
  await screen.findByLabelText('Day sheet');
  await pressButton('Print');
  await waitFor(() => expect(printAsync.mock.lastCall[0].html).toContain('Rs 8,000'));
});

test('a back-dated entry shows its date', async () => {
  const { api, agent } = await createCashShop();
  await renderApp({ api, user: agent, route: 'CashEntries', params: { date: DATE } });
  expect(await screen.findByText(/Dated 14\/12\/2026/)).toBeOnTheScreen();
});
