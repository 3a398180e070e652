import { useState } from 'react';
import { PersonEditPage } from '../../components/customers/PersonEditPage.js';
import { PersonFormPage } from '../../components/customers/PersonFormPage.js';
import { Notice } from '../../components/Notice.js';
import { useOutboxItem } from '../../hooks/useOutbox.js';

/** Adds a customer, edits `customerId`, or corrects the refused Outbox item `outboxItemId`. */
export function CustomerFormScreen({ route }) {
  const { customerId, outboxItemId } = route.params ?? {};
  // Kept from the first render, so that every attempt to save carries the item's clientId.
  const [outboxItem] = useState(useOutboxItem(outboxItemId));
  if (customerId) return <PersonEditPage kind="customer" personId={customerId} />;

  return (
    <PersonFormPage
      kind="customer"
      draft={outboxItem?.payload}
      notice={
        outboxItem?.lastError && (
          <Notice
            tone="warning"
            title="This customer was not saved"
            message={outboxItem.lastError}
          />
        )
      }
    />
  );
}
