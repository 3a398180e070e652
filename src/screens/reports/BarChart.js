import { formatRupees } from '@qistwar/core/money.js';
import { formatShortAmount } from '@qistwar/core/reports/series.js';
import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable';
import { View } from '../../components/View';
import { useIsWide } from '../../hooks/useIsWide.js';
import { colors } from '../../styles/theme.js';

const MAX_BAR_HEIGHT = 128;
const MIN_BAR_HEIGHT = 3;
const CORNER_RADIUS = 6;

function Bar({ bar, fraction, color }) {
  const height = Math.max(MIN_BAR_HEIGHT, Math.round(fraction * MAX_BAR_HEIGHT));
  // The narrower slot lets a whole month fit a wide window.
  const widthClass = useIsWide() ? 'w-9' : 'w-11';
  const isEmpty = bar.amount === 0;
  return (
    <Touchable
      aria-label={`${bar.title}: ${formatRupees(bar.amount)}`}
      onPress={bar.onPress}
      className={`grow rounded-lg ${widthClass}`}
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
 * `bars` are `{ title, label, caption, amount, onPress }`: `label` and `caption` go under a bar,
 * and `title` names it in full. Bars that do not fit scroll sideways, from the last with `startsAtEnd`.
 */
export function BarChart({ bars, color = colors.primary.DEFAULT, startsAtEnd = false }) {
  const scrollRef = useRef(null);
  const maxAmount = Math.max(1, ...bars.map((bar) => bar.amount));
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const isOverflowing = Math.floor(contentWidth) > Math.ceil(viewportWidth);

  useEffect(() => {
    if (startsAtEnd) scrollRef.current.scrollToEnd({ animated: false });
  }, [startsAtEnd, contentWidth]);

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        className="-mx-3 grow-0"
        contentContainerClassName="grow"
      >
        {bars.map((bar) => (
          <Bar key={bar.title} bar={bar} fraction={bar.amount / maxAmount} color={color} />
        ))}
      </ScrollView>
      {isOverflowing && (
        <View className="flex-row items-center justify-center gap-1.5 pt-2">
          <Icon name="swap-horizontal" size={14} color={colors.muted.DEFAULT} />
          <Text variant="small">Scroll sideways for more</Text>
        </View>
      )}
    </View>
  );
}
