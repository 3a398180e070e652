import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findChromium } from '../../server/documents/launchChromium.js';

/** Writes a script into `directory` that starts Chromium and records its process id. */
export async function createChromiumRecorder(directory) {
  const chromiumPath = path.join(directory, 'chromium');
  const pidsPath = path.join(directory, 'chromium-pids');
  const script = `#!/bin/sh\necho $$ >> "${pidsPath}"\nexec "${findChromium(process.env.CHROMIUM_PATH)}" "$@"\n`;
  await writeFile(chromiumPath, script, { mode: 0o700 });
  const readPids = async () => (await readFile(pidsPath, 'utf8')).trim().split('\n').map(Number);
  return { chromiumPath, readPids };
}
