import { isRefusal } from '../../services/apiError.js';
import { getBackoffDelayMs } from '../../services/backoff.js';
import { uploadLocalPhotos } from '../../services/photoUploads.js';
import { OPERATIONS } from './operations/index.js';
import { isSendable } from './outboxItem.js';

const MIN_RESUME_INTERVAL_MS = 10_000;

/**
 * Sends the items of `queue` in order. A refusal stops only its item. Any other failure stops the
 * run, which is repeated with backoff. `submissions` is told the outcomes that forms wait for.
 */
export function createOutboxSender({ queue, submissions, request, uploadPhoto, clock, onSaved }) {
  let activeRun = null;
  let failureCount = 0;
  let resumedAt = null;
  let cancelRetry = null;
  let isStopped = false;

  async function sendQueuedItem({ id, op, payload }) {
    const { path, holdPath } = OPERATIONS[op];
    try {
      const body = await uploadLocalPhotos(payload, uploadPhoto);
      const record = await request({ method: 'post', path, body });
      await queue.updateItem(id, { status: 'sent', isSubmitting: false, lastError: null });
      await onSaved();
      submissions.resolve(id, record);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (await submissions.reject(id, error)) return;
      await queue.updateItem(id, {
        status: holdPath ? 'holding' : 'refused',
        lastError: error.message,
        refusal: error.message,
      });
    }
  }

  async function sendItemForReview({ id, op, payload, businessId, refusal }) {
    try {
      const body = { ...payload, businessId, reason: refusal };
      const { status } = await request({ method: 'post', path: OPERATIONS[op].holdPath, body });
      // `recorded` means that an earlier attempt, whose response was lost, had been saved.
      await queue.updateItem(id, { status: status === 'recorded' ? 'sent' : 'held' });
      await onSaved();
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await queue.updateItem(id, {
        status: 'refused',
        lastError: error.message,
        refusal: error.message,
      });
    }
  }

  /** Returns false if the item has to be tried again later. */
  async function attemptItem(item) {
    await queue.updateItem(item.id, { attempts: item.attempts + 1 });
    try {
      await (item.status === 'holding' ? sendItemForReview(item) : sendQueuedItem(item));
      failureCount = 0;
      resumedAt = null;
      return true;
    } catch (error) {
      await queue.updateItem(item.id, { lastError: error.message });
      failureCount += 1;
      return false;
    }
  }

  const findNextItem = () => (isStopped ? undefined : queue.getItems().find(isSendable));

  async function runQueue() {
    let item = findNextItem();
    while (item && (await attemptItem(item))) item = findNextItem();
    activeRun = null;
    if (!item || isStopped) return;
    cancelRetry = clock.schedule(sendItems, getBackoffDelayMs(failureCount));
    await submissions.releaseAll();
  }

  /** Starts a run now unless one is active, and resolves when it ends. It never rejects. */
  async function sendItems() {
    cancelRetry?.();
    if (!activeRun && findNextItem()) activeRun = runQueue();
    await activeRun;
  }

  /**
   * sendItems, for a connection that has returned. It returns after each attempt while only this
   * request fails, so without the interval there would be no backoff.
   */
  async function resumeSending() {
    if (resumedAt && clock.now() - resumedAt < MIN_RESUME_INTERVAL_MS) return;
    if (failureCount > 0) resumedAt = clock.now();
    await sendItems();
  }

  function stop() {
    isStopped = true;
    cancelRetry?.();
  }

  return { sendItems, resumeSending, stop };
}
