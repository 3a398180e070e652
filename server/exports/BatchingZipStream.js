import ZipStream from 'zip-stream';

const MIN_OUTPUT_CHUNK_BYTES = 16 * 1024;
// Room for a whole directory, which zip-stream writes without regard to back-pressure.
const MAX_BUFFERED_BYTES = 1024 * 1024;

/**
 * zip-stream writes each header field as a Buffer of its own, about 90,000 at once for a directory
 * of 5,000 entries. Joining them as they are written keeps them from queueing in memory.
 */
export class BatchingZipStream extends ZipStream {
  #chunks = [];
  #byteCount = 0;

  constructor() {
    super({ readableHighWaterMark: MAX_BUFFERED_BYTES });
  }

  _transform(chunk, _encoding, callback) {
    this.#chunks.push(chunk);
    this.#byteCount += chunk.length;
    if (this.#byteCount < MIN_OUTPUT_CHUNK_BYTES) callback();
    else this._flush(callback);
  }

  _flush(callback) {
    const batch = Buffer.concat(this.#chunks);
    this.#chunks = [];
    this.#byteCount = 0;
    callback(null, batch);
  }
}
