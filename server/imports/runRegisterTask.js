import { fork } from 'node:child_process';
import { once } from 'node:events';
import { unescape } from 'node:querystring';
import { shortenCell } from '@qistwar/core/register/cells.js';
import { createTooLargeError } from '@qistwar/core/register/limits.js';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../durations.js';
import { HttpError } from '../http/errors.js';

const PROCESS_URL = new URL('./registerProcess.js', import.meta.url);
const HEAP_LIMIT_FLAGS = ['--max-old-space-size=160', '--max-semi-space-size=4'];
const TASK_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_SMALL_FILE_BYTES = 256 * 1024;
const MAX_FILE_NAME_LENGTH = 120;

// One process for each queue bounds the memory in use, and a small file never waits for a large
// one. Waiting uploads stay in memory, hence `maxWaitingCount`.
const smallFileQueue = { limit: pLimit(1), maxWaitingCount: 50 };
const largeFileQueue = { limit: pLimit(1), maxWaitingCount: 3 };

/** React Native's FormData percent-encodes the name. */
function cleanFileName(fileName) {
  return shortenCell(unescape(fileName).replace(/\p{Cc}/gu, ''), MAX_FILE_NAME_LENGTH);
}

async function runProcess(task) {
  const child = fork(PROCESS_URL, {
    execArgv: HEAP_LIMIT_FLAGS,
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: TASK_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  let reply;
  // Under `node --watch`, the child also sends a message for each module that it loads.
  child.on('message', (message) => {
    reply ??= message.reply;
    if (reply) child.kill();
  });
  // A failed send means that the child has died, which its exit reports.
  child.send(task, () => {});
  const [exitCode, signal] = await once(child, 'exit');
  if (reply) return reply;
  // V8 aborts at the heap limit, and the timeout kills.
  if (signal === 'SIGABRT' || signal === 'SIGKILL') {
    const { code, message } = createTooLargeError('This file holds too much to take in at once');
    throw new HttpError(413, code, message);
  }
  throw new Error(`Register process exited without a reply: code ${exitCode}, signal ${signal}`);
}

/**
 * Runs one of `registerTasks` on the request's file. Reading, replaying and saving all happen in a
 * child process with its own connections, so the event loop stays free for other requests. A worker
 * thread is not enough: one large allocation past its heap limit aborts the whole server.
 */
export async function runRegisterTask(taskName, context) {
  const { pool, changeFeed, businessId, member, now, today, body } = context;
  const { buffer, originalname } = context.request.file;
  const queue = buffer.length <= MAX_SMALL_FILE_BYTES ? smallFileQueue : largeFileQueue;
  if (queue.limit.pendingCount >= queue.maxWaitingCount) {
    const message = 'Other registers are being imported just now. Try again in a minute.';
    throw new HttpError(429, 'import_busy', message);
  }
  const { result, refusal, fault, isPublished } = await queue.limit(runProcess, {
    taskName,
    databaseUrl: pool.options.connectionString,
    context: {
      businessId,
      member,
      now,
      today,
      clientId: body.clientId,
      options: body.options ?? {},
      fileBytes: buffer,
      fileName: cleanFileName(originalname),
    },
  });
  if (isPublished) changeFeed.publish(businessId);
  if (fault) throw fault;
  if (refusal) throw new HttpError(refusal.status, refusal.code, refusal.message);
  return result;
}
