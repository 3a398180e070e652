import { once } from 'node:events';
import { unescape } from 'node:querystring';
import { Worker } from 'node:worker_threads';
import { shortenCell } from '@qistwar/core/register/cells.js';
import { createTooLargeError } from '@qistwar/core/register/limits.js';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../durations.js';
import { HttpError } from '../http/errors.js';

const WORKER_URL = new URL('./registerWorker.js', import.meta.url);
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 6 };
const TASK_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_SMALL_FILE_BYTES = 256 * 1024;
const MAX_FILE_NAME_LENGTH = 120;

// One worker for each queue bounds the process's memory, and a small file never waits for a large
// one. Waiting uploads stay in memory, hence `maxWaitingCount`.
const smallFileQueue = { limit: pLimit(1), maxWaitingCount: 50 };
const largeFileQueue = { limit: pLimit(1), maxWaitingCount: 3 };

/** React Native's FormData percent-encodes the name. */
function cleanFileName(fileName) {
  return shortenCell(unescape(fileName).replace(/\p{Cc}/gu, ''), MAX_FILE_NAME_LENGTH);
}

async function runWorker(workerData) {
  const transferList = [workerData.context.fileBytes.buffer];
  const worker = new Worker(WORKER_URL, {
    workerData,
    transferList,
    resourceLimits: RESOURCE_LIMITS,
  });
  try {
    const [reply] = await once(worker, 'message', { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
    return reply;
  } catch (error) {
    if (!['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(error.code)) throw error;
    const { code, message } = createTooLargeError('This file holds too much to take in at once');
    throw new HttpError(413, code, message);
  } finally {
    // This also closes the worker's connections, which rolls back an unfinished import.
    await worker.terminate();
  }
}

/**
 * Runs one of `registerTasks` on the request's file. Reading, replaying and saving all happen in a
 * worker thread with its own connections, so the event loop stays free for other requests.
 */
export async function runRegisterTask(taskName, context) {
  const { pool, changeFeed, businessId, member, now, today, body } = context;
  const { buffer, originalname } = context.request.file;
  const isSmallFile = buffer.length <= MAX_SMALL_FILE_BYTES;
  const queue = isSmallFile ? smallFileQueue : largeFileQueue;
  if (queue.limit.pendingCount >= queue.maxWaitingCount) {
    const message = 'Other registers are being imported just now. Try again in a minute.';
    throw new HttpError(429, 'import_busy', message);
  }
  const { result, refusal, isPublished } = await queue.limit(runWorker, {
    taskName,
    databaseUrl: pool.options.connectionString,
    context: {
      businessId,
      member,
      now,
      today,
      clientId: body.clientId,
      options: body.options ?? {},
      // The bytes move to the worker. A small Buffer may share Node's pool, so it is copied first.
      fileBytes: isSmallFile ? new Uint8Array(buffer) : buffer,
      fileName: cleanFileName(originalname),
    },
  });
  if (isPublished) changeFeed.publish(businessId);
  if (refusal) throw new HttpError(refusal.status, refusal.code, refusal.message);
  return result;
}
