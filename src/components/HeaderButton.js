import { useIsCompact } from '../hooks/useIsCompact.js';
import { Button } from './Button.js';
import { IconButton } from './IconButton.js';

/** A button in a screen's header. It shows `label` beside its icon except at a phone's width. */
export function HeaderButton({ label, variant = 'secondary', ...buttonProps }) {
  const isCompact = useIsCompact();
  if (isCompact) return <IconButton label={label} variant={variant} {...buttonProps} />;
  return <Button title={label} size="small" variant={variant} {...buttonProps} />;
}
