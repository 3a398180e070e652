import set from 'lodash/set.js';
import partition from 'lodash/partition.js';
import times from 'lodash/times.js';
import * as v from 'valibot';
import { convertToText, sampleItems } from './values.js';

// Node refuses a request line over 16 kB before Express sees it.
const MAX_QUERY_VALUE_LENGTH = 2000;
// PostgreSQL cannot store it, so every field that accepts it gets it, whatever the seed.
const NUL_VALUE = JSON.stringify('a\0b');

const isObject = (value) => typeof value === 'object' && value !== null;

function listNestedPaths(value) {
  return Object.entries(isObject(value) ? value : {}).flatMap(([key, child]) => [
    key,
    ...listNestedPaths(child).map((path) => `${key}.${path}`),
  ]);
}

const readJsonBody = (request) => JSON.parse(request.body ?? '{}');

function setBodyFields(request, fields) {
  const input = readJsonBody(request);
  for (const [index, { path }] of fields.entries()) set(input, path, `@field${index}`);
  const body = JSON.stringify(input).replace(/"@field(\d+)"/g, (_, index) => fields[index].value);
  return { ...request, body };
}

function setQueryFields(request, fields) {
  const entries = fields.map(({ path, value }) => [
    path,
    convertToText(value).slice(0, MAX_QUERY_VALUE_LENGTH).toWellFormed(),
  ]);
  return { ...request, query: { ...request.query, ...Object.fromEntries(entries) } };
}

const INPUT_PARTS = {
  body: { readInput: readJsonBody, setFields: setBodyFields },
  query: { readInput: (request) => request.query, setFields: setQueryFields },
};

/**
 * Replaces the fields of the route's `body` or `query` schema, alone and in combinations. The values
 * that the schema accepts are sampled separately, because only they reach the handler and its SQL.
 */
export function listFieldMutations(partName, { route, validRequest, values, random, sampleSize }) {
  const schema = route[partName];
  if (!schema) return [];
  const { readInput, setFields } = INPUT_PARTS[partName];
  const isAccepted = (field) =>
    v.safeParse(schema, readInput(setFields(validRequest, [field])), { abortPipeEarly: true })
      .success;

  const paths = new Set([
    ...Object.keys(schema.entries),
    ...listNestedPaths(readInput(validRequest)),
  ]);
  const candidates = [...paths].map((path) => {
    const [accepted, refused] = partition(
      values.map((value) => ({ path, value })),
      isAccepted,
    );
    return { accepted, refused };
  });
  const singleFields = candidates.flatMap(({ accepted, refused }) => [
    ...sampleItems(random, refused, sampleSize),
    ...sampleItems(random, accepted, sampleSize),
    ...accepted.filter(({ value }) => value === NUL_VALUE),
  ]);
  const drawCombination = () =>
    sampleItems(random, candidates, 2 + random.drawInteger(3)).flatMap(({ accepted }) =>
      sampleItems(random, accepted, 1),
    );
  const combinations = times(sampleSize, drawCombination).filter((fields) => fields.length > 1);

  return [...singleFields.map((field) => [field]), ...combinations].map((fields) => ({
    description: `${partName} ${fields.map(({ path, value }) => `${path}=${value.slice(0, 60)}`)}`,
    mutate: (request) => setFields(request, fields),
  }));
}
