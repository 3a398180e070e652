import { listFieldMutations } from './fieldMutations.js';
import { listMultipartMutations } from './multipartMutations.js';
import { generateValues, sampleItems, TEXTS, UNKNOWN_ID, WRONG_TYPES } from './values.js';

const PATH_SEGMENTS = [
  ...['%', '%zz', '%C0%AF', '%ED%A0%80', '..', '-1', '9'.repeat(40)],
  ...TEXTS.map((text) => encodeURIComponent(text.toWellFormed())),
];

const QUERY_PREFIXES = ['%', '%00=%00', '__proto__[role]=owner', 'a=1&'.repeat(2000)];

const WHOLE_BODIES = [
  ...WRONG_TYPES,
  '',
  '{',
  '{"a":1}}',
  '\0',
  '\ufeff{}',
  `["${'x'.repeat(200_000)}"]`,
];

const HEADER_VALUES = {
  authorization: ['', 'Bearer', 'Bearer a.b.c', 'Bearer e30.e30.', `Bearer ${'\xff'.repeat(3000)}`],
  'content-type': ['', ';;', 'text/plain', 'application/json; charset=x', 'multipart/form-data'],
  'content-encoding': ['gzip', 'deflate', 'br', 'unknown'],
  'accept-encoding': ['*;q=0', ';q=x,,'],
  'x-business-id': ['', 'x', UNKNOWN_ID],
  'x-device-name': ['\xff\t'.repeat(2000)],
  'x-forwarded-for': [',', 'not an address'],
  'user-agent': ['', '\xff'.repeat(4000)],
  'if-none-match': ['*'],
  range: ['bytes=9-1'],
};

function listPathMutations({ route, random, sampleSize }) {
  return route.path.split('/').flatMap((name, index) => {
    if (!name.startsWith(':')) return [];
    return [UNKNOWN_ID, ...sampleItems(random, PATH_SEGMENTS, sampleSize)].map((segment) => ({
      description: `path ${name}=${segment}`,
      mutate: (request) => ({
        ...request,
        path: request.path.split('/').with(index, segment).join('/'),
      }),
    }));
  });
}

function listQueryTextMutations({ route, cursorsByParameter, random, sampleSize }) {
  const names = Object.keys(route.query?.entries ?? {});
  if (names.length === 0) return [];
  const prefixes = names.flatMap((name) => [
    `${name}=1&${name}=2`,
    `${name}[a][b]=1`,
    `${name}=%E0%A4%A`,
  ]);
  const cursors = names.flatMap((name) =>
    (cursorsByParameter[name] ?? []).map((cursor) => `${name}=${cursor}`),
  );
  return [...sampleItems(random, [...QUERY_PREFIXES, ...prefixes], sampleSize), ...cursors].map(
    (prefix) => ({
      description: `query ${prefix}`,
      mutate: (request) => ({ ...request, queryPrefix: `${prefix}&` }),
    }),
  );
}

function listHeaderMutations({ random, sampleSize }) {
  const headers = Object.entries(HEADER_VALUES).flatMap(([name, values]) =>
    values.map((value) => [name, value]),
  );
  return sampleItems(random, headers, sampleSize).map(([name, value]) => ({
    description: `header ${name}: ${value}`,
    mutate: (request) => ({ ...request, headers: { ...request.headers, [name]: value } }),
  }));
}

function listJsonMutations(options) {
  const { random, sampleSize } = options;
  return [
    ...sampleItems(random, WHOLE_BODIES, sampleSize).map((body) => ({
      description: `body ${body}`,
      mutate: (request) => ({ ...request, body }),
    })),
    ...listFieldMutations('body', options),
  ];
}

/**
 * Returns `{ description, mutate }` for each malformed variant of a route's valid request.
 * `routeOptions` is `{ route, validRequest, cursorsByParameter, random, sampleSize }`, where
 * `sampleSize` is the number of values to try in each position.
 */
export function listMutations(routeOptions) {
  const options = { ...routeOptions, values: generateValues(routeOptions.random) };
  return [
    ...listPathMutations(options),
    ...listFieldMutations('query', options),
    ...listQueryTextMutations(options),
    ...listHeaderMutations(options),
    ...(options.route.upload ? listMultipartMutations(options) : listJsonMutations(options)),
  ];
}
