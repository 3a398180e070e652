import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createTooLargeError } from '@qistwar/core/register/limits.js';
import { MINUTE_MS } from '../durations.js';
import { HttpError } from '../http/errors.js';

const PROCESS_URL = new URL('./registerProcess.js', import.meta.url);
export const FILE_PIPE_DESCRIPTOR = 3;
const HEAP_FLAGS = [
  '--max-old-space-size=160',
  '--max-semi-space-size=4',
  '--heap-growing-percent=15',
];
const TASK_TIMEOUT_MS = 5 * MINUTE_MS;
// An owner uploads one file several times within minutes: to preview, correct and import it.
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

// `{ child, timer }`, or null. One idle process is kept, because starting one outlasts a small task.
let idleProcess = null;

const getFilePipe = (child) => child.stdio[FILE_PIPE_DESCRIPTOR];
const killProcess = (child) => child.kill('SIGKILL');
// A failed write means that the child has terminated, which its exit event reports.
const ignoreWriteError = () => {};

async function startProcess() {
  const child = fork(PROCESS_URL, {
    execArgv: HEAP_FLAGS,
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'ipc'],
  });
  // A process that could not start emits an error instead, and may have no pipe.
  await once(child, 'spawn');
  getFilePipe(child).on('error', ignoreWriteError);
  return child;
}

async function acquireProcess() {
  const { child, timer } = idleProcess ?? {};
  idleProcess = null;
  clearTimeout(timer);
  return child?.connected ? child : startProcess();
}

function cacheIdleProcess(child) {
  // An idle process must not keep the server's event loop alive.
  child.unref();
  child.channel.unref();
  getFilePipe(child).unref();
  idleProcess = { child, timer: setTimeout(killProcess, IDLE_TIMEOUT_MS, child).unref() };
}

function createExitError(exitCode, signal) {
  // V8 aborts at the heap limit, and a timeout kills.
  if (signal === 'SIGABRT' || signal === 'SIGKILL') {
    const { code, message } = createTooLargeError('This file holds too much to take in at once');
    return new HttpError(413, code, message);
  }
  return new Error(`Register process exited without a reply: code ${exitCode}, signal ${signal}`);
}

function requestReply(child, task, fileChunks, readTimeoutMs) {
  const readTimer = setTimeout(killProcess, readTimeoutMs, child);
  const taskTimer = setTimeout(killProcess, TASK_TIMEOUT_MS, child);
  return new Promise((resolve, reject) => {
    // Under `node --watch`, the child also sends a message for each module that it loads.
    child.on('message', ({ isFileRead, reply }) => {
      if (isFileRead) clearTimeout(readTimer);
      if (reply) resolve(reply);
    });
    child.on('exit', (exitCode, signal) => reject(createExitError(exitCode, signal)));
    child.on('error', reject);
    child.send(task, ignoreWriteError);
    // In a message, the file would be copied twice in each process.
    for (const chunk of fileChunks.splice(0)) getFilePipe(child).write(chunk);
  }).finally(() => {
    clearTimeout(readTimer);
    clearTimeout(taskTimer);
    for (const eventName of ['message', 'exit', 'error']) child.removeAllListeners(eventName);
  });
}

/**
 * Sends `task` and its file to a registerProcess and returns the reply. The process is killed if it has
 * not read the file within `readTimeoutMs`. Without `reusesProcess` it ends after the task.
 * It empties `fileChunks`, so that the upload can be freed while the task runs.
 */
export async function runInProcess(task, fileChunks, { readTimeoutMs, reusesProcess }) {
  const child = await acquireProcess();
  const reply = await requestReply(child, task, fileChunks, readTimeoutMs);
  if (reusesProcess && child.connected && !child.killed && !idleProcess) cacheIdleProcess(child);
  else killProcess(child);
  return reply;
}
