import { createFieldError } from '@qistwar/core/errors.js';
import { queryRow } from '../database/query.js';
import { runTransaction } from '../database/runTransaction.js';
import { addMilliseconds, MINUTE_MS } from '../durations.js';
import { composeResetCodeMail } from '../mail/messages.js';
import { hashPassword } from './passwords.js';
import { replacePassword } from './profile.js';
import { clearFailures, limitFailures, limitRequests, recordKnownAddress } from './rateLimits.js';
import { computeDigest, generateCode } from './secrets.js';
import { startSession } from './sessions.js';

const CODE_LIFETIME_MINUTES = 30;

const hashCode = (config, code) => computeDigest(config, 'reset-code', code);

/** Earlier codes stay valid, because mail can arrive late and out of order. */
async function sendResetCode({ pool, mailer, config, body: { email }, now }) {
  const code = generateCode();
  const { rowCount } = await pool.query(
    `INSERT INTO password_reset_codes (user_id, code_hash, expires_at)
     SELECT id, $2, $3 FROM users WHERE email = $1`,
    [email, hashCode(config, code), addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS)],
  );
  if (rowCount === 0) return;
  await mailer.sendMail(
    composeResetCodeMail({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES }),
  );
}

/** Responds before the user lookup, so that neither the body nor the timing reveals a user. */
export async function requestPasswordReset(context) {
  await limitRequests(context, 'sendResetCode');
  context.backgroundTasks.runTask(() => sendResetCode(context));
}

function lockResetCode(db, { config, body, now }) {
  return queryRow(
    db,
    `SELECT c.user_id FROM users u JOIN password_reset_codes c ON c.user_id = u.id
     WHERE u.email = $1 AND c.code_hash = $2 AND c.expires_at > $3
     FOR NO KEY UPDATE`,
    [body.email, hashCode(config, body.code), now],
  );
}

function requireResetCode(resetCode) {
  if (resetCode) return resetCode;
  throw createFieldError(
    'invalid_code',
    'code',
    'This code is wrong or expired. Ask for a new one.',
  );
}

/** Sets the password, signs every device out and signs the requesting one in. */
export async function resetPassword(context) {
  const { pool, body } = context;
  requireResetCode(
    await limitFailures(context, 'resetPassword', () => lockResetCode(pool, context)),
  );
  await Promise.all([clearFailures(context, 'signIn'), recordKnownAddress(context)]);
  const passwordHash = await hashPassword(body.password);

  return runTransaction(pool, async (db) => {
    // Read again inside the transaction, so that two requests cannot both use the code.
    const { userId } = requireResetCode(await lockResetCode(db, context));
    await replacePassword(db, { userId, passwordHash });
    return startSession(db, context, userId);
  });
}
