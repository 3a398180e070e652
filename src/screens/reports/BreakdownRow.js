import { Icon } from '../../components/Icon.js';
import { Money } from '../../components/Money.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable';
import { View } from '../../components/View';
import { colors } from '../../styles/theme.js';

/** One part of a figure, which opens its records. With `total`, a bar shows its share. */
export function BreakdownRow({ label, caption, amount, total, tone, onPress }) {
  return (
    <Touchable onPress={onPress} className="min-h-11 justify-center gap-1.5 rounded-lg">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {label}
          </Text>
          {caption ? <Text variant="small">{caption}</Text> : null}
        </View>
        <Money
          amount={amount}
          variant="label"
          className={amount === 0 ? 'text-muted' : 'font-semibold'}
        />
        <Icon name="chevron-forward" size={16} color={colors.muted.DEFAULT} />
      </View>
      {total !== undefined && (
        <View aria-hidden>
          <ProgressBar value={total === 0 ? 0 : amount / total} tone={tone} className="h-1.5" />
        </View>
      )}
    </Touchable>
  );
}
