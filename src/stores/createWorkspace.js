import { correctDeviceTime } from '@qistwar/core/clockCorrection.js';
import noop from 'lodash/noop.js';
import { createCanceledError } from '../services/apiError.js';
import { createPhotoUploader, uploadLocalPhotos } from '../services/photoUploads.js';
import { createLiveUpdates } from './book/createLiveUpdates.js';
import { createOfflineBook } from './book/createOfflineBook.js';
import { createSyncEngine } from './book/createSyncEngine.js';
import { createQueryCache } from './createQueryCache.js';
import { createQueryResults } from './createQueryResults.js';
import { createOutbox } from './outbox/createOutbox.js';
import { findOperation } from './outbox/operations/index.js';

const WRITE_TIMEOUT_MS = 30_000;
const FIRST_RECONNECT_DELAY_MS = 1000;

/**
 * Everything that a device holds for the session's present user, membership and role. It is
 * replaced when one of them changes, so nothing passes from one user to the next.
 */
export function createWorkspace(dependencies) {
  const { api, session, cacheStorage, outboxStorage, createPhotoPart, limits } = dependencies;
  const deviceClock = dependencies.clock;
  const clock = { ...deviceClock, now: getCorrectedTime };
  const { user, member } = session.store.getState();
  let isClosed = false;
  let opening = null;
  let unsubscribeFromApi = noop;

  /** After `close`, the API client may hold another user's token, so nothing more is sent. */
  async function request(options) {
    if (isClosed) throw createCanceledError();
    const headers = { ...options.headers, ...(member && { 'X-Business-Id': member.businessId }) };
    return api.request({ ...options, headers });
  }

  function getCorrectedTime() {
    const deviceMs = deviceClock.now().getTime();
    return new Date(correctDeviceTime(deviceMs, offlineBook.getBook()?.clockSample));
  }

  const uploadPhoto = createPhotoUploader({ request, createPhotoPart });
  const offlineBook = createOfflineBook({ storage: cacheStorage, member, clock, limits });
  const outbox = createOutbox({
    storage: outboxStorage,
    user,
    member,
    clock,
    limits,
    request,
    uploadPhoto,
    isOnline: () => api.store.getState().isOnline,
    retryWithFreedStorage: offlineBook.retryWithFreedStorage,
    onSaved: handleItemSaved,
  });
  const getOutboxRevision = () => outbox.store.getState().revision;
  const queryCache = createQueryCache({ request, getOutboxRevision, clock });
  const queryResults = createQueryResults({ api, queryCache, offlineBook, outbox, member });
  const syncEngine = createSyncEngine({
    request,
    offlineBook,
    outbox,
    clock,
    deviceClock,
    onPage: handleSyncPage,
  });
  const liveUpdates = createLiveUpdates({ syncEngine, clock });

  async function handleItemSaved() {
    await outbox.removeSentItems(offlineBook.getBook()?.recordedClientIds ?? []);
    queryCache.invalidateAfterOwnChange();
  }

  async function handleSyncPage({ more, profileChanged }) {
    if (!more) queryCache.invalidateAll();
    if (profileChanged && !isClosed) await session.reloadProfile();
  }

  const sendOutbox = () => opening.then(outbox.sendAll).catch(noop);

  /** Tries the server now, without waiting for a backoff to end. */
  function reconnect() {
    liveUpdates.restart();
    return sendOutbox();
  }

  function handleApiChange({ isOnline }, previous) {
    if (isOnline === previous.isOnline) return;
    if (isOnline) {
      queryCache.invalidateAll();
      liveUpdates.restart();
      opening.then(outbox.resumeSending).catch(noop);
    } else {
      liveUpdates.restart(FIRST_RECONNECT_DELAY_MS);
    }
  }

  async function sendChange({ body, ...options }) {
    const uploadedBody = await uploadLocalPhotos(body, uploadPhoto);
    const record = await request({ timeout: WRITE_TIMEOUT_MS, ...options, body: uploadedBody });
    queryCache.invalidateAll();
    return record;
  }

  async function saveChange({ method = 'post', label, ...options }) {
    const change = { method, ...options };
    const operation = findOperation(method, change.path);
    if (!operation) return sendChange(change);
    await opening;
    try {
      return await outbox.submitChange(operation, change.body, label);
    } catch (outboxError) {
      if (outboxError.code !== 'storage_full') throw outboxError;
      // With a connection, a full device can still save.
      return sendChange(change).catch((error) => {
        throw error.isOffline ? outboxError : error;
      });
    }
  }

  /** Follows the server and sends the Outbox until the returned function is called. */
  function startSync() {
    let isStopped = false;
    opening.then(() => !isStopped && !isClosed && liveUpdates.start());
    sendOutbox();
    return () => {
      isStopped = true;
      liveUpdates.stop();
    };
  }

  /** The accounts that the check changes arrive through the change feed. */
  function requestOverdueCheck() {
    request({ method: 'post', path: '/sync/overdue-check', timeout: WRITE_TIMEOUT_MS }).catch(noop);
  }

  /** `previousClosed` resolves when the previous workspace has finished with the storage. */
  function open(previousClosed) {
    unsubscribeFromApi = api.store.subscribe(handleApiChange);
    // The Outbox is loaded first, so that the book is never shown without its pending changes. If
    // that read fails, sendAll reads the items again.
    opening = previousClosed.then(outbox.open).catch(noop).then(offlineBook.open);
    sendOutbox();
  }

  async function close() {
    isClosed = true;
    unsubscribeFromApi();
    liveUpdates.stop();
    await opening;
    await Promise.all([outbox.close(), offlineBook.close()]);
  }

  return {
    clock,
    queryCache,
    queryResults,
    offlineBook,
    outbox,
    saveChange,
    pullChanges: () => opening.then(() => syncEngine.pullChanges()),
    startSync,
    reconnect,
    requestOverdueCheck,
    open,
    waitUntilOpen: () => opening,
    close,
  };
}
