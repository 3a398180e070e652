import { TextField } from './TextField.js';
import { formatTypedCnic } from './typedText.js';

export function CnicField(props) {
  return (
    <TextField
      icon="id-card-outline"
      placeholder="12345-1234567-1"
      inputMode="numeric"
      autoComplete="off"
      formatText={formatTypedCnic}
      {...props}
    />
  );
}
