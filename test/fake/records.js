import { parseSearchQuery } from '@qistwar/core/search.js';
import isMatch from 'lodash/isMatch.js';
import isNil from 'lodash/isNil.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import { requireRecord } from '../../server/http/errors.js';

export const findRecord = (records, id, recordName) =>
  requireRecord(
    records.find((record) => record.id === id),
    recordName,
  );

/** Picks the fields of the schema `entries` from `body`, with null for those left out. */
export const pickFields = (body, entries) => mapValues(entries, (_, name) => body[name] ?? null);

/** Keeps the records that equal each filter that has a value. */
export const filterRecords = (records, filters) =>
  records.filter((record) => isMatch(record, omitBy(filters, isNil)));

export const matchesSearch = (searchText, query) =>
  parseSearchQuery(query ?? '').every((term) => searchText.includes(term));

export const isInRange = (day, { from, to }) => (!from || day >= from) && (!to || day <= to);

/** The cursor is the index of the next page's first record. */
export function buildPage(records, { limit, cursor }) {
  const endIndex = Number(cursor ?? 0) + limit;
  return {
    items: records.slice(endIndex - limit, endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
  };
}

/** Returns an entity's list and get routes. `listRecords(context)` applies `context.query`. */
export function createReadRoutes({ recordName, access = 'viewAccounts', query, listRecords }) {
  const path = `/${recordName}s`;
  const getPage = (context) => buildPage(listRecords(context), context.query);
  const getRecord = (context) => findRecord(listRecords(context), context.params.id, recordName);
  return [
    { method: 'get', path, access, query, handle: getPage },
    { method: 'get', path: `${path}/:id`, access, handle: getRecord },
  ];
}
