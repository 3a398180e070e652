import { Button } from './Button.js';
import { IconButton } from './IconButton.js';

/** A button that shows only its icon when `isCompact`. `label` is its accessible name. */
export function ActionButton({ title, label = title, isCompact = false, size, ...buttonProps }) {
  if (isCompact) return <IconButton label={label} {...buttonProps} />;
  return <Button title={title} aria-label={label} size={size} {...buttonProps} />;
}
