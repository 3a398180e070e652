import { PersonPicker } from './PersonPicker.js';

export function CustomerPicker({ onPick }) {
  return <PersonPicker kind="customer" onPick={onPick} />;
}
