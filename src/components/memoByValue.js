import isEqual from 'lodash/isEqual.js';
import { memo } from 'react';

/**
 * `memo` for a component whose props are small records from a response. Each search and refresh
 * returns new objects for unchanged records, so the props are compared by value.
 */
export function memoByValue(Component) {
  return memo(Component, isEqual);
}
