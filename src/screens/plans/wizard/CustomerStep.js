import { formatRupees } from '@qistwar/core/money.js';
import { listMissingProfileFields } from '@qistwar/core/saleEligibility.js';
import { useState } from 'react';
import { isolateText } from '../../../components/bidiText.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { CustomerPicker } from '../../../components/customers/CustomerPicker.js';
import { PersonBadges } from '../../../components/customers/PersonBadges.js';
import { PersonFormSheet } from '../../../components/customers/PersonFormSheet.js';
import { PersonHeading } from '../../../components/customers/PersonHeading.js';
import { DetailRow } from '../../../components/DetailRow.js';
import { Notice } from '../../../components/Notice.js';
import { QueryView } from '../../../components/QueryView.js';

export const canStartPlan = ({ blacklisted, isIncomplete, isPending }) =>
  !blacklisted && !isIncomplete && !isPending;

function IncompleteProfileNotice({ customer }) {
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  return (
    <>
      <Notice
        tone="warning"
        title="The agreement needs a full profile"
        message={`Missing: ${listMissingProfileFields(customer).join(', ')}.`}
      >
        <Button
          variant="inverse"
          size="small"
          title="Complete profile"
          onPress={() => setIsEditing(true)}
        />
      </Notice>
      {isEditing && (
        <PersonFormSheet
          kind="customer"
          person={customer}
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function EligibilityNotice({ customer }) {
  if (customer.blacklisted) {
    const message = `Reason: ${isolateText(customer.blacklistReason)}`;
    return (
      <Notice
        tone="danger"
        icon="ban"
        title="A blacklisted customer cannot start a plan"
        message={message}
      />
    );
  }
  if (customer.isPending) {
    const message = 'You can continue once you are online.';
    return <Notice tone="warning" title="Saved only on this device" message={message} />;
  }
  if (customer.isIncomplete) return <IncompleteProfileNotice customer={customer} />;
  if (customer.arrears > 0) {
    const title = `${formatRupees(customer.arrears)} is overdue on earlier sales`;
    return <Notice tone="warning" title={title} message="You can still go ahead." />;
  }
  return null;
}

export function CustomerStep({ form, values, customerQuery, goToStep }) {
  function pickCustomer(customer) {
    form.setValue('customerId', customer.id);
    if (canStartPlan(customer) && customer.arrears === 0) goToStep('product');
  }

  if (!values.customerId) return <CustomerPicker onPick={pickCustomer} />;
  return (
    <>
      <QueryView query={customerQuery} skeletonRowCount={1} className="grow-0">
        {(customer) => (
          <Card>
            <PersonHeading person={customer}>
              <PersonBadges person={customer} className="pt-1.5" />
            </PersonHeading>
            <DetailRow label="Owes now" value={formatRupees(customer.balance)} />
            <EligibilityNotice customer={customer} />
          </Card>
        )}
      </QueryView>
      <Button
        variant="tint"
        icon="swap-horizontal-outline"
        title="Choose another customer"
        onPress={() => form.setValue('customerId', '')}
      />
    </>
  );
}
