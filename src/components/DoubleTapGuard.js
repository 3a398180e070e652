import { useEffect, useState } from 'react';
import { twMerge } from 'tailwind-merge';
import { View } from './View';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Ignores taps just after it appears, so that the second tap of a double tap cannot land on a
 * button that has replaced the one which the first tap hit. The keyboard is not affected.
 */
export function DoubleTapGuard({ className, children }) {
  const [acceptsTaps, setAcceptsTaps] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    // Flattening the view once it accepts taps would reattach its children and close the keyboard.
    <View collapsable={false} className={twMerge(className, !acceptsTaps && 'pointer-events-none')}>
      {children}
    </View>
  );
}
