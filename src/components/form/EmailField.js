import { TextField } from './TextField.js';

export function EmailField(props) {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
