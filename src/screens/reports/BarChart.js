import { formatRupees } from '@qistwar/core/money.js';
import { formatShortAmount } from '@qistwar/core/reports/series.js';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { colors } from '../../styles/theme.js';

const MAX_BAR_HEIGHT = 128;
const MIN_BAR_HEIGHT = 3;
const CORNER_RADIUS = 6;

function Bar({ bar, fraction, color }) {
  const height = Math.max(MIN_BAR_HEIGHT, Math.round(fraction * MAX_BAR_HEIGHT));
  const isEmpty = bar.amount === 0;
  return (
    <Touchable
      aria-label={`${bar.title}: ${formatRupees(bar.amount)}`}
      onPress={bar.onPress}
      // The narrower slot lets a whole month fit a wide window.
      className={`grow rounded-lg ${useIsWide() ? 'w-9' : 'w-11'}`}
    >
      <View className="h-40 items-center justify-end gap-1 border-b border-line">
        <Text
          variant="small"
          maxFontSizeMultiplier={1.2}
          className={isEmpty ? '' : 'font-semibold text-ink'}
        >
          {formatShortAmount(bar.amount)}
        </Text>
        <View className="w-2/3 max-w-14">
          <Svg width="100%" height={height}>
            {/* The lower corners fall outside the drawing, which leaves the base square. */}
            <Rect
              width="100%"
              height={height + CORNER_RADIUS}
              rx={CORNER_RADIUS}
              fill={isEmpty ? colors.line : color}
            />
          </Svg>
        </View>
      </View>
      <Text
        variant="small"
        maxFontSizeMultiplier={1.2}
        className="pt-1.5 text-center font-medium text-ink"
      >
        {bar.label}
      </Text>
      <Text variant="small" maxFontSizeMultiplier={1.2} className="pb-1 text-center">
        {bar.caption}
      </Text>
    </Touchable>
  );
}

/**
 * `bars` are `{ title, label, caption, amount, onPress }`: `label` and `caption` stand under a bar,
 * and `title` names it in full. Bars that do not fit scroll sideways, from the last with `startsAtEnd`.
 */
export function BarChart({ bars, color = colors.primary.DEFAULT, startsAtEnd = false }) {
  const scrollRef = useRef(null);
  const maxAmount = Math.max(1, ...bars.map((bar) => bar.amount));
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      persistentScrollbar
      onContentSizeChange={startsAtEnd ? scrollToEnd : undefined}
      className="-mx-3 grow-0"
      contentContainerClassName="grow"
    >
      {bars.map((bar) => (
        <Bar key={bar.title} bar={bar} fraction={bar.amount / maxAmount} color={color} />
      ))}
    </ScrollView>
  );
}
