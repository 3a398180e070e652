import differenceBy from 'lodash/differenceBy.js';
import sumBy from 'lodash/sumBy.js';
import { describeBookPlan } from './details.js';
import { summarizeAccount } from './figures.js';
import { readBookGuarantor } from './guarantorList.js';
import { addLocalPayment } from './localChanges.js';

// For an account that is not in the book but was opened while online. The server's response lists
// its payments, so a local payment that it already includes is recognized by its clientId.

/** Returns a plan as the server gave it, with those of `localPayments` that it lacks. */
export function addPaymentsToCachedPlan(plan, localPayments, today) {
  if (plan.balance === 0) return plan;
  const planPayments = localPayments.filter((payment) => payment.planId === plan.id);
  const missingPayments = differenceBy(planPayments, plan.payments, 'clientId');
  const updatedPlan = missingPayments.reduce(addLocalPayment, plan);
  return describeBookPlan(updatedPlan, today, plan);
}

export function addPaymentsToCachedCustomer(customer, localPayments, today) {
  const plans = customer.plans.map((plan) => addPaymentsToCachedPlan(plan, localPayments, today));
  const unclosedPlans = plans.filter((plan) => !plan.closure);
  return { ...customer, ...summarizeAccount({ plans: unclosedPlans }, today), plans };
}

/** Returns a guarantor as the server gave them, with the book's amounts for the accounts it holds. */
export function updateCachedGuarantor(guarantor, book) {
  const bookCustomers = readBookGuarantor(book, guarantor.id)?.customers ?? [];
  const customers = guarantor.customers.map((customer) => {
    if (!book.accounts.has(customer.id)) return customer;
    return {
      ...customer,
      atStake: bookCustomers.find(({ id }) => id === customer.id)?.atStake ?? 0,
    };
  });
  return { ...guarantor, customers, totalAtStake: sumBy(customers, 'atStake') };
}
