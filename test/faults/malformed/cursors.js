import { encodeCursor } from '../../../server/database/paging.js';
import { UNKNOWN_ID } from './values.js';

const KEYS_BY_TYPE = {
  integer: { lowest: Number.MIN_SAFE_INTEGER, highest: Number.MAX_SAFE_INTEGER, invalid: 1e300 },
  day: { lowest: '1900-01-01', highest: '2199-12-31', invalid: '2027-02-30' },
  text: { lowest: '', highest: '\ud800\uffff', invalid: '\0' },
  uuid: { lowest: '00000000-0000-0000-0000-000000000000', highest: UNKNOWN_ID, invalid: 'x' },
};
// A search reads its other keys only if the integer is one of its ranks, as 2 is.
const TYPICAL_KEYS = { integer: 2, day: '2027-01-15', text: 'imran', uuid: UNKNOWN_ID };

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

/** Only one key at a time is invalid, so that the check of another key cannot hide it. */
function forgeCursors(keyTypes, leadingKeys = []) {
  const listKeys = (variant) => keyTypes.map((type) => KEYS_BY_TYPE[type][variant]);
  const invalidKeyLists = listKeys('invalid').map((key, index) =>
    keyTypes.map((type) => TYPICAL_KEYS[type]).with(index, key),
  );
  return [listKeys('lowest'), listKeys('highest'), ...invalidKeyLists].map((keys) =>
    encodeCursor([...leadingKeys, ...keys]),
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
