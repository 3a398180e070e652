import { HeaderButton } from './HeaderButton.js';

/** The "+" in a list's header. */
export function AddButton({ label, onPress }) {
  return <HeaderButton variant="primary" icon="add" label={label} onPress={onPress} />;
}
