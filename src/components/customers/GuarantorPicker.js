import { isSamePerson, validateGuarantor } from '@qistwar/core/saleEligibility.js';
import { useQuery } from '../../hooks/useQuery.js';
import { PersonPicker } from './PersonPicker.js';

/** Lists the customer's own guarantors first, and leaves out the customer themselves. */
export function GuarantorPicker({ customerId, excludedIds = [], onPick }) {
  const { data: customer = {} } = useQuery(`/customers/${customerId}`);
  return (
    <PersonPicker
      kind="guarantor"
      suggestions={customer.guarantors}
      isExcluded={(guarantor) =>
        excludedIds.includes(guarantor.id) || isSamePerson(guarantor, customer)
      }
      validateNewPerson={(guarantor) => validateGuarantor(guarantor, customer, 'cnic')}
      onPick={onPick}
    />
  );
}
