/** A refusal with an HTTP status. `message` and `fields` are shown to users. */
export class HttpError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function createNotFoundError(recordName) {
  return new HttpError(404, 'not_found', `This ${recordName} was not found.`);
}

export function createForbiddenError(message = 'Your role does not allow this.') {
  return new HttpError(403, 'forbidden', message);
}

/** Returns `record`, or throws a 404 that names `recordName` if there is none. */
export function requireRecord(record, recordName) {
  if (!record) throw createNotFoundError(recordName);
  return record;
}

export function createClientIdConflictError() {
  const message = 'This entry was already saved with different details.';
  return new HttpError(409, 'client_id_conflict', message);
}
