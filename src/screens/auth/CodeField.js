import { TextField } from '../../components/form/TextField.js';

const convertToUpperCase = (text) => text.toUpperCase();

/** A field for an invite code or a password reset code. */
export function CodeField(props) {
  return (
    <TextField
      name="code"
      icon="key-outline"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      normalizeText={convertToUpperCase}
      {...props}
    />
  );
}
