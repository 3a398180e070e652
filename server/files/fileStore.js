import { randomUUID } from 'node:crypto';
import { queryRow } from '../database/query.js';
import { insertRow } from '../database/rows.js';

/** Stores a file and returns its id. A job deletes files that no foreign key refers to. */
export async function saveFile(db, { businessId, now }, { contentType, content }) {
  const id = randomUUID();
  await insertRow(db, 'files', { businessId, id, contentType, content, createdAt: now });
  return id;
}

/** Returns `{ contentType, content }`, or undefined. */
export function loadFile(db, businessId, fileId) {
  return queryRow(
    db,
    'SELECT content_type, content FROM files WHERE business_id = $1 AND id = $2',
    [businessId, fileId],
  );
}
