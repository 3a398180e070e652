import { Children } from 'react';
import { View } from '../../components/View';
import { useIsWide } from '../../hooks/useIsWide.js';

/** Puts cards side by side in a wide window, and one under the other on a phone. */
export function CardRow({ children }) {
  if (!useIsWide()) return <View className="gap-3">{children}</View>;
  return (
    <View className="flex-row gap-3">
      {Children.toArray(children).map((card) => (
        <View key={card.key} className="flex-1 gap-3">
          {card}
        </View>
      ))}
    </View>
  );
}
