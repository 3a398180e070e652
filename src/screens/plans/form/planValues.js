import { addMonths, getDayOfMonth } from '@qistwar/core/days.js';
import { formatAmount } from '@qistwar/core/money.js';
import { productEntries } from '@qistwar/core/schemas/plan.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';

const BLANK_MOTORCYCLE_NUMBERS = { engineNumber: '', chassisNumber: '', registrationNumber: '' };
const DEFAULT_MONTHS = 12;

export function buildNewPlanValues({ clientId, customerId = '', defaultMarkupPct, today }) {
  return {
    clientId,
    customerId,
    ...mapValues(productEntries, () => ''),
    cashPrice: '',
    advance: '',
    advanceMethod: 'cash',
    pricingBasis: 'markup',
    markupPct: String(defaultMarkupPct),
    installmentAmount: '',
    months: String(DEFAULT_MONTHS),
    firstDueDate: addMonths(today, 1),
    dueDay: '',
    isRunning: false,
    saleDate: '',
    openingAmount: '',
    guarantorIds: [],
    guarantorRelations: {},
    guarantorsById: {},
  };
}

export function convertPlanToValues(plan) {
  const guarantorsById = keyBy(plan.guarantors, 'id');
  return {
    customerId: plan.customerId,
    ...mapValues(productEntries, (_field, name) => plan[name] ?? ''),
    cashPrice: formatAmount(plan.cashPrice ?? ''),
    advance: formatAmount(plan.advance),
    advanceMethod: plan.advanceMethod,
    pricingBasis: plan.pricingBasis === 'markup' ? 'markup' : 'installment',
    markupPct: String(plan.markupPct ?? ''),
    installmentAmount: formatAmount(plan.installmentAmount),
    months: String(plan.months),
    firstDueDate: plan.firstDueDate,
    dueDay: plan.dueDay === getDayOfMonth(plan.firstDueDate) ? '' : String(plan.dueDay),
    isRunning: true,
    saleDate: plan.saleDate,
    openingAmount: formatAmount(plan.openingAmount),
    guarantorIds: plan.guarantors.map(({ id }) => id),
    guarantorRelations: mapValues(guarantorsById, ({ relation }) => relation ?? ''),
    guarantorsById,
  };
}

/**
 * Returns the unparsed API input for a plan form's `values`. A field that the form hides keeps its
 * text, in case the user switches back, so it is left out here.
 */
export function convertValuesToInput(values) {
  const { category, pricingBasis, isRunning, guarantorIds, guarantorRelations } = values;
  return {
    ...pick(values, ['clientId', 'customerId', ...Object.keys(productEntries)]),
    ...(category !== 'motorcycle' && BLANK_MOTORCYCLE_NUMBERS),
    ...pick(values, ['cashPrice', 'advanceMethod', 'months', 'firstDueDate', 'dueDay']),
    ...pick(values, pricingBasis === 'markup' ? 'markupPct' : 'installmentAmount'),
    advance: values.advance || '0',
    ...(isRunning && { saleDate: values.saleDate, openingAmount: values.openingAmount || '0' }),
    guarantorIds,
    guarantorRelations: pickBy(pick(guarantorRelations, guarantorIds)),
  };
}
