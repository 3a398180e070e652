import { twMerge } from 'tailwind-merge';
import { Card } from './Card.js';
import { RowList } from './RowList.js';
import { Text } from './Text.js';
import { View } from './View';

export function SettingsGroup({ title, className, children }) {
  return (
    <View className={twMerge('gap-2 pt-2', className)}>
      <Text role="heading" aria-level={2} variant="caption" className="px-1 font-semibold">
        {title}
      </Text>
      <Card bodyClassName="py-1">
        <RowList>{children}</RowList>
      </Card>
    </View>
  );
}
