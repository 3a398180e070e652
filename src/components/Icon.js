import { memo } from 'react';
import { TONES } from '../styles/tones.js';
import { Glyph } from './Glyph';
import { View } from './View';

/** A decorative icon: screen readers skip it, so its control carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'neutral', color, className }) {
  const glyph = <Glyph name={name} size={size} color={color ?? TONES[tone].color} />;
  return className ? <View className={className}>{glyph}</View> : glyph;
});
