import { useQuery } from '../../hooks/useQuery.js';
import { PersonPicker } from './PersonPicker.js';

/** Lists the customer's own guarantors first, and leaves out the customer themselves. */
export function GuarantorPicker({ customerId, excludedIds = [], onPick }) {
  const { data: customer } = useQuery(`/customers/${customerId}`);
  const isCustomer = (guarantor) => Boolean(guarantor.cnic) && guarantor.cnic === customer?.cnic;
  return (
    <PersonPicker
      kind="guarantor"
      suggestions={customer?.guarantors}
      isExcluded={(guarantor) => excludedIds.includes(guarantor.id) || isCustomer(guarantor)}
      onPick={onPick}
    />
  );
}
