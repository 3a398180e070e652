import { RuleError } from '@qistwar/core/errors.js';
import { logError } from '../createLogger.js';
import { isConnectionError } from '../database/isConnectionError.js';
import { createClientIdConflictError, createNotFoundError, HttpError } from './errors.js';

const UNTRANSLATABLE_CHARACTER = '22P05';

function createKnownCnicError(personKind) {
  const message = `A ${personKind} with this CNIC already exists.`;
  return new HttpError(409, 'cnic_exists', message, { cnic: message });
}

// The database decides these, because a check made beforehand could lose a race.
const ERROR_FACTORY_BY_CONSTRAINT = {
  customers_cnic_key: () => createKnownCnicError('customer'),
  guarantors_cnic_key: () => createKnownCnicError('guarantor'),
  activity_client_id_key: createClientIdConflictError,
};

/** Returns the refusal that `error` maps to, or null if it is a fault of the server. */
export function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error instanceof RuleError)
    return new HttpError(422, error.code, error.message, error.fields);
  if (error.constraint in ERROR_FACTORY_BY_CONSTRAINT) {
    return ERROR_FACTORY_BY_CONSTRAINT[error.constraint]();
  }
  if (error.constraint?.endsWith('_file_id_fkey')) return createNotFoundError('photo');
  // Only a database whose encoding is not UTF8 raises it.
  if (error.code === UNTRANSLATABLE_CHARACTER) {
    const message = 'This server is not set up to keep Urdu letters or emoji. Use English letters.';
    return new HttpError(422, 'unsupported_characters', message);
  }
  if (isConnectionError(error)) {
    const message = 'The server cannot reach its records just now. Try again in a moment.';
    return new HttpError(503, 'database_unavailable', message);
  }
  // Express and its body parser set `status` on the errors that are the client's.
  if (error.status === 413) return new HttpError(413, 'too_large', 'This request is too large.');
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(400, 'unreadable', 'This request could not be read.');
  }
  return null;
}

export function createErrorHandler(logger) {
  // Express recognizes an error handler by its four parameters.
  return (error, request, response, _next) => {
    const refusal = convertToHttpError(error);
    if (!refusal) logError(logger, error, 'Request failed');
    // Destroying the socket keeps a half-sent download from looking complete.
    if (response.headersSent) return response.destroy();
    const { status, code, message, fields } =
      refusal ?? new HttpError(500, 'server_error', 'Something went wrong. Please try again.');
    return response.status(status).type('json').json({ error: { code, message, fields } });
  };
}
