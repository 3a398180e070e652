import { createPool } from '../database/createPool.js';
import { convertToHttpError } from '../http/handleError.js';
import { registerTasks } from './registerTasks.js';

// The entry point of the child process that runInProcess starts. It gets one task at a time.

const inputChunks = process.stdin[Symbol.asyncIterator]();
let unreadByteCount = 0;

/** Reads the task's file from standard input. Only the caller holds the bytes, so they can be freed. */
async function readFileBytes() {
  const buffer = Buffer.alloc(unreadByteCount);
  while (unreadByteCount > 0) {
    const { value: chunk } = await inputChunks.next();
    unreadByteCount -= chunk.copy(buffer, buffer.length - unreadByteCount);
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
  await readFileBytes();
  await pool.end();
  process.send({ reply });
}

process.on('message', runTask);
// If the server crashes, exiting closes the connections and so rolls back an unfinished import.
process.on('disconnect', () => process.exit(1));
// A signal to the whole process group must not end an import that the server is still finishing.
process.on('SIGTERM', () => {}).on('SIGINT', () => {});
