import * as v from 'valibot';
import { createIntegerField, createTextField, makeOptional } from './fields.js';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

/** The query parameters that every list takes. */
export const pageEntries = {
  limit: v.optional(createIntegerField('limit', 1, MAX_PAGE_SIZE), DEFAULT_PAGE_SIZE),
  cursor: makeOptional(createTextField('the cursor', 1000)),
};

export const searchField = makeOptional(createTextField('the search', 100));

/** A boolean in a query string. */
export const flagField = makeOptional(
  v.pipe(
    v.picklist(['true', 'false', true, false], 'Use true or false.'),
    v.transform((value) => String(value) === 'true'),
  ),
);

export const pageQuerySchema = v.object(pageEntries);
export const searchQuerySchema = v.object({ ...pageEntries, q: searchField });
