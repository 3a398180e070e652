import { formatRupees } from '@qistwar/core/money.js';
import { Text } from './Text.js';

const TABULAR_FIGURES_STYLE = { fontVariant: 'tabular-nums' };

export function Money({ amount, ...textProps }) {
  return (
    <Text style={TABULAR_FIGURES_STYLE} {...textProps}>
      {formatRupees(amount)}
    </Text>
  );
}
