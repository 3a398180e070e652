import { crc32 } from 'node:zlib';
import { BYTES_PER_MB, createTooLargeError } from '@qistwar/core/register/limits.js';
import { fromBufferPromise as openZipFile } from 'yauzl';

const MAX_UNPACKED_MB = 64;

/**
 * Opens the ZIP container of a workbook. Returns `hasPart(path)`, and `readPart(path)`, which yields a
 * part's bytes.
 */
export async function openPackage(buffer) {
  const zipFile = await openZipFile(buffer);
  const entryByPath = new Map();
  let unpackedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    // yauzl fails the stream of an entry that exceeds its declared size.
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_MB * BYTES_PER_MB) {
      throw createTooLargeError(`This workbook unpacks to more than ${MAX_UNPACKED_MB} MB`);
    }
    entryByPath.set(`/${entry.fileName}`, entry);
  }

  async function* readPart(path) {
    const entry = entryByPath.get(path);
    if (!entry) throw new Error(`Part ${path} is missing`);
    let checksum = 0;
    for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error(`Part ${path} fails its CRC-32 check`);
  }

  return { hasPart: (path) => entryByPath.has(path), readPart };
}
