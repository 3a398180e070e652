import { randomUUID } from 'node:crypto';

export function buildReminderInput({ customerId }, overrides) {
  return { clientId: randomUUID(), customerId, text: 'Your installment is due.', ...overrides };
}

export function buildVisitInput({ customerId }, overrides) {
  return { clientId: randomUUID(), customerId, outcome: 'not_home', ...overrides };
}

export function buildPromiseInput(plan, promisedDate, promisedAmount) {
  return buildVisitInput(plan, { outcome: 'promised', promisedDate, promisedAmount });
}

/** Adds a customer with the standard plan, and returns the plan. */
export async function addAccount(shop, firstDueDate, customerFields) {
  const customer = await shop.addCustomer(customerFields);
  return shop.addPlan({ customerId: customer.id, firstDueDate });
}
