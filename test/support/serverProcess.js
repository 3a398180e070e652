import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const START_SCRIPT = fileURLToPath(new URL('../../server/start.sh', import.meta.url));

/** Runs the production entry point with only `settings` and the PostgreSQL login in its environment. */
export function spawnServer(settings) {
  const { PATH, PGUSER, PGPASSWORD } = process.env;
  const child = spawn(START_SCRIPT, {
    env: { PATH, PGUSER, PGPASSWORD, ...settings },
  });
  const outputLines = [];
  const logReader = createInterface(child.stdout).on('line', (line) => outputLines.push(line));
  createInterface(child.stderr).on('line', (line) => outputLines.push(line));
  const exitCode = once(child, 'close').then(([code]) => code);

  /** Resolves with the next log entry that has this `message`, or rejects if the process exits. */
  function waitForLog(message) {
    return new Promise((resolve, reject) => {
      logReader.on('line', (line) => line.includes(message) && resolve(JSON.parse(line)));
      exitCode.then(() => reject(new Error(`The server exited:\n${outputLines.join('\n')}`)));
    });
  }

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  const closeLogPipe = () => child.stdout.destroy();

  return { pid: child.pid, outputLines, exitCode, waitForLog, closeLogPipe, stop };
}

/** Starts the production server on a free loopback port. `settings` needs DATABASE_URL and SMTP_URL. */
export async function startServerProcess(settings) {
  const serverProcess = spawnServer({
    AUTH_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://127.0.0.1',
    MAIL_FROM: 'Qistwar <qistwar@example.test>',
    HOST: '127.0.0.1',
    PORT: '0',
    ...settings,
  });
  const { url } = await serverProcess.waitForLog('Qistwar is listening');
  return { ...serverProcess, url, apiUrl: `${url}/api`, clock: { now: () => new Date() } };
}
