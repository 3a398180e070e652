import { parentPort, workerData } from 'node:worker_threads';
import { createPool } from '../database/createPool.js';
import { convertToHttpError } from '../http/handleError.js';
import { registerTasks } from './registerTasks.js';

// The entry point of the worker thread that runRegisterTask starts.

const { taskName, databaseUrl, context } = workerData;
const pool = createPool(databaseUrl);
const reply = { isPublished: false };
// The listeners live in the main thread, which publishes on this thread's behalf.
const changeFeed = { publish: () => Object.assign(reply, { isPublished: true }) };

try {
  reply.result = await registerTasks[taskName]({ ...context, pool, changeFeed });
} catch (error) {
  const refusal = convertToHttpError(error);
  if (!refusal) throw error;
  const { status, code, message } = refusal;
  reply.refusal = { status: code === 'too_large' ? 413 : status, code, message };
} finally {
  await pool.end();
}
parentPort.postMessage(reply);
