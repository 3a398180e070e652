import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { BatchingZipStream } from './BatchingZipStream.js';

// A ZIP's directory stays in memory until its end, so the number of entries in one is limited.
const MAX_ENTRY_COUNT = 5000;

const writeEntry = promisify(BatchingZipStream.prototype.entry);

function startZipStream(appendEntries) {
  const zip = new BatchingZipStream();
  appendEntries(zip)
    .then(() => zip.finish())
    .catch((error) => zip.destroy(error));
  return zip;
}

/**
 * Returns a ZIP stream of `entries`, an async iterator of `{ name, content, isCompressed? }` whose
 * `content` is a Buffer or an async iterable. Entries are read only as fast as the stream is.
 * Those after the first `maxEntryCount` go into nested archives: part-2.zip, part-3.zip and so on.
 */
export function createZipStream(entries, modifiedAt, maxEntryCount = MAX_ENTRY_COUNT) {
  let next;

  function appendEntry(zip, { name, content, isCompressed = false }) {
    // zip-stream applies back-pressure to a stream, but not to a Buffer.
    const source = Readable.from(content, { objectMode: false });
    return writeEntry.call(zip, source, { name, date: modifiedAt, store: isCompressed });
  }

  async function appendBatch(zip) {
    for (let entryCount = 0; entryCount < maxEntryCount && !next.done; entryCount += 1) {
      await appendEntry(zip, next.value);
      next = await entries.next();
    }
  }

  return startZipStream(async (zip) => {
    next = await entries.next();
    await appendBatch(zip);
    for (let partNumber = 2; !next.done; partNumber += 1) {
      const content = startZipStream(appendBatch);
      await appendEntry(zip, { name: `part-${partNumber}.zip`, content, isCompressed: true });
    }
  });
}
