import { renderHookAsync } from '@testing-library/react-native';
import { useDeferredItems } from '../../src/hooks/useDeferredItems.js';

async function listRenderedItems(items, initialCount) {
  const renderedItems = [];
  await renderHookAsync(() => renderedItems.push(useDeferredItems(items, initialCount)));
  return renderedItems;
}

test('a long list renders its first items, and then all of them', async () => {
  expect(await listRenderedItems(['a', 'b', 'c'], 1)).toEqual([['a'], ['a', 'b', 'c']]);
});

test('a list no longer than initialCount renders once', async () => {
  expect(await listRenderedItems(['a', 'b'], 2)).toEqual([['a', 'b']]);
});
