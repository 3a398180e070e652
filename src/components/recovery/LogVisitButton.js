import { useState } from 'react';
import { ActionButton } from '../ActionButton.js';
import { VisitSheet } from './VisitSheet.js';

export function LogVisitButton({ customer, ...buttonProps }) {
  // A copy, because a live update can hand this list cell to another customer while the sheet is open.
  const [visitedCustomer, setVisitedCustomer] = useState(null);
  return (
    <>
      <ActionButton
        title="Log visit"
        label={`Log visit to ${customer.name}`}
        icon="clipboard-outline"
        variant="secondary"
        onPress={() => setVisitedCustomer(customer)}
        {...buttonProps}
      />
      {visitedCustomer && (
        <VisitSheet customer={visitedCustomer} onClose={() => setVisitedCustomer(null)} />
      )}
    </>
  );
}
