import sumBy from 'lodash/sumBy.js';
import Papa from 'papaparse';
import { Open } from 'unzipper-esm';

/** Returns the rows of a CSV file as objects keyed by heading. */
export const parseCsv = (content) =>
  Papa.parse(String(content), { header: true, skipEmptyLines: true }).data;

export const sumColumn = (rows, heading) => sumBy(rows, (row) => Number(row[heading]));

/** Returns the contents of a ZIP file's entries, keyed by path. */
export async function extractZip(content) {
  const { files } = await Open.buffer(content);
  return Object.fromEntries(
    await Promise.all(files.map(async (file) => [file.path, await file.buffer()])),
  );
}
