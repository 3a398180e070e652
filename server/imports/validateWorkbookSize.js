import {
  BYTES_PER_MB,
  createTooLargeError,
  createTooManyRowsError,
  MAX_SHEET_ROWS,
} from '@qistwar/core/register/limits.js';
import { Parse as createZipParser } from 'unzipper-esm';

export const MAX_UNPACKED_MB = 64;

/** Counts the rows with a value in a piece of sheet XML. One cut by the piece's edge may be missed. */
function countFilledRows(chunk) {
  const rows = chunk.toString('latin1').split('</row>').slice(0, -1);
  return rows.filter((row) => /<v>[^<]|<is>/.test(row)).length;
}

function findExcess({ declaredBytes, unpackedBytes, rowCount }) {
  if (rowCount > MAX_SHEET_ROWS) return createTooManyRowsError();
  return Math.max(declaredBytes, unpackedBytes) > MAX_UNPACKED_MB * BYTES_PER_MB
    ? createTooLargeError(`This workbook unpacks to more than ${MAX_UNPACKED_MB} MB`)
    : null;
}

/**
 * Rejects an oversized workbook before read-excel-file unpacks it into buffers, which the process's
 * heap limit does not cover. This pass streams through the same ZIP parser, and counts the real
 * bytes as well because a declared size can be false.
 */
export function validateWorkbookSize(buffer) {
  return new Promise((resolve, reject) => {
    const totals = { declaredBytes: 0, unpackedBytes: 0, rowCount: 0 };
    function checkTotals(entry) {
      const error = findExcess(totals);
      if (!error) return;
      entry.pause();
      reject(error);
    }
    function measureEntry(entry) {
      entry.on('error', reject).on('data', (chunk) => {
        totals.unpackedBytes += chunk.length;
        totals.rowCount += countFilledRows(chunk);
        checkTotals(entry);
      });
      totals.declaredBytes += entry.vars.uncompressedSize;
      checkTotals(entry);
    }
    const parser = createZipParser();
    parser.on('entry', measureEntry).on('error', reject).on('close', resolve).end(buffer);
  });
}
