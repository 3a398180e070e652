import { useContext } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { Card } from './Card.js';
import { LongestValueLengthContext } from './FigureGrid.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** The largest size at which `length` characters fit a half-width card on a small phone. */
function getNarrowSizeClass(length) {
  if (length <= 8) return 'text-2xl';
  if (length <= 10) return 'text-xl';
  return length <= 12 ? 'text-base' : 'text-sm';
}

export function FigureCard({ label, value, caption, tone, icon, onPress, className = 'grow' }) {
  const length = Math.max(String(value).length, useContext(LongestValueLengthContext));
  const sizeClass = useIsCompact() ? getNarrowSizeClass(length) : 'text-2xl';
  return (
    <Card onPress={onPress} className={className} bodyClassName="gap-1">
      <View className="flex-row items-center gap-1">
        <Text variant="caption" className="flex-1">
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} tone={tone} />}
      </View>
      <Text tone={tone} className={`font-bold ${sizeClass} leading-8`}>
        {value}
      </Text>
      {caption ? <Text variant="small">{caption}</Text> : null}
    </Card>
  );
}
