import { PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { isolateText } from '../../../components/bidiText.js';
import { formatPlanField, PLAN_FIELDS } from '../planFields.js';

function describeChange({ field, from, to }) {
  const formatValue = (value) => isolateText(formatPlanField(field, value) ?? 'none');
  return `${PLAN_FIELDS[field].label}: ${formatValue(from)} → ${formatValue(to)}`;
}

const describeLoss = ({ amount }) => `${formatRupees(amount)} given up`;

const describeRefund = ({ refund, refundMethod }) =>
  refund > 0
    ? `${formatRupees(refund)} refunded (${PAYMENT_METHOD_LABELS[refundMethod]})`
    : 'Nothing refunded';

const EFFECT_DESCRIBERS = {
  settled: ({ amount }) => (amount > 0 ? `Discount of ${formatRupees(amount)}` : 'No discount'),
  written_off: describeLoss,
  repossessed: describeLoss,
  cancelled: describeRefund,
  reopened: ({ amount }) => `${formatRupees(amount)} owed again`,
  set_active: () => 'No longer counted as defaulted',
  edited: ({ changes }) => changes.map(describeChange).join('\n'),
};

/** Returns the lines that say what a plan event did, and why. */
export function describeEvent(event) {
  const itemLine = event.itemValue > 0 && `Item worth ${formatRupees(event.itemValue)}`;
  const reasonLine = event.reason && `Reason: ${isolateText(event.reason)}`;
  return [EFFECT_DESCRIBERS[event.kind](event), itemLine, reasonLine].filter(Boolean).join('\n');
}
