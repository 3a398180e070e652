import { formatRupees } from '@qistwar/core/money.js';
import { useEffect } from 'react';
import { ActionBar } from '../../../components/ActionBar.js';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.js';
import { FormError } from '../../../components/form/FormError.js';
import { Notice } from '../../../components/Notice.js';
import { formatInstallmentTerms } from '../../../components/plans/formatInstallmentTerms.js';
import { View } from '../../../components/View';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { previewPricing } from '../form/previewTerms.js';
import { canStartPlan } from './CustomerStep.js';

function describeSale(values, customer) {
  const pricing = previewPricing(values);
  if (!pricing) return { title: customer?.name ?? 'New sale', caption: values.productName };
  return {
    title: formatInstallmentTerms(pricing),
    caption: `Total ${formatRupees(pricing.totalPayable)}`,
  };
}

export function WizardBar({ form, values, customer, step, isLastStep }) {
  const isOnline = useIsOnline();
  const isCustomerBlocked = step.name === 'customer' && !(customer && canStartPlan(customer));
  const { clearFormError } = form;
  const Frame = isLastStep ? DoubleTapGuard : View;

  // A "No connection" error is out of date once the connection is back.
  useEffect(() => {
    if (isOnline) clearFormError();
  }, [isOnline, clearFormError]);

  return (
    <Frame className="gap-2">
      {isOnline ? (
        <FormError form={form} />
      ) : (
        <Notice
          tone="warning"
          icon="cloud-offline"
          message="A sale needs a connection to be confirmed. Your draft is kept."
        />
      )}
      {values.customerId !== '' && (
        <ActionBar
          {...describeSale(values, customer)}
          actionLabel={isLastStep ? 'Confirm sale' : 'Next'}
          onAction={form.submit}
          disabled={isCustomerBlocked || (isLastStep && !isOnline)}
        />
      )}
    </Frame>
  );
}
