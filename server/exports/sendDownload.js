import { pipeline } from 'node:stream/promises';

const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Streams `source` as an attachment, at the pace at which the client reads it. */
export async function sendDownload(response, fileName, source) {
  response.attachment(fileName);
  response.setTimeout(IDLE_TIMEOUT_MS, () => response.destroy());
  try {
    await pipeline(source, response);
  } catch (error) {
    // The client cancelled or stalled, which is no fault of the server.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}
