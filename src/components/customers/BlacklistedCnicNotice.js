import { Notice } from '../Notice.js';

const EFFECTS_BY_KIND = {
  customer: { tone: 'danger', text: 'They cannot start a new plan.' },
  guarantor: { tone: 'warning', text: 'They can still be a guarantor.' },
};

/** Renders nothing when there is no blacklist `reason`. */
export function BlacklistedCnicNotice({ kind, reason }) {
  if (!reason) return null;
  const { tone, text } = EFFECTS_BY_KIND[kind];
  return (
    <Notice
      tone={tone}
      icon="ban"
      title="This CNIC is blacklisted"
      message={`Reason: ${reason}\n${text}`}
    />
  );
}
