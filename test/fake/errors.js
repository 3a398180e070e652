import { RuleError } from '@qistwar/core/errors.js';
import { HttpError } from '../../server/http/errors.js';

/** Returns the response for a refusal. Any other error is a fault in the test, and is rethrown. */
export function convertErrorToResponse(error) {
  if (!(error instanceof HttpError || error instanceof RuleError)) throw error;
  const { status = 422, code, message, fields } = error;
  return { status, body: { error: { code, message, fields } } };
}

export function createConflictError(code, fieldName, message) {
  return new HttpError(409, code, message, { [fieldName]: message });
}

export const createNotSignedInError = () =>
  new HttpError(401, 'not_signed_in', 'Please sign in again.');
