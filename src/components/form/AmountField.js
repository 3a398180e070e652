import { TextField } from './TextField.js';
import { formatTypedAmount, normalizeAmountText } from './typedText.js';

export function AmountField(props) {
  return (
    <TextField
      prefix="Rs"
      inputMode="numeric"
      autoComplete="off"
      formatText={formatTypedAmount}
      normalizeText={normalizeAmountText}
      {...props}
    />
  );
}
