import { isolateText } from '../../../components/bidiText.js';
import { Notice } from '../../../components/Notice.js';

export function BlacklistedGuarantorNotice({ guarantor }) {
  if (!guarantor.blacklisted) return null;
  return (
    <Notice
      tone="warning"
      title="This guarantor is blacklisted"
      message={`Reason: ${isolateText(guarantor.blacklistReason)}\nYou can still go ahead.`}
    />
  );
}
