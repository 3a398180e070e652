import { readSync } from 'node:fs';
import { createPool } from '../database/createPool.js';
import { convertToHttpError } from '../http/handleError.js';
import { registerTasks } from './registerTasks.js';
import { FILE_PIPE_DESCRIPTOR } from './runInProcess.js';
import { closeSpillFile } from './spillFile.js';

// The entry point of the child process that runInProcess starts. It gets one task at a time.

let unreadByteCount = 0;

/**
 * Reads the task's file from the pipe. A stream would allocate it a second time, as chunks. Only the
 * caller holds the bytes, so they can be freed.
 */
function readFileBytes() {
  const buffer = Buffer.alloc(unreadByteCount);
  while (unreadByteCount > 0) {
    const offset = buffer.length - unreadByteCount;
    const byteCount = readSync(FILE_PIPE_DESCRIPTOR, buffer, { offset });
    if (byteCount === 0) throw new Error(`File pipe closed with ${unreadByteCount} bytes unread`);
    unreadByteCount -= byteCount;
  }
  return buffer;
}

async function runTask({ taskName, databaseUrl, context, fileByteCount }) {
  unreadByteCount = fileByteCount;
  const pool = createPool(databaseUrl);
  const reply = { isPublished: false };
  // The listeners live in the server, which publishes on this process's behalf.
  const changeFeed = { publish: () => Object.assign(reply, { isPublished: true }) };
  const onFileRead = () => process.send({ isFileRead: true });
  try {
    reply.result = await registerTasks[taskName]({
      ...context,
      pool,
      changeFeed,
      readFileBytes,
      onFileRead,
    });
  } catch (error) {
    const refusal = convertToHttpError(error);
    if (refusal) {
      const { status, code, message } = refusal;
      reply.refusal = { status: code === 'too_large' ? 413 : status, code, message };
    } else {
      reply.fault = error;
    }
  }
  // The next task, which may be another business's, must not find this file's bytes.
  readFileBytes();
  closeSpillFile();
  await pool.end();
  process.send({ reply });
}

process.on('message', runTask);
// If the server crashes, exiting closes the connections and so rolls back an unfinished import.
process.on('disconnect', () => process.exit(1));
// A signal to the whole process group must not end an import that the server is still finishing.
process.on('SIGTERM', () => {}).on('SIGINT', () => {});
