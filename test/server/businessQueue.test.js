import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createBusinessQueue } from '../../server/http/createBusinessQueue.js';

const createQueue = (options) =>
  createBusinessQueue({
    maxCount: 9,
    maxCountPerBusiness: 9,
    createBusyError: () => new Error('Busy'),
    ...options,
  });

test("a business's task waits for only one of another business's", async () => {
  const enqueue = createQueue();
  const runOrder = [];
  await Promise.all(
    ['a', 'a', 'a', 'b'].map((businessId) =>
      enqueue(businessId, async () => runOrder.push(businessId)),
    ),
  );
  assert.deepEqual(runOrder, ['a', 'b', 'a', 'a']);
});

test('one business cannot fill the queue', async () => {
  const enqueue = createQueue({ maxCount: 2, maxCountPerBusiness: 1 });
  const outcomes = await Promise.allSettled(
    ['a', 'a', 'b'].map((businessId) => enqueue(businessId, async () => {})),
  );
  assert.deepEqual(
    outcomes.map(({ reason }) => reason?.message),
    [undefined, 'Busy', undefined],
  );
});

test('the concurrent tasks belong to different businesses', async () => {
  const enqueue = createQueue({ concurrency: 2 });
  const startedIds = [];
  for (const businessId of ['a', 'a', 'b', 'c']) {
    enqueue(businessId, () => new Promise(() => startedIds.push(businessId)));
  }
  await yieldToEventLoop();
  assert.deepEqual(startedIds, ['a', 'b']);
});
