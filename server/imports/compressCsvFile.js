import { buffer as readBuffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { BYTE_ORDER_MARK, formatCsvRows } from '../exports/csv.js';
import { iterateBatches } from './iterateBatches.js';

const BATCH_SIZE = 50;

function* iterateCsvChunks(rows) {
  yield BYTE_ORDER_MARK;
  for (const batch of iterateBatches(rows, BATCH_SIZE)) yield formatCsvRows(batch);
}

/** Returns an iterable of rows as a gzipped CSV file, without ever holding the whole text. */
export const compressCsvFile = (rows) => pipeline(iterateCsvChunks(rows), createGzip(), readBuffer);
