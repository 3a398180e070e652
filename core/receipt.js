import { allocatePayment } from './allocation.js';
import { formatDay } from './days.js';
import { PAYMENT_METHOD_LABELS } from './labels.js';
import { formatRupees } from './money.js';
import {
  describeInstallments,
  getInstallmentTotal,
  NOTHING_OWED,
  summarizePlan,
} from './schedule.js';

/**
 * Returns a receipt's reference, such as `R-3F2A-9C41-B7D0`: the first 48 bits of the payment's
 * `clientId`, so that a receipt given offline matches the record that is saved later.
 */
export function formatReceiptReference(clientId) {
  const groups = clientId.replaceAll('-', '').toUpperCase().match(/.{4}/g);
  return ['R', ...groups.slice(0, 3)].join('-');
}

/** Describes allocations, which are consecutive, as `Installments 1 to 3, part of 4`. */
export function describeAllocations(allocations) {
  const completedSeqs = allocations
    .filter(({ remaining }) => remaining === 0)
    .map(({ seq }) => seq);
  const partialSeq = allocations.find(({ remaining }) => remaining > 0)?.seq;
  if (completedSeqs.length === 0) return `Part of installment ${partialSeq}`;
  const [firstSeq, ...otherSeqs] = completedSeqs;
  const connector = otherSeqs.length === 1 ? 'and' : 'to';
  const completed =
    otherSeqs.length === 0
      ? `Installment ${firstSeq}`
      : `Installments ${firstSeq} ${connector} ${otherSeqs.at(-1)}`;
  return partialSeq ? `${completed}, part of ${partialSeq}` : completed;
}

function isSettlementPayment({ closure, payments }, payment) {
  if (closure?.kind !== 'settled' || closure.date !== payment.date) return false;
  return payments.filter(({ deletedAt }) => !deletedAt).at(-1).clientId === payment.clientId;
}

/**
 * Returns the figures of the receipt for an undeleted `payment` of `plan`. They all follow from
 * `payment.balanceAfter`, which goes by entry order, so a reprint matches the original even after
 * later or back-dated payments.
 */
export function buildReceipt(plan, payment) {
  const paidAmount = getInstallmentTotal(plan) - payment.balanceAfter;
  const planAfterPayment = { ...plan, paidAmount };
  const installments = describeInstallments(planAfterPayment, payment.date);
  const discount = isSettlementPayment(plan, payment) ? payment.balanceAfter : 0;
  const balance = payment.balanceAfter - discount;
  const { arrears, nextDueDate, nextDueAmount } =
    balance > 0 ? summarizePlan(planAfterPayment, payment.date) : NOTHING_OWED;
  return {
    reference: formatReceiptReference(payment.clientId),
    date: payment.date,
    amount: payment.amount,
    method: payment.method,
    transactionReference: payment.reference,
    receivedByName: payment.receivedByName,
    customerName: plan.customer.name,
    productName: plan.productName,
    khataNumber: plan.khataNumber,
    paidFor: describeAllocations(
      allocatePayment(installments, paidAmount - payment.amount, payment.amount),
    ),
    discount,
    balance,
    overdue: arrears > 0 ? arrears : null,
    nextDueDate,
    // With arrears, the oldest installment alone would understate what the customer must pay next.
    nextDueAmount: arrears > 0 ? null : nextDueAmount,
  };
}

function listDueLines({ overdue, nextDueDate, nextDueAmount }) {
  if (!nextDueDate) return [];
  if (overdue) {
    return [
      { label: 'Still overdue', value: formatRupees(overdue) },
      { label: 'Overdue since', value: formatDay(nextDueDate) },
    ];
  }
  return [
    { label: 'Next due date', value: formatDay(nextDueDate) },
    { label: 'Next amount', value: formatRupees(nextDueAmount) },
  ];
}

/** Returns a receipt's groups of `{ label, value, isTotal? }`, the same on paper and as a picture. */
export function listReceiptLines(receipt) {
  const { discount } = receipt;
  const paymentLines = [
    { label: 'Receipt', value: receipt.reference },
    { label: 'Date', value: formatDay(receipt.date) },
    { label: 'Customer', value: receipt.customerName },
    { label: 'Product', value: receipt.productName },
    { label: 'Khata no.', value: receipt.khataNumber },
    { label: 'Paid for', value: receipt.paidFor },
    { label: 'Method', value: PAYMENT_METHOD_LABELS[receipt.method] },
    { label: 'Transaction', value: receipt.transactionReference },
    { label: 'Received by', value: receipt.receivedByName },
  ];
  const balanceLines = [
    { label: 'Discount', value: discount > 0 && formatRupees(discount) },
    { label: 'Balance', value: formatRupees(receipt.balance), isTotal: true },
    ...listDueLines(receipt),
  ];
  return [paymentLines, balanceLines].map((lines) => lines.filter(({ value }) => value));
}
