import { formatDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { useWatch } from 'react-hook-form';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useQuery } from '../../hooks/useQuery.js';
import { isolateText } from '../bidiText.js';
import { PaymentMethodField } from '../form/PaymentMethodField.js';
import { TextField } from '../form/TextField.js';
import { Notice } from '../Notice.js';

function RepeatedReferenceNotice({ reference, clientId }) {
  const searchedReference = useDebouncedValue(reference.trim());
  const { data } = useQuery(
    '/payments',
    { reference: searchedReference },
    { enabled: searchedReference !== '' },
  );
  const payment = data?.items.find((item) => !item.deletedAt && item.clientId !== clientId);
  if (!payment) return null;
  return (
    <Notice
      tone="warning"
      title="This reference was used before"
      message={`${formatRupees(payment.amount)} from ${isolateText(payment.customerName)} on ${formatDay(payment.date)}. Check that this is a new transfer.`}
    />
  );
}

/** Drops a reference that was typed before the method changed back to cash. */
export const clearCashReference = (values) =>
  values.method === 'cash' ? { ...values, reference: '' } : values;

/** The `method` and `reference` fields of a form that also holds the payment's `clientId`. */
export function PaymentMethodFields({ form }) {
  const [method, reference, clientId] = useWatch({
    control: form.control,
    name: ['method', 'reference', 'clientId'],
  });
  return (
    <>
      <PaymentMethodField form={form} />
      {method !== 'cash' && (
        <>
          <TextField
            form={form}
            name="reference"
            label="Transaction reference"
            placeholder="From the slip or SMS"
            isOptional
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <RepeatedReferenceNotice reference={reference} clientId={clientId} />
        </>
      )}
    </>
  );
}
