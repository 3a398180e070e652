import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { TONES } from '../styles/tones.js';

/** A decorative icon: screen readers skip it, so its control carries the accessible name. */
export function Icon({ name, size = 20, tone = 'neutral', color, className }) {
  return (
    <View aria-hidden className={className}>
      <Ionicons name={name} size={size} color={color ?? TONES[tone].color} />
    </View>
  );
}
