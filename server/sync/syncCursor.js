import { decodeCursor, encodeCursor } from '../database/paging.js';

// A cursor is `{ position, checksum, progress? }`: the checkpoint that the device's book has
// reached and, during a rebuild, `[accountCount, ...sortKeys]` of the accounts sent so far.

const ENTRY_KEY_TYPES = ['uuid', 'text', 'integer', 'integer'];
const PROGRESS_KEY_TYPES = ['integer', 'integer', 'day', 'uuid'];

export function encodeSyncCursor(member, { position, checksum, progress }) {
  const parts = [[member.id, member.role, position, checksum], progress];
  return parts.filter(Boolean).map(encodeCursor).join('.');
}

/** Returns null if `text` is not a cursor that was issued to this member in this role. */
export function decodeSyncCursor(member, text) {
  try {
    const [entryText, progressText] = text.split('.');
    const [memberId, role, position, checksum] = decodeCursor(entryText, ENTRY_KEY_TYPES);
    if (memberId !== member.id || role !== member.role) return null;
    const progress = progressText ? decodeCursor(progressText, PROGRESS_KEY_TYPES) : undefined;
    return { position, checksum, progress };
  } catch {
    return null;
  }
}
