import { randomUUID } from 'node:crypto';
import { queryRow } from '../database/query.js';
import { runTransaction } from '../database/runTransaction.js';
import { HttpError } from '../http/errors.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { startSession } from './sessions.js';

export async function signUp(context) {
  const { pool, body, now } = context;
  const passwordHash = await hashPassword(body.password);
  return runTransaction(pool, async (db) => {
    const user = await queryRow(
      db,
      `INSERT INTO users (id, email, name, password_hash, created_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (email) DO NOTHING RETURNING id`,
      [randomUUID(), body.email, body.name, passwordHash, now],
    );
    if (!user) {
      const message = 'An account with this e-mail already exists. Sign in instead.';
      throw new HttpError(409, 'email_exists', message, { email: message });
    }
    return startSession(db, context, user.id);
  });
}

export async function signIn(context) {
  const { pool, body } = context;
  const user = await queryRow(pool, 'SELECT id, password_hash FROM users WHERE email = $1', [
    body.email,
  ]);
  if (!(await verifyPassword(user?.passwordHash, body.password))) {
    throw new HttpError(401, 'wrong_credentials', 'The e-mail or password is wrong.');
  }
  return runTransaction(pool, (db) => startSession(db, context, user.id));
}
