import { BOOK_VERSION, packAccount, unpackAccount } from '@qistwar/core/book/accountFormat.js';

const KEY_PREFIX = 'book/';
const HEADER_KEY = `${KEY_PREFIX}header`;
const CHUNK_KEY_PREFIX = `${KEY_PREFIX}accounts/`;

// The id's last two hex digits give 256 even chunks, so one payment rewrites 1/256 of the book.
const getChunkKey = (customerId) => CHUNK_KEY_PREFIX + customerId.slice(-2);

/** The offline book of `member` in `storage` (AsyncStorage). */
export function createBookStorage(storage, member) {
  const owner = `${BOOK_VERSION}/${member?.id}/${member?.role}`;

  async function listKeys(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /** Returns null unless the stored book has this format, member and role. */
  async function loadBook() {
    const header = JSON.parse((await storage.getItem(HEADER_KEY)) ?? 'null');
    if (header?.owner !== owner) return null;
    const accounts = new Map();
    const loadChunk = async (key) => {
      for (const packed of JSON.parse(await storage.getItem(key))) {
        accounts.set(packed.customer.id, unpackAccount(packed));
      }
    };
    await Promise.all((await listKeys(CHUNK_KEY_PREFIX)).map(loadChunk));
    return { ...header.book, accounts };
  }

  /** Writes the header and the chunks of `changedIds` in one transaction. */
  async function saveBook({ accounts, ...book }, changedIds) {
    const chunksByKey = new Map([...changedIds].map((id) => [getChunkKey(id), []]));
    for (const [id, account] of accounts)
      chunksByKey.get(getChunkKey(id))?.push(packAccount(account));
    const entries = [[HEADER_KEY, { owner, book }], ...chunksByKey];
    await storage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  }

  async function removeBook() {
    const keys = await listKeys(KEY_PREFIX);
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return { loadBook, saveBook, removeBook };
}
