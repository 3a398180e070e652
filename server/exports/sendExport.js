import { pipeline } from 'node:stream/promises';
import { createBusinessQueue } from '../http/createBusinessQueue.js';
import { HttpError } from '../http/errors.js';
import { openSnapshot } from './openSnapshot.js';

const IDLE_TIMEOUT_MS = 2 * 60_000;

function createBusyError() {
  const message = 'Other downloads are running just now. Try again in a minute.';
  return new HttpError(429, 'export_busy', message);
}

// Each running export holds one of the pool's connections.
const enqueueExport = createBusinessQueue({
  concurrency: 3,
  maxCount: 30,
  maxCountPerBusiness: 4,
  createBusyError,
});

async function sendAttachment(response, fileName, source) {
  response.attachment(fileName);
  response.setTimeout(IDLE_TIMEOUT_MS, () => response.destroy());
  try {
    await pipeline(source, response);
  } catch (error) {
    // The client cancelled or stalled, which is no fault of the server.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}

/** Sends the stream that `createSource(snapshot)` returns, as fast as the client reads it. */
export function sendExport({ pool, businessId, response }, fileName, createSource) {
  return enqueueExport(businessId, async () => {
    const snapshot = await openSnapshot(pool);
    try {
      // The client may have disconnected while the export was queued.
      if (!response.destroyed) await sendAttachment(response, fileName, createSource(snapshot));
    } finally {
      snapshot.close();
    }
  });
}
