import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import filter from 'lodash/filter.js';
import sumBy from 'lodash/sumBy.js';
import { parseCsv, sumColumn } from '../support/downloads.js';
import { generateShop, GENERATED_SHOP_TODAY as TODAY } from '../support/generatedShop.js';
import { startTestServer } from '../support/testServer.js';

const ALL_TIME = { from: '1900-01-01', to: '2199-12-31' };
const QUARTER = { from: '2026-10-01', to: '2026-12-31' };

const server = await startTestServer();
after(server.stop);

const { shop, users } = await generateShop(server, 'reports');

const fetchPath = (path, query, user = shop.owner) =>
  user.get(`${path}?${new URLSearchParams(query)}`);
const fetchItems = async (path, query) => (await fetchPath(path, { ...query, limit: 200 })).items;
const fetchCsv = async (name, query) => parseCsv(await fetchPath(`/exports/${name}`, query));

const report = await fetchPath('/reports', ALL_TIME);
const quarterReport = await fetchPath('/reports', QUARTER);

for (const [role, user] of Object.entries(users)) {
  test(`the report agrees with today's collections on the dashboard of role ${role}`, async () => {
    const { collections } = await fetchPath('/reports', { from: TODAY, to: TODAY }, user);
    assert.equal(collections.total, (await user.get('/dashboard')).collectedToday);
  });
}

test("the report agrees with the dashboard's overdue total", async () => {
  assert.equal((await shop.owner.get('/dashboard')).overdueTotal, report.arrears.total);
});

test("the report agrees with the calendar's coming days", async () => {
  for (const { month, amount } of report.upcoming.byMonth) {
    const { days } = await fetchPath('/calendar', { month });
    assert.equal(sumBy(filter(days, 'due'), 'amount'), amount, month);
  }
});

test("the report agrees with the customers' statements", async () => {
  const customers = await fetchItems('/customers');
  const plans = await fetchItems('/plans');
  const statements = await Promise.all(
    customers.map(({ id }) => shop.owner.get(`/customers/${id}/statement`)),
  );
  assert.deepEqual(
    ['balance', 'arrears', 'paid'].map((name) => sumBy(statements, name)),
    [
      report.outstanding.total,
      report.arrears.total,
      report.collections.total + report.advances + sumBy(plans, 'openingAmount') - report.refunds,
    ],
  );
});

test('the report agrees with the installments that each age band and month opens', async () => {
  for (const { from, to, amount } of [...report.arrears.byAge, ...report.upcoming.byMonth]) {
    const installments = await fetchItems('/installments', { dueFrom: from ?? '', dueTo: to });
    assert.equal(sumBy(installments, 'outstanding'), amount, `${from} to ${to}`);
  }
});

test('the report agrees with the plans that each kind of write-off opens', async () => {
  const { from, to, forgiven } = quarterReport;
  for (const { kind, amount } of forgiven.byKind) {
    const closedPlans = await fetchItems('/plans', {
      closureKind: kind,
      closedFrom: from,
      closedTo: to,
    });
    assert.equal(sumBy(closedPlans, 'forgivenAmount'), amount, kind);
  }
});

test('the report agrees with the plans that New plans opens', async () => {
  const plans = await fetchItems('/plans', { ...ALL_TIME, cancelled: false });
  assert.deepEqual({ count: plans.length, amount: sumBy(plans, 'totalPayable') }, report.newPlans);
});

test("a staff member's report agrees with the plans that Advances opens", async () => {
  const { advances } = await fetchPath('/reports', ALL_TIME, users.staff);
  const memberId = users.staff.member.id;
  const plans = await fetchItems('/plans', { ...ALL_TIME, hasAdvance: true, memberId });
  assert.ok(advances > 0 && advances < report.advances);
  assert.equal(sumBy(plans, 'advance'), advances);
});

test('the report agrees with the plans that Refunds opens', async () => {
  const plans = await fetchItems('/plans', { closureKind: 'cancelled' });
  assert.equal(sumBy(plans, 'refund'), report.refunds);
});

test("the report agrees with the total above each member's payments", async () => {
  const { from, to, collections } = quarterReport;
  for (const { memberId, count, amount } of collections.byUser) {
    assert.deepEqual(await fetchPath('/reports/collections', { from, to, memberId }), {
      count,
      total: amount,
    });
  }
});

for (const [name, section, heading, expected] of [
  ['payments', '', 'Amount', quarterReport.collections.total],
  ['plans', '', 'Balance', report.outstanding.total],
  ['plans', '', 'Collected', report.collections.total],
  ['customers', '', 'Balance', report.outstanding.total],
  ['customers', '', 'Overdue', report.arrears.total],
  ['report', 'collections-by-day', 'Amount', quarterReport.collections.total],
  ['report', 'collections-by-member', 'Amount', quarterReport.collections.total],
  ['report', 'collections-by-method', 'Amount', quarterReport.collections.total],
  ['report', 'collected-against-due', 'Collected', quarterReport.due.collected],
  ['report', 'discounts-and-write-offs', 'Amount', quarterReport.forgiven.total],
  ['report', 'outstanding-by-category', 'Amount', report.outstanding.total],
  ['report', 'arrears-by-age', 'Amount', report.arrears.total],
  ['report', 'top-overdue', 'Amount', sumBy(report.topOverdue, 'amount')],
  ['report', 'upcoming', 'Amount', report.upcoming.total],
]) {
  test(`the report agrees with the ${heading} column of ${section || name}.csv`, async () => {
    assert.equal(sumColumn(await fetchCsv(name, { ...QUARTER, section }), heading), expected);
  });
}

test('the report agrees with summary.csv', async () => {
  const rows = await fetchCsv('report', { ...ALL_TIME, section: 'summary' });
  const getValue = (figure) => Number(rows.find((row) => row.Figure === figure).Value);
  assert.deepEqual(
    ['Advances', 'Refunds', 'Markup earned', 'New plans', 'Default rate %'].map(getValue),
    [
      report.advances,
      report.refunds,
      report.markup.earned,
      report.newPlans.count,
      report.defaultRate,
    ],
  );
});
