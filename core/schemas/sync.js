import * as v from 'valibot';
import { clientIdField, createIntegerField, createTextField, makeOptional } from './fields.js';

export const MAX_WAIT_SECONDS = 25;
export const MAX_CHECKED_CLIENT_IDS = 50;
const MAX_BOOK_ACCOUNTS = 10_000_000;

const clientIdListField = v.pipe(
  v.string('Give clientIds as one comma-separated list.'),
  v.transform((text) => text.split(',')),
  v.maxLength(MAX_CHECKED_CLIENT_IDS, `Give at most ${MAX_CHECKED_CLIENT_IDS} clientIds.`),
  v.array(clientIdField),
);

export const changesQuerySchema = v.object({
  since: makeOptional(createTextField('the cursor', 1000)),
  wait: v.optional(createIntegerField('wait', 0, MAX_WAIT_SECONDS), 0),
  maxAccounts: v.optional(
    createIntegerField('maxAccounts', 1, MAX_BOOK_ACCOUNTS),
    MAX_BOOK_ACCOUNTS,
  ),
  clientIds: makeOptional(clientIdListField),
  layout: v.optional(v.picklist(['rows', 'columns'], 'The layout is rows or columns.'), 'rows'),
});
