import { parseInput } from '@qistwar/core/schemas/parseInput.js';
import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';
import { ApiError } from '../../services/apiError.js';
import { createMutex } from '../../services/createMutex.js';
import { listLocalPhotoFields } from '../../services/photoUploads.js';
import { createOutboxQueue } from './createOutboxQueue.js';
import { createOutboxSender } from './createOutboxSender.js';
import { createSubmissions } from './createSubmissions.js';
import { OPERATIONS } from './operations/index.js';
import { buildLocalRecord, canDiscard, OUTBOX_VERSION } from './outboxItem.js';

const REMOVED_MEMBER_REASON = 'The member who took it was no longer in the team when it was sent.';
const STORAGE_FULL_ERROR = {
  code: 'storage_full',
  message:
    'Not saved: there is no space on this device to keep it. Connect to the internet and save again.',
};
const CONFLICT_ERROR = {
  status: 409,
  code: 'client_id_conflict',
  message: 'This entry was already saved with different details.',
};

function countPhotoCharacters({ payload }) {
  return sumBy(listLocalPhotoFields(payload), (field) => payload[field].length);
}

/**
 * The changes of `user` that the server has not confirmed. `member` is null for a user with no
 * business. `retryWithFreedStorage(write)` runs `write` with the offline book out of storage, and
 * `onSaved` runs after the server has taken an item.
 */
export function createOutbox(options) {
  const { storage, user, member, clock, limits, isOnline, retryWithFreedStorage } = options;
  const businessId = member?.businessId;
  const queue = createOutboxQueue({ storage, userId: user?.id, businessId });
  const submissions = createSubmissions({ queue, clock });
  const sender = createOutboxSender({ ...options, queue, submissions });
  const runExclusive = createMutex();

  async function removeItems(predicate) {
    for (const { id } of queue.getItems().filter(predicate)) await queue.removeItem(id);
  }

  /** Of a business that the user has left, only the payments can still be sent, and only for review. */
  async function settleFormerBusinessItems() {
    const isFormer = (item) => item.businessId !== businessId;
    await removeItems(
      (item) => isFormer(item) && (!OPERATIONS[item.op].holdPath || item.status === 'sent'),
    );
    for (const { id, status } of queue.getItems().filter(isFormer)) {
      if (status === 'queued')
        await queue.updateItem(id, { status: 'holding', refusal: REMOVED_MEMBER_REASON });
    }
  }

  function exceedsPhotoLimit(item) {
    const otherItems = queue.getItems().filter(({ id }) => id !== item.id);
    const freeCharacters =
      limits.maxOutboxPhotoCharacters - sumBy(otherItems, countPhotoCharacters);
    return countPhotoCharacters(item) > Math.max(0, freeCharacters);
  }

  async function storeItem(item) {
    if (exceedsPhotoLimit(item)) throw new ApiError(STORAGE_FULL_ERROR);
    const addItem = () => queue.addItem(item);
    try {
      await addItem().catch(() => retryWithFreedStorage(addItem));
    } catch {
      throw new ApiError(STORAGE_FULL_ERROR);
    }
  }

  function buildItem({ op }, payload, label) {
    return {
      version: OUTBOX_VERSION,
      id: payload.clientId,
      op,
      payload,
      businessId,
      label: label ?? payload.name ?? null,
      createdAt: clock.now().toISOString(),
      status: 'queued',
      isSubmitting: isOnline(),
      attempts: 0,
      lastError: null,
      refusal: null,
    };
  }

  /** Returns `{ outcome }`, a promise for the server's record if the form should wait for it. */
  async function enqueueItem(item) {
    const earlierItem = queue.findItem(item.id);
    const isCorrection = earlierItem?.status === 'refused' && canDiscard(earlierItem, businessId);
    if (earlierItem && !isCorrection) {
      if (!isEqual(earlierItem.payload, item.payload)) throw new ApiError(CONFLICT_ERROR);
      await submissions.release(item.id);
      return { outcome: null };
    }
    await storeItem(item);
    return { outcome: item.isSubmitting ? submissions.waitForOutcome(item.id, earlierItem) : null };
  }

  /** Stores a change and then sends it. Returns the server's record, or else a provisional one. */
  async function submitChange(operation, body, label) {
    const item = buildItem(operation, parseInput(operation.schema, body), label);
    const { outcome } = await runExclusive(() => enqueueItem(item));
    sender.sendItems();
    return (await outcome) ?? buildLocalRecord(item, member);
  }

  async function retryItem(id) {
    if (queue.findItem(id)?.status === 'refused') await queue.updateItem(id, { status: 'queued' });
    await sender.sendItems();
  }

  async function open() {
    await queue.loadItems();
    await settleFormerBusinessItems();
  }

  /** Sends what is waiting, including what another tab has queued. */
  async function sendAll() {
    await queue.reloadItems();
    await sender.sendItems();
  }

  async function close() {
    sender.stop();
    await submissions.releaseAll();
    await removeItems((item) => item.status === 'sent');
  }

  return {
    store: queue.store,
    getItems: queue.getItems,
    open,
    close,
    sendAll,
    resumeSending: () => queue.reloadItems().then(sender.resumeSending),
    retryItem,
    submitChange,
    discardItem: (id) => removeItems((item) => item.id === id && canDiscard(item, businessId)),
    removeSentItems: (ids) =>
      removeItems((item) => item.status === 'sent' && ids.includes(item.id)),
  };
}
