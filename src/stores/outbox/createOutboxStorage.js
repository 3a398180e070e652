import omit from 'lodash/omit.js';
import { listLocalPhotoFields } from '../../services/photoUploads.js';
import { OPERATIONS } from './operations/index.js';
import { OUTBOX_VERSION } from './outboxItem.js';

/** Returns null for a value that this version cannot read, which is then left in storage as it is. */
function parseItem(json) {
  try {
    const item = JSON.parse(json);
    return item.version === OUTBOX_VERSION && item.op in OPERATIONS ? item : null;
  } catch {
    return null;
  }
}

/**
 * One user's Outbox items in `storage` (AsyncStorage). Each item has its own key, so that two browser
 * tabs never overwrite each other. Each photo has one too, because Android limits a value to 2 MB.
 */
export function createOutboxStorage(storage, userId) {
  const getItemKey = (id) => `outbox/${userId}/${id}`;
  const getPhotoKey = (id, field) => `outboxPhoto/${userId}/${id}/${field}`;

  async function listKeys(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function loadPhotos({ photoFields, ...item }) {
    for (const field of photoFields) {
      item.payload[field] = await storage.getItem(getPhotoKey(item.id, field));
    }
    return item;
  }

  async function loadItems() {
    const keys = await listKeys(getItemKey(''));
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    return Promise.all(values.map(parseItem).filter(Boolean).map(loadPhotos));
  }

  /** The photos are written first, so that a stored item never lacks one. */
  async function saveItem(item) {
    const photoFields = listLocalPhotoFields(item.payload);
    for (const field of photoFields) {
      await storage.setItem(getPhotoKey(item.id, field), item.payload[field]);
    }
    const payload = omit(item.payload, photoFields);
    await storage.setItem(getItemKey(item.id), JSON.stringify({ ...item, payload, photoFields }));
  }

  /** Changes only the given fields, and leaves an item that another tab has removed absent. */
  async function updateItem(id, changes) {
    const item = parseItem(await storage.getItem(getItemKey(id)));
    if (item) await storage.setItem(getItemKey(id), JSON.stringify({ ...item, ...changes }));
  }

  async function removeItem(id) {
    await storage.multiRemove([getItemKey(id), ...(await listKeys(getPhotoKey(id, '')))]);
  }

  return { loadItems, saveItem, updateItem, removeItem };
}
