import { randomUUID } from 'node:crypto';
import { createFieldError } from '@qistwar/core/errors.js';
import { queryRow } from '../database/query.js';
import { runTransaction } from '../database/runTransaction.js';
import { HttpError } from '../http/errors.js';
import { hashPassword, verifyPassword } from './passwords.js';
import {
  clearFailures,
  isKnownAddress,
  limitFailures,
  limitRequests,
  recordKnownAddress,
} from './rateLimits.js';
import { startSession } from './sessions.js';

export async function signUp(context) {
  const { pool, body, now } = context;
  await limitRequests(context, 'signUp');
  const passwordHash = await hashPassword(body.password);
  const session = await runTransaction(pool, async (db) => {
    const user = await queryRow(
      db,
      `INSERT INTO users (id, email, name, password_hash, created_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (email) DO NOTHING RETURNING id`,
      [randomUUID(), body.email, body.name, passwordHash, now],
    );
    if (!user) {
      const message = 'An account with this email already exists. Sign in instead.';
      throw new HttpError(409, 'email_exists', message, { email: message });
    }
    return startSession(db, context, user.id);
  });
  await recordKnownAddress(context);
  return session;
}

async function findUserByCredentials(pool, email, password) {
  const user = await queryRow(pool, 'SELECT id, password_hash FROM users WHERE email = $1', [
    email,
  ]);
  return (await verifyPassword(user?.passwordHash, password)) ? user : null;
}

function createWrongCredentialsError() {
  return new HttpError(401, 'wrong_credentials', 'The email or password is wrong.');
}

export async function signIn(context) {
  const { pool, body } = context;
  const user = await limitFailures(
    context,
    'signIn',
    () => findUserByCredentials(pool, body.email, body.password),
    { skipsSharedLimits: await isKnownAddress(context) },
  );
  if (!user) throw createWrongCredentialsError();
  await Promise.all([clearFailures(context, 'signIn'), recordKnownAddress(context)]);

  return runTransaction(pool, async (db) => {
    // A password change signs other devices out; this keeps a concurrent sign-in from escaping it.
    const { rowCount } = await db.query(
      'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
      [user.id, user.passwordHash],
    );
    if (rowCount === 0) throw createWrongCredentialsError();
    return startSession(db, context, user.id);
  });
}

/** Checks the signed-in user's password in `body[fieldName]`. A 401 would read as an expired token. */
export async function confirmPassword(context, fieldName) {
  const { pool, user, body } = context;
  const confirmedUser = await limitFailures(context, 'confirmPassword', () =>
    findUserByCredentials(pool, user.email, body[fieldName]),
  );
  if (!confirmedUser)
    throw createFieldError('wrong_password', fieldName, 'This password is wrong.');
}
