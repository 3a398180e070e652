import Ionicons from '@expo/vector-icons/Ionicons';

/** One character of the Ionicons font, hidden from screen readers. */
export function Glyph({ name, size, color }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
