import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { addAccount, buildReminderInput } from '../support/recoveryInputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const agent = await shop.addMember('recovery');

let plan;
beforeEach(async () => {
  plan = await addAccount(shop, '2027-01-10');
});

const logReminder = (fields) => agent.post('/reminders', buildReminderInput(plan, fields));
const readLastRemindedAt = async () =>
  (await agent.get(`/installments/${plan.id}_1`)).lastRemindedAt;

test('a reminder is listed by its customer and its plan, with its sender', async () => {
  const reminder = await logReminder({ installmentId: `${plan.id}_1`, text: 'Ali & Sons #2\nقسط' });

  assert.deepEqual([reminder.sentBy, reminder.text], [agent.member.id, 'Ali & Sons #2\nقسط']);
  assert.deepEqual((await agent.get(`/reminders?customerId=${plan.customerId}`)).items, [reminder]);
  assert.deepEqual((await agent.get(`/reminders?planId=${plan.id}`)).items, [reminder]);
  assert.deepEqual(await agent.get(`/reminders/${reminder.id}`), reminder);
});

test('the log pages from the latest entry', async () => {
  const first = await logReminder();
  const second = await logReminder();
  const path = `/reminders?customerId=${plan.customerId}&limit=1`;

  const page = await agent.get(path);
  assert.deepEqual(page.items, [second]);
  assert.deepEqual(await agent.get(`${path}&cursor=${page.nextCursor}`), {
    items: [first],
    nextCursor: null,
  });
});

test('a repeated clientId returns the first reminder', async () => {
  const input = buildReminderInput(plan);
  const first = await agent.request('post', '/reminders', input);
  const repeat = await agent.request('post', '/reminders', input);

  assert.deepEqual([first.status, repeat.status, repeat.body], [201, 200, first.body]);
});

test('a row shows the latest sending time, whatever the order of arrival', async () => {
  await logReminder({ sentAt: '2027-01-14T09:00:00Z' });
  await logReminder({ sentAt: '2027-01-12T09:00:00Z' });

  assert.deepEqual(new Date(await readLastRemindedAt()), new Date('2027-01-14T09:00:00Z'));
});

test('a receipt or a guarantor notice does not count as reminding the customer', async () => {
  await logReminder({ kind: 'receipt' });
  await logReminder({ kind: 'guarantor', mobile: '03219876543' });

  assert.equal(await readLastRemindedAt(), null);
});

test("a device's time in the future is replaced by the server's", async () => {
  const { sentAt } = await logReminder({ sentAt: '2030-01-01T00:00:00Z' });
  assert.equal(sentAt, server.clock.now().toISOString());
});

test("another customer's installment is refused", async () => {
  const otherPlan = await addAccount(shop, '2027-01-10');
  const input = buildReminderInput(plan, { installmentId: `${otherPlan.id}_1` });

  assertRefusal(
    await agent.request('post', '/reminders', input),
    422,
    'unknown_installment',
    'installmentId',
  );
});

test("another business can neither read nor add to a customer's reminders", async () => {
  const reminder = await logReminder();
  const { owner: outsider } = await createShop(server);

  assertRefusal(await outsider.request('get', `/reminders/${reminder.id}`), 404, 'not_found');
  assertRefusal(
    await outsider.request('post', '/reminders', buildReminderInput(plan)),
    404,
    'not_found',
  );
});

test('a template with an unknown placeholder is refused at its field', async () => {
  const response = await shop.owner.request('patch', '/business', {
    overdueTemplate: 'Pay {fine}',
  });
  assertRefusal(response, 422, 'invalid_input', 'overdueTemplate');
});
