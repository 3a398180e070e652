import assert from 'node:assert/strict';
import { summarizeAccount } from '@qistwar/core/book/figures.js';
import { describeFollowUp } from '@qistwar/core/rounds/followUp.js';
import sortBy from 'lodash/sortBy.js';
import { queryRows } from '../../../server/database/query.js';
import { signInDevice } from '../../support/testDevice.js';

// The payment that the owner made of a held one is the same money, so it is left out.
const SELECT_RECEIVED_MONEY = `
  SELECT client_id, amount, received_by AS member_id, false AS is_held FROM payments y
  WHERE NOT EXISTS (SELECT FROM held_payments WHERE payment_id = y.id)
  UNION ALL
  SELECT client_id, amount, received_by, true FROM held_payments`;

const describeMoney = (rows) =>
  rows.map(({ clientId, amount, memberId }) => `${clientId} ${amount} ${memberId}`).sort();

/** Only this device pays its private plan, so the balance that it shows must always be exact. */
export function assertPrivateBalance({ device, privatePlan, expectedPrivateBalance }) {
  const { book } = device.getWorkspace().queryResults.getLocalState();
  if (!book) return;
  const { balance } = summarizeAccount(
    book.accounts.get(privatePlan.customerId),
    privatePlan.saleDate,
  );
  assert.equal(balance, expectedPrivateBalance, 'A payment is counted twice or not at all');
}

/**
 * Every accepted payment is recorded or held exactly once, with its amount and member, and no other
 * payment exists. Returns the counts.
 */
export async function assertPaymentsAccountedFor({ server, payments }) {
  const rows = await queryRows(server.pool, SELECT_RECEIVED_MONEY);
  const acceptedPayments = payments.filter(({ outcome }) => outcome === 'accepted');
  assert.deepEqual(describeMoney(rows), describeMoney(acceptedPayments));
  const heldCount = rows.filter((row) => row.isHeld).length;
  return {
    refusedOnFormCount: payments.length - acceptedPayments.length,
    acceptedCount: acceptedPayments.length,
    recordedCount: rows.length - heldCount,
    heldCount,
  };
}

// A follow-up lists the payments of the day on which it was synced, so its state is what is compared.
function describeAccounts(accounts, today) {
  return sortBy([...accounts.values()], 'customer.id').map((account) => ({
    ...account,
    followUp: describeFollowUp(account.followUp, today),
  }));
}

/** Each stored book equals a new download, whose balances equal the server's. Returns its size. */
export async function assertBooksEqualServer({ server, shop, actors }) {
  const today = server.clock.getToday();
  const expectedAccounts = (await signInDevice(server, shop.owner)).getBook().accounts;
  const bookBalances = [...expectedAccounts].map(([customerId, account]) => ({
    customerId,
    balance: summarizeAccount(account, today).balance,
  }));
  const serverBalances = await queryRows(server.pool, 'SELECT customer_id, balance FROM accounts');
  assert.deepEqual(sortBy(bookBalances, 'customerId'), sortBy(serverBalances, 'customerId'));

  for (const { device } of actors) {
    device.disconnect();
    await device.restart();
    assert.deepEqual(
      describeAccounts(device.getBook().accounts, today),
      describeAccounts(expectedAccounts, today),
    );
  }
  return expectedAccounts.size;
}
