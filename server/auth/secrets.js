import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@qistwar/core/schemas/auth.js';

// Without 0, O, 1, I and L, which are misread in an SMS. 31^8 is about 8.5e11 codes.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateCode() {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

/**
 * Returns the HMAC of `value` under AUTH_SECRET, so that a database dump is not enough to test
 * guesses. `purpose` keeps the digests of different uses apart.
 */
export function computeDigest(config, purpose, value) {
  return createHmac('sha256', config.authSecret).update(`${purpose}:${value}`).digest();
}
