// The boundaries of the partial search indexes, as in the migration that creates them.
const BOUNDARIES = ['b', 'h', 'k', 'muhammad', 'muhammad k', 'n', 's', 't', 'آ', 'محمد'];

/** `{ start, end }` for each search index, in name order. The last `end` is null. */
export const NAME_RANGES = ['', ...BOUNDARIES].map((start, index) => ({
  start,
  end: BOUNDARIES[index] ?? null,
}));

/**
 * Returns `boundary` as an SQL literal of escaped UTF-8 bytes. A database with a single-byte
 * encoding, such as WIN1252, rejects a statement that contains Urdu characters.
 */
export function quoteBoundary(boundary) {
  return `E'${Buffer.from(boundary).toString('hex').replace(/../g, '\\x$&')}'`;
}
