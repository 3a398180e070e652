import noop from 'lodash/noop.js';

/** Returns `runExclusive(task)`, which starts each async task after the previous one has settled. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(noop);
    return result;
  };
}
