import { addMonths, getDayOfMonth, isDay } from '@qistwar/core/days.js';
import { termEntries } from '@qistwar/core/schemas/plan.js';
import { useEffect } from 'react';
import { Card } from '../../../components/Card.js';
import { AmountField } from '../../../components/form/AmountField.js';
import { DateField } from '../../../components/form/DateField.js';
import { TextField } from '../../../components/form/TextField.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { usePermission } from '../../../hooks/usePermission.js';
import { useToday } from '../../../hooks/useToday.js';
import { FieldRow } from './FieldRow.js';
import { OverdueAtOnceNotice } from './OverdueAtOnceNotice.js';
import { PricingFields } from './PricingFields.js';

function RunningSaleFields({ form, values, isNewPlan }) {
  const today = useToday();

  function suggestFirstDueDate(saleDate) {
    if (isNewPlan && isDay(saleDate)) form.setValue('firstDueDate', addMonths(saleDate, 1));
  }

  function toggleRunning(isRunning) {
    form.setValue('isRunning', isRunning, { shouldDirty: true });
    suggestFirstDueDate(isRunning ? values.saleDate : today);
  }

  return (
    <>
      {isNewPlan && (
        <SwitchRow
          title="This sale is already running"
          subtitle="Copy it from your paper register"
          value={values.isRunning}
          onChange={toggleRunning}
          className="-my-2"
        />
      )}
      {values.isRunning && (
        <FieldRow>
          <DateField
            form={form}
            name="saleDate"
            label="Sale date"
            maxDay={today}
            onChange={suggestFirstDueDate}
          />
          <AmountField
            form={form}
            name="openingAmount"
            label={isNewPlan ? 'Paid so far' : 'Paid before entry'}
            placeholder="0"
            hint="Installments only, without the advance. Not counted in collections."
          />
        </FieldRow>
      )}
    </>
  );
}

/** `preview` is the plan that `values` give, or null. `planId` is set when editing. */
export function TermFields({ form, values, preview, planId }) {
  const canManagePlans = usePermission('managePlans');
  const { clearErrors } = form;
  const hasValidTerms = preview !== null;

  // An error on one term is often corrected by changing another.
  useEffect(() => {
    if (hasValidTerms) clearErrors(Object.keys(termEntries));
  }, [hasValidTerms, clearErrors]);

  return (
    <>
      <PricingFields form={form} values={values} />
      <Card title="Dates">
        {canManagePlans && <RunningSaleFields form={form} values={values} isNewPlan={!planId} />}
        <FieldRow>
          <DateField form={form} name="firstDueDate" label="First due date" />
          <TextField
            form={form}
            name="dueDay"
            label="Due day"
            isOptional
            inputMode="numeric"
            autoComplete="off"
            placeholder={
              isDay(values.firstDueDate) ? String(getDayOfMonth(values.firstDueDate)) : ''
            }
            hint="The day of the month for later installments."
          />
        </FieldRow>
        <OverdueAtOnceNotice preview={preview} />
      </Card>
    </>
  );
}
