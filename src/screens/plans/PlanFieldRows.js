import { formatRupees } from '@qistwar/core/money.js';
import { productEntries } from '@qistwar/core/schemas/plan.js';
import { DetailRow } from '../../components/DetailRow.js';
import { formatInstallmentTerms } from '../../components/plans/formatInstallmentTerms.js';
import { formatPlanField, PLAN_FIELDS } from './planFields.js';

function PlanFieldRow({ plan, name, ...rowProps }) {
  const value = formatPlanField(name, plan[name]);
  return value && <DetailRow label={PLAN_FIELDS[name].label} value={value} {...rowProps} />;
}

export function ProductRows({ plan }) {
  return Object.keys(productEntries).map((name) => (
    <PlanFieldRow key={name} plan={plan} name={name} />
  ));
}

/** An imported plan may have no cash price or markup; those rows are then left out. */
export function TermRows({ plan }) {
  const hasMarkup = Number.isFinite(plan.markupPct) && Number.isFinite(plan.cashPrice);
  return (
    <>
      <PlanFieldRow plan={plan} name="cashPrice" />
      {hasMarkup && (
        <DetailRow
          label={`Markup (${plan.markupPct}%)`}
          value={formatRupees(plan.totalPayable - plan.cashPrice)}
        />
      )}
      <PlanFieldRow plan={plan} name="totalPayable" isTotal className="border-b pb-3" />
      <PlanFieldRow plan={plan} name="advance" />
      {plan.advance > 0 && plan.advanceMethod !== 'cash' && (
        <PlanFieldRow plan={plan} name="advanceMethod" />
      )}
      <DetailRow label="Installments" value={formatInstallmentTerms(plan)} />
      {plan.openingAmount > 0 && <PlanFieldRow plan={plan} name="openingAmount" />}
      <PlanFieldRow plan={plan} name="saleDate" />
      {plan.installments.length > 0 && <PlanFieldRow plan={plan} name="firstDueDate" />}
    </>
  );
}
