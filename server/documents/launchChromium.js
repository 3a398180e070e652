import which from 'which';
import { HttpError } from '../http/errors.js';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const COMMAND_TIMEOUT_MS = 30_000;
const CHROMIUM_FLAGS = [
  // The sandbox does not start under root or in most containers.
  '--no-sandbox',
  '--host-resolver-rules=MAP * ~NOTFOUND',
  // Hinting snaps glyphs to screen pixels, which spaces printed letters unevenly.
  '--font-render-hinting=none',
];

/** Returns the path of the executable at `chromiumPath`, or else of Chromium on PATH, or undefined. */
export function findChromium(chromiumPath) {
  const candidates = chromiumPath ? [chromiumPath] : COMMAND_NAMES;
  return candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
}

/** Aborting `signal` kills the browser's processes. */
export async function launchChromium(chromiumPath, signal) {
  const executablePath = findChromium(chromiumPath);
  if (!executablePath) {
    const message =
      'PDF downloads need Chromium on the server, and it was not found. Use Print instead.';
    throw new HttpError(503, 'chromium_missing', message);
  }
  // Imported here, so that a process that renders no PDF does not hold Puppeteer in memory.
  const { launch } = await import('puppeteer-core');
  return launch({
    executablePath,
    signal,
    args: CHROMIUM_FLAGS,
    // Any local user could connect to a debugging port. A pipe also ends Chromium with the server.
    pipe: true,
    timeout: COMMAND_TIMEOUT_MS,
    protocolTimeout: COMMAND_TIMEOUT_MS,
    // The server handles these signals itself, and closes the browser after its last request.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}
