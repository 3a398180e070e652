import { unescape } from 'node:querystring';
import { shortenCell } from '@qistwar/core/register/cells.js';
import { createBusinessQueue } from '../http/createBusinessQueue.js';
import { HttpError } from '../http/errors.js';
import { runInProcess } from './runInProcess.js';

const MAX_SMALL_FILE_BYTES = 256 * 1024;
const MAX_FILE_NAME_LENGTH = 120;

function createBusyError() {
  const message = 'Other registers are being imported just now. Try again in a minute.';
  return new HttpError(429, 'import_busy', message);
}

// One process for each queue bounds the memory in use, and a small file never waits for a large one.
// The counts are limited because a waiting upload stays in memory.
const SMALL_FILES = {
  enqueue: createBusinessQueue({ maxCount: 50, maxCountPerBusiness: 10, createBusyError }),
  readTimeoutMs: 20_000,
  reusesProcess: true,
};
const LARGE_FILES = {
  enqueue: createBusinessQueue({ maxCount: 4, maxCountPerBusiness: 2, createBusyError }),
  readTimeoutMs: 60_000,
  reusesProcess: false,
};

/** React Native's FormData percent-encodes the name. */
function cleanFileName(fileName) {
  return shortenCell(unescape(fileName).replace(/\p{Cc}/gu, ''), MAX_FILE_NAME_LENGTH);
}

/**
 * Runs one of `registerTasks` on the request's file. Reading, replaying and saving all happen in a
 * child process with its own connections, so the event loop stays free for other requests. A worker
 * thread is not enough: one large allocation past its heap limit aborts the whole server.
 */
export async function runRegisterTask(taskName, context) {
  const { pool, changeFeed, businessId, member, now, today, body } = context;
  const { chunks, size, originalname } = context.request.file;
  const { enqueue, ...processOptions } = size <= MAX_SMALL_FILE_BYTES ? SMALL_FILES : LARGE_FILES;
  const task = {
    taskName,
    databaseUrl: pool.options.connectionString,
    fileByteCount: size,
    context: {
      businessId,
      member,
      now,
      today,
      clientId: body.clientId,
      options: body.options ?? {},
      fileName: cleanFileName(originalname),
    },
  };
  const { result, refusal, fault, isPublished } = await enqueue(businessId, () =>
    runInProcess(task, chunks, processOptions),
  );
  if (isPublished) changeFeed.publish(businessId);
  if (fault) throw fault;
  if (refusal) throw new HttpError(refusal.status, refusal.code, refusal.message);
  return result;
}
