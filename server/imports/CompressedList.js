import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

// A longer page compresses better, and makes a read out of order slower.
const RECORDS_PER_PAGE = 32;

// A page is a string, not a Buffer, so that it counts towards the process's heap limit.
const compressPage = (lines) =>
  deflateRawSync(lines.join('\n'), { level: constants.Z_BEST_SPEED }).toString('latin1');

const decompressPage = (page) => inflateRawSync(Buffer.from(page, 'latin1')).toString().split('\n');

/**
 * A list that keeps its records as compressed JSON, in a fraction of the memory of objects.
 * Every read returns a copy, so a changed record must be written back with `set`.
 */
export class CompressedList {
  #pages = [];
  #pendingLines = [];
  // `set` appends a line instead of rewriting a page, so lines are not in the order of the indexes.
  #linePositions = [];
  #cachedPage = null;

  get length() {
    return this.#linePositions.length;
  }

  push(record) {
    this.set(this.length, record);
  }

  /** `index` is that of an existing record, or `length`. */
  set(index, record) {
    this.#linePositions[index] = this.#pages.length * RECORDS_PER_PAGE + this.#pendingLines.length;
    this.#pendingLines.push(JSON.stringify(record));
    if (this.#pendingLines.length < RECORDS_PER_PAGE) return;
    this.#pages.push(compressPage(this.#pendingLines));
    this.#pendingLines = [];
  }

  get(index) {
    const position = this.#linePositions[index];
    const lines = this.#readPage(Math.floor(position / RECORDS_PER_PAGE));
    return JSON.parse(lines[position % RECORDS_PER_PAGE]);
  }

  *[Symbol.iterator]() {
    for (let index = 0; index < this.length; index += 1) yield this.get(index);
  }

  #readPage(pageIndex) {
    if (pageIndex === this.#pages.length) return this.#pendingLines;
    if (this.#cachedPage?.pageIndex !== pageIndex) {
      this.#cachedPage = { pageIndex, lines: decompressPage(this.#pages[pageIndex]) };
    }
    return this.#cachedPage.lines;
  }
}
