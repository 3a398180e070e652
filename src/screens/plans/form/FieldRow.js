import { Children } from 'react';
import { View } from '../../../components/View';

/** Lays fields side by side where they fit, and stacks them on a phone. */
export function FieldRow({ children }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (field) => (
        <View className="shrink grow basis-48">{field}</View>
      ))}
    </View>
  );
}
