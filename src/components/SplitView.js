import { twMerge } from 'tailwind-merge';
import { useIsWide } from '../hooks/useIsWide.js';
import { View } from './View';

/** Shows `secondary` beside `primary` in a wide window. `fixed` names the pane of fixed width. */
export function SplitView({ primary, secondary, fixed = 'secondary', className }) {
  const isSplit = useIsWide() && Boolean(secondary);
  return (
    <View className={twMerge('flex-1 flex-row', className)}>
      <View className={isSplit && fixed === 'primary' ? 'w-panel' : 'flex-1'}>{primary}</View>
      {isSplit && (
        <View
          className={twMerge('border-l border-line', fixed === 'secondary' ? 'w-panel' : 'flex-1')}
        >
          {secondary}
        </View>
      )}
    </View>
  );
}
