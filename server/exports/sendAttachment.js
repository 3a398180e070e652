import { pipeline } from 'node:stream/promises';

const IDLE_TIMEOUT_MS = 2 * 60_000;

/** Sends the stream `source` as a download, as fast as the client reads it. */
export async function sendAttachment(response, fileName, source) {
  response.attachment(fileName);
  response.setTimeout(IDLE_TIMEOUT_MS, () => response.destroy());
  try {
    await pipeline(source, response);
  } catch (error) {
    // The client cancelled or stalled, which is no fault of the server.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}
