import * as v from 'valibot';
import { OFFLINE_READERS } from './index.js';

/** Returns the values of the `:name` segments of `pattern`, or null if `path` does not match. */
function matchPath(pattern, path) {
  const patternSegments = pattern.split('/');
  const segments = path.split('/');
  if (segments.length !== patternSegments.length) return null;
  const params = {};
  for (const [index, patternSegment] of patternSegments.entries()) {
    if (patternSegment.startsWith(':')) params[patternSegment.slice(1)] = segments[index];
    else if (patternSegment !== segments[index]) return null;
  }
  return params;
}

/**
 * Returns the response to `{ path, params, pageCount }` from what the device holds, or undefined.
 * `sources` is `{ book, localRecords, cached, member, today }`.
 */
export function readOffline({ path, params, pageCount }, sources) {
  const reader = OFFLINE_READERS.find((candidate) => matchPath(candidate.path, path));
  if (!reader) return undefined;
  const { success, output: query } = v.safeParse(reader.query ?? v.object({}), params);
  if (!success) return undefined;
  if (query.limit) query.limit *= pageCount;

  const context = { ...sources, params: matchPath(reader.path, path), query };
  const data = sources.book && reader.read(context);
  if (data) return { ...data, isFromBook: true };
  return sources.cached && reader.readCached?.(context);
}
