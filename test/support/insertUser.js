import { randomUUID } from 'node:crypto';
import memoize from 'lodash/memoize.js';
import { hashPassword } from '../../server/auth/passwords.js';
import { startSession } from '../../server/auth/sessions.js';
import { insertRow } from '../../server/database/rows.js';

const getPasswordHash = memoize(hashPassword);

/** Stores a user and returns their session as sign-up does, but hashes each password only once. */
export async function insertUser(dependencies, { email, name, password }) {
  const { pool, clock } = dependencies;
  const id = randomUUID();
  const now = clock.now();
  const passwordHash = await getPasswordHash(password);
  await insertRow(pool, 'users', { id, email, name, passwordHash, createdAt: now });
  return startSession(pool, { ...dependencies, now, request: { headers: {} } }, id);
}
