import { isDay } from '@qistwar/core/days.js';
import { createFieldError } from '@qistwar/core/errors.js';
import * as v from 'valibot';

const KEY_SCHEMAS = {
  text: v.pipe(v.string(), v.excludes('\0')),
  uuid: v.pipe(v.string(), v.uuid()),
  day: v.pipe(v.string(), v.check(isDay)),
  // Compare it with a bigint: a forged value may not fit a narrower column.
  integer: v.pipe(v.number(), v.safeInteger()),
};

export const encodeCursor = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');

/** Returns a cursor's sort keys, checked against `keyTypes` (the keys of KEY_SCHEMAS). */
export function decodeCursor(cursor, keyTypes) {
  try {
    const keys = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return v.parse(v.strictTuple(keyTypes.map((type) => KEY_SCHEMAS[type])), keys);
  } catch {
    throw createFieldError('invalid_cursor', 'cursor', 'The cursor is not valid. Reload the list.');
  }
}

/** Builds a page from the rows of a query that asked for `limit + 1`. */
export function buildPage(rows, limit, getSortKeys, presentRow = (row) => row) {
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map((row) => presentRow(row)),
    nextCursor: rows.length > limit ? encodeCursor(getSortKeys(pageRows.at(-1))) : null,
  };
}
