import { validatePayment } from '@qistwar/core/allocation.js';
import { formatAmount } from '@qistwar/core/money.js';
import { createPaymentSchema } from '@qistwar/core/schemas/payment.js';
import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';
import { preprocessInput } from '../../components/form/preprocessInput.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { clearCashReference } from '../../components/plans/PaymentMethodFields.js';
import { useClientId } from '../../hooks/useClientId.js';
import { useToday } from '../../hooks/useToday.js';

export function usePaymentForm({ plan, suggestedAmount, onSave }) {
  const today = useToday();
  const clientId = useClientId();
  const defaultValues = {
    clientId,
    planId: plan.id,
    amount: formatAmount(suggestedAmount),
    method: 'cash',
    reference: '',
    date: today,
    note: '',
  };
  const [firstValues] = useState(defaultValues);
  const [haveDefaultsChanged, setHaveDefaultsChanged] = useState(false);
  if (!haveDefaultsChanged && !isEqual(defaultValues, firstValues)) setHaveDefaultsChanged(true);

  return useSchemaForm({
    schema: preprocessInput(clearCashReference, createPaymentSchema),
    defaultValues,
    // The form opens on a cached plan, so fields that the user has not changed follow the fresh one.
    // Given from the start, `values` would reset the form and render it again before its first paint.
    values: haveDefaultsChanged ? defaultValues : undefined,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    onSubmit(payment) {
      validatePayment(plan, payment, today);
      return onSave(payment);
    },
  });
}
