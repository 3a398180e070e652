import { appendToSpillFile, readFromSpillFile } from './spillFile.js';

// A longer page takes fewer system calls, and makes a read out of order slower.
const RECORDS_PER_PAGE = 16;

/**
 * A list that keeps its records as pages of JSON lines in the spill file, not in memory.
 * Every read returns a copy, so a changed record must be written back with `set`.
 */
export class FileBackedList {
  #pageOffsets = [];
  #pageByteCounts = [];
  #pendingLines = [];
  #length = 0;
  // `set` appends a line instead of rewriting a page, so lines are not in the order of the indexes.
  // Only the positions that differ from their index are stored.
  #linePositions = [];
  #cachedPage = null;

  get length() {
    return this.#length;
  }

  push(record) {
    this.set(this.length, record);
  }

  /** `index` is that of an existing record, or `length`. */
  set(index, record) {
    const position = this.#pageOffsets.length * RECORDS_PER_PAGE + this.#pendingLines.length;
    if (position !== index) this.#linePositions[index] = position;
    if (index === this.#length) this.#length += 1;
    this.#pendingLines.push(JSON.stringify(record));
    if (this.#pendingLines.length === RECORDS_PER_PAGE) this.#writePage();
  }

  get(index) {
    const position = this.#linePositions[index] ?? index;
    const lines = this.#readPage(Math.floor(position / RECORDS_PER_PAGE));
    return JSON.parse(lines[position % RECORDS_PER_PAGE]);
  }

  *[Symbol.iterator]() {
    for (let index = 0; index < this.length; index += 1) yield this.get(index);
  }

  #writePage() {
    const { offset, byteCount } = appendToSpillFile(this.#pendingLines.join('\n'));
    this.#pageOffsets.push(offset);
    this.#pageByteCounts.push(byteCount);
    this.#pendingLines = [];
  }

  #readPage(pageIndex) {
    if (pageIndex === this.#pageOffsets.length) return this.#pendingLines;
    if (this.#cachedPage?.pageIndex !== pageIndex) {
      const text = readFromSpillFile(this.#pageOffsets[pageIndex], this.#pageByteCounts[pageIndex]);
      this.#cachedPage = { pageIndex, lines: text.split('\n') };
    }
    return this.#cachedPage.lines;
  }
}
