import clamp from 'lodash/clamp.js';
import { twMerge } from 'tailwind-merge';
import { TONES } from '../styles/tones.js';
import { View } from './View';

/** `value` is a fraction from 0 to 1; `label` is the accessible name. */
export function ProgressBar({ value, label = 'Progress', tone = 'primary', className }) {
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={twMerge('h-2 overflow-hidden rounded-full bg-fill', className)}
    >
      <View
        className={twMerge('h-full rounded-full', TONES[tone].mark)}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
