import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { runTransaction } from '../../server/database/runTransaction.js';
import { purgeDueBusinesses } from '../../server/deletion/purgeDueBusinesses.js';
import { addMilliseconds, DAY_MS } from '../../server/durations.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { dumpBusiness, findTablesContaining } from '../support/businessRows.js';
import { hasBlockedSession } from '../support/hasBlockedSession.js';
import { listSentMail } from '../support/sentMail.js';
import { startTestServer } from '../support/testServer.js';
import { createShop, signUpUser } from '../support/testShop.js';
import { waitUntil } from '../support/waitUntil.js';
import { createStaffedShop } from './accessRules/callers.js';
import { ACCESS_RULES, prepareRequest } from './accessRules/index.js';

const PATH = '/account/delete-request';

const server = await startTestServer();
after(server.stop);

const requestDeletion = (user) => user.post(PATH, { password: user.password });

async function purgeAfter(durationMs) {
  server.clock.advance(durationMs);
  await purgeDueBusinesses(server.dependencies);
}

describe("an owner's request", () => {
  test('needs the password', async () => {
    const { owner } = await createShop(server);
    assertRefusal(
      await owner.request('post', PATH, { password: 'wrong' }),
      422,
      'wrong_password',
      'password',
    );
  });

  test('starts a 30-day countdown that every member sees', async () => {
    const { owner, addMember } = await createShop(server);
    const agent = await addMember('recovery');
    await requestDeletion(owner);
    const expected = addMilliseconds(server.clock.now(), 30 * DAY_MS).toISOString();
    assert.equal((await agent.get('/me')).business.deleteAt, expected);
  });

  test('is mailed to every owner', async () => {
    const { owner, addMember } = await createShop(server);
    const secondOwner = await addMember('owner');
    await requestDeletion(owner);
    const [mail] = await listSentMail(server, secondOwner.email);
    assert.deepEqual(mail.to.toSorted(), [owner.email, secondOwner.email].sort());
  });

  test('keeps its date when it is repeated', async () => {
    const { owner } = await createShop(server);
    const { deleteAt } = await requestDeletion(owner);
    server.clock.advance(DAY_MS);
    assert.equal((await requestDeletion(owner)).deleteAt, deleteAt);
  });

  test('deletes nothing before the 30 days are over', async () => {
    const { owner, business } = await createShop(server);
    await requestDeletion(owner);
    await purgeAfter(30 * DAY_MS - 1);
    assert.equal((await owner.get('/business')).id, business.id);
  });

  test('deletes nothing once it is withdrawn', async () => {
    const { owner, business } = await createShop(server);
    await requestDeletion(owner);
    await owner.delete(PATH);
    await purgeAfter(31 * DAY_MS);
    assert.deepEqual(await owner.get('/business'), business);
  });
});

describe('a running purge', () => {
  const CANCEL_BLOCKED_STATEMENTS = `
    SELECT pg_cancel_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  async function purgeShop({ business }) {
    const statement = 'UPDATE businesses SET delete_at = $2 WHERE id = $1';
    await server.pool.query(statement, [business.id, server.clock.now()]);
    await purgeAfter(0);
  }

  /** Blocks every write to `tableName` until `work()` has finished, and returns its result. */
  function runWithTableLocked(tableName, work) {
    return runTransaction(server.pool, async (db) => {
      await db.query(`LOCK TABLE ${tableName} IN SHARE MODE`);
      return work();
    });
  }

  test("refuses the business's members", async () => {
    const shop = await createShop(server);
    const staff = await shop.addMember('staff');
    let purge;

    const response = await runWithTableLocked('plan_totals', async () => {
      purge = purgeShop(shop);
      await waitUntil(() => hasBlockedSession(server.pool));
      return staff.request('get', '/customers');
    });
    await purge;

    assertRefusal(response, 403, 'no_business');
  });

  for (const tableName of ['payments', 'activity']) {
    test(`waits without a deadlock for a payment that is about to write ${tableName}`, async () => {
      const shop = await createShop(server);
      const plan = await shop.addPlan();
      const operations = [];

      await runWithTableLocked(tableName, async () => {
        operations.push(shop.addPayment(plan, 1000));
        await waitUntil(() => hasBlockedSession(server.pool));
        operations.push(purgeShop(shop));
        await waitUntil(() => hasBlockedSession(server.pool, 2));
      });
      await Promise.all(operations);

      assert.deepEqual(await findTablesContaining(server.pool, shop.business.id), []);
    });
  }

  test('leaves no usable invite if it is interrupted', async () => {
    const shop = await createShop(server);
    const { code } = await shop.owner.post('/invites', { role: 'owner' });
    const invitee = await signUpUser(server);

    await runWithTableLocked('plan_totals', async () => {
      const failedPurge = assert.rejects(purgeShop(shop), /canceling statement/);
      await waitUntil(() => hasBlockedSession(server.pool));
      await server.pool.query(CANCEL_BLOCKED_STATEMENTS);
      await failedPurge;
    });

    const response = await invitee.request('post', '/invites/accept', { code });
    assertRefusal(response, 422, 'invalid_code', 'code');
  });
});

describe("a staff member's request", () => {
  test('removes only the membership', async () => {
    const { owner, business, addMember } = await createShop(server);
    const staff = await addMember('staff');
    await requestDeletion(staff);
    assert.deepEqual(
      [(await staff.get('/me')).member, await owner.get('/business')],
      [null, business],
    );
  });

  test('sent twice with its scope does not delete the login', async () => {
    const staff = await (await createShop(server)).addMember('staff');
    const body = { password: staff.password, scope: 'membership' };
    await staff.post(PATH, body);
    assertRefusal(await staff.request('post', PATH, body), 422, 'membership_changed');
  });

  test('made again with no business erases the e-mail address from every table', async () => {
    const { owner, addMember } = await createShop(server);
    const staff = await addMember('staff');
    await owner.post('/invites', { role: 'staff', email: staff.email });
    await requestDeletion(staff);
    await requestDeletion(staff);
    assert.deepEqual(await findTablesContaining(server.pool, staff.email), []);
  });
});

describe('after the 30 days', () => {
  let shop, otherShop, shopRows, otherShopRows;

  /** Sends every write that a member can, so that a new table gets rows without a change here. */
  async function createFilledShop() {
    const filledShop = await createStaffedShop(server);
    for (const [routeName, { allow, changesCaller }] of Object.entries(ACCESS_RULES)) {
      if (routeName.startsWith('GET') || changesCaller || allow.includes('anonymous')) continue;
      const caller = filledShop.callers[allow[0]];
      await caller.request(...(await prepareRequest(routeName, filledShop, caller)));
    }
    return filledShop;
  }

  before(async () => {
    [shop, otherShop] = await Promise.all([createFilledShop(), createFilledShop()]);
    shopRows = await dumpBusiness(server.pool, shop.business.id);
    otherShopRows = await dumpBusiness(server.pool, otherShop.business.id);
    await requestDeletion(shop.owner);
    await purgeAfter(30 * DAY_MS);
  });

  test('the business had rows in every business table', () => {
    assert.deepEqual(
      Object.keys(shopRows).filter((table) => shopRows[table].length === 0),
      [],
    );
  });

  test('no table holds anything of the business', async () => {
    assert.deepEqual(await findTablesContaining(server.pool, shop.business.id), []);
  });

  test("no table holds the owner's login", async () => {
    assert.deepEqual(await findTablesContaining(server.pool, shop.owner.session.user.id), []);
  });

  test('its staff keep a login with no business', async () => {
    assert.equal((await shop.callers.staff.get('/me')).business, null);
  });

  test('another business is untouched', async () => {
    assert.deepEqual(await dumpBusiness(server.pool, otherShop.business.id), otherShopRows);
  });
});
