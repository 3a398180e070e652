import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const VERIFY_SCRIPT = fileURLToPath(new URL('../../server/verify/start.js', import.meta.url));

/** Runs the script behind `npm run verify-books`. Returns `{ exitCode, output }`. */
export function runVerifyBooks(databaseUrl) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return new Promise((resolve) => {
    const child = execFile(process.execPath, [VERIFY_SCRIPT], { env }, (_error, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, output: stdout + stderr }),
    );
  });
}
