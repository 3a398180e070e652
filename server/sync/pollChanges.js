import { getBusinessDay } from '@qistwar/core/days.js';
import { authorizeRequest } from '../http/createApiRouter.js';
import { readChanges } from './readChanges.js';

/**
 * Watches a business until the poll's time is up, the client leaves or the server closes.
 * `waitForChange()` resolves true if there was activity since its last call, and false at the end.
 */
function watchBusiness({ changeFeed, businessId, query, response }) {
  let hasActivity = false;
  let isEnded = false;
  let resolveWait = () => {};

  const unsubscribe = changeFeed.subscribe(businessId, () => {
    hasActivity = true;
    resolveWait();
  });
  const timer = setTimeout(end, query.wait * 1000);
  response.once('close', end);

  function end() {
    isEnded = true;
    clearTimeout(timer);
    unsubscribe();
    resolveWait();
  }

  const isWatching = () => !isEnded && !changeFeed.isClosed();

  async function waitForChange() {
    if (isWatching() && !hasActivity) {
      await new Promise((resolve) => {
        resolveWait = resolve;
      });
    }
    hasActivity = false;
    return isWatching();
  }

  return { waitForChange, end };
}

/** While the poll waited, the member may have been removed or signed out, or the day changed. */
async function renewContext(context) {
  const { member } = await authorizeRequest('viewAccounts', context.request, context);
  const today = getBusinessDay(context.clock.now());
  return { ...context, member, businessId: member.businessId, today };
}

/** GET /sync/changes. A waiting poll holds no database connection. */
export async function pollChanges(context) {
  if (context.query.wait === 0) return readChanges(context);
  // Watching starts before the first read, so that a write between the two is not missed.
  const watcher = watchBusiness(context);
  try {
    let changes = await readChanges(context);
    while (changes.cursor === context.query.since && (await watcher.waitForChange())) {
      changes = await readChanges(await renewContext(context));
    }
    return changes;
  } finally {
    watcher.end();
  }
}
