import which from 'which';
import { HttpError } from '../http/errors.js';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LAUNCH_TIMEOUT_MS = 30_000;

/** Returns the path of the executable at `chromiumPath`, or else of Chromium on PATH, or undefined. */
export function findChromium(chromiumPath) {
  const candidates = chromiumPath ? [chromiumPath] : COMMAND_NAMES;
  return candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
}

export async function launchChromium(chromiumPath) {
  const executablePath = findChromium(chromiumPath);
  if (!executablePath) {
    const message =
      'PDF downloads need Chromium on the server, and it was not found. Use Print instead.';
    throw new HttpError(503, 'chromium_missing', message);
  }
  // Imported here, so that a process that renders no PDF does not hold Playwright in memory.
  const { chromium } = await import('playwright-core');
  return chromium.launch({
    executablePath,
    timeout: LAUNCH_TIMEOUT_MS,
    // Hinting snaps glyphs to screen pixels, which spaces printed letters unevenly.
    args: ['--font-render-hinting=none', '--host-resolver-rules=MAP * ~NOTFOUND'],
    // The server handles these signals itself, and closes the browser after its last request.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}
