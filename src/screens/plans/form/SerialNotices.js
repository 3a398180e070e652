import { hasValidCheckDigit, parseImei } from '@qistwar/core/imei.js';
import { isolateText } from '../../../components/bidiText.js';
import { Notice } from '../../../components/Notice.js';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import { useQuery } from '../../../hooks/useQuery.js';

/** Warns of a mistyped IMEI, and of a serial that is on an open plan other than `planId`. */
export function SerialNotices({ serial, planId }) {
  const checkedSerial = useDebouncedValue(serial.trim());
  const { data } = useQuery(
    '/serial-check',
    { serial: checkedSerial },
    { enabled: checkedSerial !== '' },
  );
  const otherPlan = data?.openPlans.find(({ id }) => id !== planId);
  const imei = parseImei(serial);

  return (
    <>
      {imei !== null && !hasValidCheckDigit(imei) && (
        <Notice
          tone="warning"
          title="This IMEI looks mistyped"
          message="Dial *#06# on the phone and compare the digits."
        />
      )}
      {otherPlan && (
        <Notice
          tone="warning"
          title="Already on an open plan"
          message={`${isolateText(otherPlan.customerName)} is still paying for ${isolateText(otherPlan.productName)} with this number.`}
        />
      )}
    </>
  );
}
