import { hash, randomUUID } from 'node:crypto';
import { FileBackedList } from './FileBackedList.js';

/** The options of core's createEntryMatcher. */
export const MATCHER_OPTIONS = {
  createId: randomUUID,
  createList: () => new FileBackedList(),
  // 96 bits: enough to rule out a collision among the keys of one file.
  hashKey: (key) => hash('sha256', key, 'latin1').slice(0, 12),
};
