import { useImperativeHandle } from 'react';
import { twMerge } from 'tailwind-merge';
import { useIsWide } from '../hooks/useIsWide.js';
import { usePaneFocus } from './usePaneFocus';
import { View } from './View';

/**
 * Shows `secondary` beside `primary` in a wide window. `fixed` names the pane of fixed width.
 * Call `ref`'s `focusSecondary()` when a row is chosen, since Tab reaches that pane only after every row.
 */
export function SplitView({ primary, secondary, fixed = 'secondary', className, ref }) {
  const isSplit = useIsWide() && Boolean(secondary);
  const { focusSecondary, primaryProps, secondaryProps } = usePaneFocus();
  useImperativeHandle(ref, () => ({ focusSecondary }));

  return (
    <View className={twMerge('flex-1 flex-row', className)}>
      <View className={isSplit && fixed === 'primary' ? 'w-panel' : 'flex-1'} {...primaryProps}>
        {primary}
      </View>
      {isSplit && (
        <View
          className={twMerge('border-l border-line', fixed === 'secondary' ? 'w-panel' : 'flex-1')}
          {...secondaryProps}
        >
          {secondary}
        </View>
      )}
    </View>
  );
}
