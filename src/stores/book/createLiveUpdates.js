import { MAX_WAIT_SECONDS } from '@qistwar/core/schemas/sync.js';
import { getBackoffDelayMs } from '../../services/backoff.js';

// In a busy shop, the changes made during this pause arrive as one page.
const POLL_INTERVAL_MS = 200;

/** Runs the long poll between `start()` and `stop()`. */
export function createLiveUpdates({ syncEngine, clock }) {
  // Null while stopped.
  let cancelPoll = null;

  function schedulePoll({ delayMs, wait = 0, failureCount = 0 }) {
    const controller = new AbortController();
    const cancelTimer = clock.schedule(() => poll(wait, failureCount, controller.signal), delayMs);
    cancelPoll = () => {
      cancelTimer();
      controller.abort();
    };
  }

  async function poll(wait, failureCount, signal) {
    let nextPoll;
    try {
      await syncEngine.pullChanges({ wait, signal });
      nextPoll = { delayMs: POLL_INTERVAL_MS, wait: MAX_WAIT_SECONDS };
    } catch {
      // The next poll does not wait, so that its response shows at once that the server is back.
      nextPoll = { delayMs: getBackoffDelayMs(failureCount + 1), failureCount: failureCount + 1 };
    }
    if (!signal.aborted) schedulePoll(nextPoll);
  }

  function stop() {
    cancelPoll?.();
    cancelPoll = null;
  }

  function start(delayMs = 0) {
    stop();
    schedulePoll({ delayMs });
  }

  /** Replaces the running poll, whose connection may be dead after a change of network. */
  function restart(delayMs) {
    if (cancelPoll) start(delayMs);
  }

  return { start, stop, restart };
}
