import { useContext } from 'react';
import { useHasNarrowPanes } from '../hooks/useHasNarrowPanes.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { Card } from './Card.js';
import { LongestValueLengthContext } from './FigureGrid.js';
import { Text } from './Text.js';

const MAX_SHORT_LENGTH = 10;
const CURRENCY_PREFIX = 'Rs ';

/** The largest size at which `length` characters fit a half-width card on a small phone. */
function getNarrowSizeClass(length) {
  if (length <= 8) return 'text-2xl';
  if (length <= MAX_SHORT_LENGTH) return 'text-xl';
  if (length <= 12) return 'text-lg';
  return length <= 13 ? 'text-base' : 'text-sm';
}

/** A small "Rs" leaves a long amount's digits more of the card. */
function renderLongValue(value) {
  if (!value.startsWith(CURRENCY_PREFIX)) return value;
  return (
    <>
      <Text className="text-xs leading-8">{CURRENCY_PREFIX}</Text>
      {value.slice(CURRENCY_PREFIX.length)}
    </>
  );
}

export function FigureCard({ label, value, caption, tone, onPress }) {
  const length = Math.max(value.length, useContext(LongestValueLengthContext));
  const isCompact = useIsCompact();
  const isLong = (useHasNarrowPanes() || isCompact) && length > MAX_SHORT_LENGTH;
  const wideSizeClass = isLong ? 'text-xl' : 'text-2xl';
  const sizeClass = isCompact ? getNarrowSizeClass(length) : wideSizeClass;
  return (
    <Card onPress={onPress} className="grow" bodyClassName="gap-1">
      <Text variant="caption">{label}</Text>
      <Text tone={tone} className={`font-bold ${sizeClass} leading-8`}>
        {isLong ? renderLongValue(value) : value}
      </Text>
      {caption ? <Text variant="small">{caption}</Text> : null}
    </Card>
  );
}
