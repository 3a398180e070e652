import { TextField } from './TextField.js';
import { normalizePhoneText } from './typedText.js';

export function PhoneField(props) {
  return (
    <TextField
      icon="call-outline"
      placeholder="03XX-XXXXXXX"
      inputMode="tel"
      autoComplete="off"
      normalizeText={normalizePhoneText}
      {...props}
    />
  );
}
