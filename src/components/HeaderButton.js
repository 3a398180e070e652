import { useIsCompact } from '../hooks/useIsCompact.js';
import { ActionButton } from './ActionButton.js';

/** A button in a screen's header. It shows `label` beside its icon except at a phone's width. */
export function HeaderButton({ label, ...buttonProps }) {
  return (
    <ActionButton
      title={label}
      size="small"
      variant="secondary"
      isCompact={useIsCompact()}
      {...buttonProps}
    />
  );
}
