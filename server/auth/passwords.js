import { hash, verify } from '@node-rs/argon2';

// The library's algorithm is Argon2id; the costs are OWASP's recommended minimum.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose the same Urdu or accented letter.
const normalizePassword = (password) => password.normalize('NFKC');

export function hashPassword(password) {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Without a `passwordHash` it does the same work, so that timing does not reveal an unknown user. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
