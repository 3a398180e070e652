import { createBusinessQueue } from '../http/createBusinessQueue.js';
import { HttpError } from '../http/errors.js';
import { openSnapshot } from './openSnapshot.js';
import { sendAttachment } from './sendAttachment.js';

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
