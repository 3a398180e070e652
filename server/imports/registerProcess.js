import { once } from 'node:events';
import { createPool } from '../database/createPool.js';
import { convertToHttpError } from '../http/handleError.js';
import { registerTasks } from './registerTasks.js';

// The entry point of the child process that runRegisterTask starts, and ends after its reply.

// If the server dies, exiting closes the connections and so rolls back an unfinished import.
process.on('disconnect', () => process.exit(1));

const [{ taskName, databaseUrl, context }] = await once(process, 'message');
const pool = createPool(databaseUrl);
const reply = { isPublished: false };
// The listeners live in the server, which publishes on this process's behalf.
const changeFeed = { publish: () => Object.assign(reply, { isPublished: true }) };

try {
  reply.result = await registerTasks[taskName]({ ...context, pool, changeFeed });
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
