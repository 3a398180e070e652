import { getBusinessDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { hasTermChanges } from '@qistwar/core/planEdit.js';
import { productEntries } from '@qistwar/core/schemas/plan.js';
import { resolvePlanDates } from '@qistwar/core/terms.js';
import isEqual from 'lodash/isEqual.js';
import isMatch from 'lodash/isMatch.js';
import { isolateText } from '../../../components/bidiText.js';
import { confirmAction } from '../../../components/confirmAction.js';
import { saveChange } from '../../../stores/saveChange.js';

/** Fills in the defaults of `input`, because an edit keeps the saved value of an absent field. */
function buildFullEdit(plan, input) {
  const dates = resolvePlanDates(input, input.saleDate ?? getBusinessDay(plan.createdAt));
  return { openingAmount: 0, ...input, ...dates };
}

function hasChanges(plan, edit) {
  const relations = Object.fromEntries(plan.guarantors.map(({ id, relation }) => [id, relation]));
  return (
    hasTermChanges(plan, edit) ||
    Object.keys(productEntries).some((name) => edit[name] !== plan[name]) ||
    !isEqual(edit.guarantorIds, Object.keys(relations)) ||
    !isMatch(relations, edit.guarantorRelations)
  );
}

function confirmEdit({ agreementNumber, productName, totalPayable }) {
  return confirmAction({
    title: 'This sale was already saved',
    message: `Your first try went through, without your later changes:\n${agreementNumber}\n${isolateText(productName)}\nTotal ${formatRupees(totalPayable)}`,
    confirmLabel: 'Apply my changes',
    cancelLabel: 'Keep it as saved',
    tone: 'warning',
    icon: 'alert-outline',
  });
}

/** Creates a plan. After a lost reply, the repeated clientId returns it as it was first sent. */
export async function saveSale(input) {
  const plan = await saveChange({ path: '/plans', body: input });
  const edit = buildFullEdit(plan, input);
  if (!hasChanges(plan, edit) || !(await confirmEdit(plan))) return plan;
  return saveChange({ method: 'patch', path: `/plans/${plan.id}`, body: edit });
}
