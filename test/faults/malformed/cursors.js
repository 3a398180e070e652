import { encodeCursor } from '../../../server/database/paging.js';
import { UNKNOWN_ID } from './values.js';

// The lowest key, the highest key and an invalid key of each type.
const KEYS_BY_TYPE = {
  integer: [Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER, 1e300],
  day: ['1900-01-01', '2199-12-31', '2027-02-30'],
  text: ['', '\ud800\uffff', '\0'],
  uuid: ['00000000-0000-0000-0000-000000000000', UNKNOWN_ID.toUpperCase(), 'x'],
};
const KEY_INDEXES = [0, 1, 2];

const LIST_CURSOR_TYPES = [
  ['integer'],
  ['text'],
  ['day', 'integer'],
  ['day', 'uuid'],
  ['text', 'uuid'],
  ['integer', 'uuid'],
  ['integer', 'text', 'uuid'],
];
const SYNC_PROGRESS_TYPES = ['integer', 'integer', 'day', 'uuid'];

function forgeCursors(keyTypes, leadingKeys = []) {
  return KEY_INDEXES.map((index) =>
    encodeCursor([...leadingKeys, ...keyTypes.map((type) => KEYS_BY_TYPE[type][index])]),
  );
}

/** Returns cursors that decode but hold extreme or invalid keys, by query parameter. */
export async function forgeCursorsByParameter({ member, get }) {
  const { cursor: syncCursor } = await get('/sync/changes');
  return {
    cursor: LIST_CURSOR_TYPES.flatMap((keyTypes) => forgeCursors(keyTypes)),
    since: [
      ...forgeCursors(['integer', 'integer'], [member.id, member.role]),
      ...forgeCursors(SYNC_PROGRESS_TYPES).map((progress) => `${syncCursor}.${progress}`),
    ],
  };
}
