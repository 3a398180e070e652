import uniqBy from 'lodash/uniqBy.js';

/** Returns the distinct `{ label, amount }` that a customer is likely to pay, likeliest first. */
export function listAmountSuggestions({ amountDue, nextDueAmount, installmentAmount, balance }) {
  const suggestions = [
    amountDue > 0
      ? { label: 'Due now', amount: amountDue }
      : { label: 'Next due', amount: nextDueAmount },
    { label: 'One month', amount: Math.min(installmentAmount, balance) },
    { label: 'Pay off', amount: balance },
  ];
  return uniqBy(suggestions, 'amount');
}

/** `requestedAmount` comes from the URL, so it may be absent, invalid or out of date. */
export function suggestAmount(plan, requestedAmount) {
  if (Number.isInteger(requestedAmount) && requestedAmount > 0) {
    return Math.min(requestedAmount, plan.balance);
  }
  return listAmountSuggestions(plan)[0].amount;
}
