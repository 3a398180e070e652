import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { create as createAxios } from 'axios';
import { ApiError, createOfflineError } from '../../src/services/apiError.js';
import { createApiClient } from '../../src/services/createApiClient.js';
import { systemClock } from '../../src/services/systemClock.js';
import { createQueryCache } from '../../src/stores/createQueryCache.js';
import { createTestClock } from '../support/testClock.js';

const QUERY = { key: 'list', path: '/list', params: {}, pageCount: 1 };

/** A cache over a list with one row a page. Setting `source.error` fails its requests. */
function createListCache() {
  const source = { ids: ['a', 'b', 'c'], requestCount: 0, error: null };
  const clock = { ...systemClock, ...createTestClock() };
  async function request({ params: { cursor = 0 } }) {
    source.requestCount += 1;
    if (source.error) throw source.error;
    const nextCursor = cursor + 1 < source.ids.length ? cursor + 1 : null;
    return { items: [{ id: source.ids[cursor] }], nextCursor };
  }
  const cache = createQueryCache({ request, clock, getOutboxRevision: () => 0 });
  const listIds = () =>
    cache.store
      .getState()
      .entries.get(QUERY.key)
      .data?.items.map(({ id }) => id);

  async function visitScreen() {
    const stopWatching = cache.watchQuery(QUERY);
    await cache.loadQuery(QUERY);
    stopWatching();
  }

  return { cache, source, clock, listIds, visitScreen };
}

test('a server that does not respond in time counts as offline', async (testContext) => {
  const unresponsiveServer = createServer().listen(0, '127.0.0.1');
  await once(unresponsiveServer, 'listening');
  testContext.after(() => unresponsiveServer.close());
  const baseURL = `http://127.0.0.1:${unresponsiveServer.address().port}`;
  const api = createApiClient({ http: createAxios({ baseURL, proxy: false }) });

  await assert.rejects(api.request({ path: '/health', timeout: 20 }), { isOffline: true });

  assert.equal(api.store.getState().isOnline, false);
});

test('a screen out of focus fetches nothing until it is focused again', async () => {
  const { cache, source, visitScreen } = createListCache();
  await visitScreen();

  cache.invalidateAll();
  cache.invalidateAll();
  assert.equal(source.requestCount, 1);

  await visitScreen();
  assert.equal(source.requestCount, 2);
});

test('with no change, a screen fetches again only when its response is old', async () => {
  const { source, clock, visitScreen } = createListCache();
  await visitScreen();
  await visitScreen();
  assert.equal(source.requestCount, 1);

  clock.advance(60_000);
  await visitScreen();

  assert.equal(source.requestCount, 2);
});

test('a failed request is repeated when its screen is focused again', async () => {
  const { source, listIds, visitScreen } = createListCache();
  source.error = new ApiError({ status: 500 });
  await visitScreen();
  source.error = null;

  await visitScreen();

  assert.deepEqual(listIds(), ['a']);
});

test('a change reloads every page that was loaded', async () => {
  const { cache, source, listIds } = createListCache();
  await cache.loadQuery({ ...QUERY, pageCount: 2 });
  source.ids.unshift('new');

  cache.invalidateAll();
  await cache.loadQuery({ ...QUERY, pageCount: 2 });

  assert.deepEqual(listIds(), ['new', 'a']);
});

test('a network error keeps the last response, and a 404 drops it', async () => {
  const { cache, source, listIds, visitScreen } = createListCache();
  await visitScreen();
  cache.invalidateAll();

  source.error = createOfflineError();
  await visitScreen();
  assert.deepEqual(listIds(), ['a']);

  source.error = new ApiError({ status: 404 });
  await visitScreen();
  assert.equal(listIds(), undefined);
});

test('a refetch with an equal response keeps the identity of the data', async () => {
  const { cache, source, visitScreen } = createListCache();
  const getData = () => cache.store.getState().entries.get(QUERY.key).data;
  await visitScreen();
  const firstData = getData();

  cache.invalidateAll();
  await visitScreen();

  assert.equal(source.requestCount, 2);
  assert.equal(getData(), firstData);
});

test('after a change, a screen fetches as soon as it is focused', async () => {
  const { cache, source, clock, visitScreen } = createListCache();
  await visitScreen();
  clock.advance(60_000);
  cache.invalidateAll();

  cache.watchQuery(QUERY);

  assert.equal(source.requestCount, 2);
});

test('with no change, an old response is fetched in the next task', async () => {
  const { cache, source, clock, visitScreen } = createListCache();
  await visitScreen();
  clock.advance(60_000);

  cache.watchQuery(QUERY);
  assert.equal(source.requestCount, 1);

  await setTimeout(0);
  assert.equal(source.requestCount, 2);
});

test('a screen that loses the focus before the next task fetches nothing', async () => {
  const { cache, source, clock, visitScreen } = createListCache();
  await visitScreen();
  clock.advance(60_000);

  const stopWatching = cache.watchQuery(QUERY);
  stopWatching();
  await setTimeout(0);

  assert.equal(source.requestCount, 1);
});
