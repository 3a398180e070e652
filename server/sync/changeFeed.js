import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import throttle from 'lodash/throttle.js';
import { createNotificationListener } from './notificationListener.js';

const CHANNEL = 'activity';
const NOTIFY_INTERVAL_MS = 100;
const NOTIFY = `SELECT pg_notify('${CHANNEL}', payload) FROM unnest($1::text[]) payload`;

/**
 * Tells the listeners in every server process that a business may have new activity. NOTIFY holds
 * a cluster-wide lock through its commit, so it is batched and sent outside write transactions.
 */
export function createChangeFeed({ pool, logger }) {
  const feedId = randomUUID();
  const emitter = new EventEmitter().setMaxListeners(0);
  const unnotifiedBusinessIds = new Set();
  let isClosed = false;

  function notifyAllListeners() {
    for (const businessId of emitter.eventNames()) emitter.emit(businessId);
  }

  const notificationListener = createNotificationListener({
    pool,
    channel: CHANNEL,
    onConnect: notifyAllListeners,
    onPayload(payload) {
      const [senderId, businessId] = payload.split(' ');
      if (senderId !== feedId) emitter.emit(businessId);
    },
  });

  async function notifyOtherProcesses() {
    const payloads = [...unnotifiedBusinessIds].map((businessId) => `${feedId} ${businessId}`);
    unnotifiedBusinessIds.clear();
    try {
      await pool.query(NOTIFY, [payloads]);
    } catch (error) {
      // The change is committed, so a waiting device gets it with its next poll.
      logger.warn({ code: error.code }, 'NOTIFY failed');
    }
  }

  const scheduleNotify = throttle(notifyOtherProcesses, NOTIFY_INTERVAL_MS);

  /** Call it after the commit. */
  function publish(businessId) {
    emitter.emit(businessId);
    unnotifiedBusinessIds.add(businessId);
    // A request that finishes during shutdown must not leave a timer that outlives the pool.
    if (isClosed) notifyOtherProcesses();
    else scheduleNotify();
  }

  /** Returns the function that unsubscribes. `listener` may also run when nothing has changed. */
  function subscribe(businessId, listener) {
    notificationListener.start();
    emitter.on(businessId, listener);
    return () => emitter.off(businessId, listener);
  }

  /** Notifies every listener, so that waiting polls end, and releases the connection. */
  async function close() {
    isClosed = true;
    notifyAllListeners();
    await Promise.all([scheduleNotify.flush(), notificationListener.stop()]);
  }

  return { publish, subscribe, close, isClosed: () => isClosed };
}
