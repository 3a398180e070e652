import { Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { Parse as createZipParser } from 'unzipper-esm';
import ZipStream from 'zip-stream';

const SHEET_DIRECTORY = 'xl/worksheets/';
const EMPTY_ROW = /<row [^<>]*\/>|<row [^<>]*>(?:<c [^<>]*\/>)*<\/row>/g;
const ERROR_CELL_TYPE = /(<c [^<>]*)t="e"/g;

const cleanRows = (xml) =>
  Buffer.from(xml.replace(EMPTY_ROW, '').replace(ERROR_CELL_TYPE, '$1t="str"'), 'latin1');

// latin1 keeps every byte, also of a UTF-8 character that spans two chunks.
async function* cleanSheet(entry) {
  let xml = '';
  for await (const chunk of entry) {
    xml += chunk.toString('latin1');
    const lastRowIndex = Math.max(xml.lastIndexOf('<row '), 0);
    yield cleanRows(xml.slice(0, lastRowIndex));
    xml = xml.slice(lastRowIndex);
  }
  yield cleanRows(xml);
}

/**
 * Returns the workbook without its empty rows, and with error cells such as #REF! as text.
 * read-excel-file reads an error cell as empty, and takes minutes over the formatted rows that
 * spreadsheets leave at the bottom of a sheet.
 */
export async function cleanWorkbook(buffer) {
  const archive = new ZipStream({ level: 1 });
  const addEntry = promisify(archive.entry.bind(archive));

  async function copyEntries() {
    for await (const entry of createZipParser({ forceStream: true }).end(buffer)) {
      const content = entry.path.startsWith(SHEET_DIRECTORY) ? cleanSheet(entry) : entry;
      if (entry.type === 'Directory') entry.autodrain();
      else await addEntry(Readable.from(content, { objectMode: false }), { name: entry.path });
    }
    archive.finish();
  }

  const [cleanedBuffer] = await Promise.all([readBuffer(archive), copyEntries()]);
  return cleanedBuffer;
}
