import { createPool } from '../database/createPool.js';
import { convertToHttpError } from '../http/handleError.js';
import { registerTasks } from './registerTasks.js';

// The entry point of the child process that runInProcess starts. It gets one task at a time.

const inputChunks = process.stdin[Symbol.asyncIterator]();

/** Reads exactly `byteCount` bytes and leaves standard input open for the next task's file. */
async function readStandardInput(byteCount) {
  const buffer = Buffer.alloc(byteCount);
  for (let offset = 0; offset < byteCount;) {
    const { value: chunk } = await inputChunks.next();
    offset += chunk.copy(buffer, offset);
  }
  return buffer;
}

async function runTask({ taskName, databaseUrl, context, fileByteCount }) {
  const pool = createPool(databaseUrl);
  const reply = { isPublished: false };
  // The listeners live in the server, which publishes on this process's behalf.
  const changeFeed = { publish: () => Object.assign(reply, { isPublished: true }) };
  // A function, so that the context does not keep the bytes in memory after they are parsed.
  const readFileBytes = () => readStandardInput(fileByteCount);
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
  await pool.end();
  process.send({ reply });
}

process.on('message', runTask);
// If the server crashes, exiting closes the connections and so rolls back an unfinished import.
process.on('disconnect', () => process.exit(1));
// A signal to the whole process group must not end an import that the server is still finishing.
process.on('SIGTERM', () => {}).on('SIGINT', () => {});
