import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync, unlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BYTES_PER_MB, createTooLargeError } from '@qistwar/core/register/limits.js';
import { HttpError } from '../http/errors.js';

// The temporary file that holds the records of this process's current task. The calls are
// synchronous because the process has nothing else to do.

// A workbook can repeat one long shared string in every cell.
const MAX_FILE_BYTES = 512 * BYTES_PER_MB;

let descriptor = null;
let fileByteCount = 0;
let readBuffer = Buffer.alloc(0);

/** The file has no name, so it disappears with the process, however that ends. */
function openUnlinkedFile() {
  const path = join(tmpdir(), `qistwar-import-${randomUUID()}`);
  const newDescriptor = openSync(path, 'wx+', 0o600);
  unlinkSync(path);
  return newDescriptor;
}

/** Appends `text` and returns its `{ offset, byteCount }`. */
export function appendToSpillFile(text) {
  const offset = fileByteCount;
  const byteCount = Buffer.byteLength(text);
  if (offset + byteCount > MAX_FILE_BYTES) {
    // Not a RuleError, which core would report as one row's problem, and then continue.
    const { code, message } = createTooLargeError(
      'This file holds too much text to take in at once',
    );
    throw new HttpError(413, code, message);
  }
  descriptor ??= openUnlinkedFile();
  writeFileSync(descriptor, text);
  fileByteCount += byteCount;
  return { offset, byteCount };
}

export function readFromSpillFile(offset, byteCount) {
  if (byteCount > readBuffer.length) readBuffer = Buffer.alloc(byteCount);
  readSync(descriptor, readBuffer, 0, byteCount, offset);
  return readBuffer.toString('utf8', 0, byteCount);
}

/** Discards everything that was appended. */
export function closeSpillFile() {
  if (descriptor !== null) closeSync(descriptor);
  descriptor = null;
  fileByteCount = 0;
}
