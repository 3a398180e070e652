import { useIsWide } from '../hooks/useIsWide.js';
import { Button } from './Button.js';
import { IconButton } from './IconButton.js';

/** The "+" in a list's header. It shows `label` where the window has room for it. */
export function AddButton({ label, onPress }) {
  const isWide = useIsWide();
  if (isWide) return <Button size="small" icon="add" title={label} onPress={onPress} />;
  return <IconButton variant="primary" icon="add" label={label} onPress={onPress} />;
}
