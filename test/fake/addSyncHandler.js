import { packAccount } from '@qistwar/core/book/accountFormat.js';
import { encodeColumns } from '@qistwar/core/book/columns.js';
import sumBy from 'lodash/sumBy.js';
import { presentPlans } from './presenters.js';
import { buildBook } from './recoveryRoutes.js';

/** Returns the whole book as one page, which is a valid response to any cursor. */
function buildRebuildPage(context, cursor) {
  const { shop, query, now, today } = context;
  const { accounts, members } = buildBook(context);
  const payments = presentPlans(context).flatMap((plan) => plan.payments);
  const clientIds = [...shop.customers, ...shop.reminders, ...shop.visits, ...payments].map(
    (record) => record.clientId,
  );
  return {
    cursor,
    more: false,
    rebuild: true,
    truncated: false,
    profileChanged: false,
    accounts: encodeColumns(JSON.parse(JSON.stringify([...accounts.values()].map(packAccount)))),
    removed: [],
    collected: {
      date: today,
      amount: sumBy(payments, ({ date, amount }) => (date === today ? amount : 0)),
    },
    recordedClientIds: clientIds.filter((clientId) => query.clientIds?.includes(clientId)),
    members,
    serverTime: now,
  };
}

/** Makes the fake `api` serve the offline book, with a long poll that ends at the next write. */
export function addSyncHandler(api) {
  api.addHandler('get', '/sync/changes', async (context) => {
    const { since, wait } = context.query;
    if (since === String(api.getWriteCount()) && wait !== '0') await api.waitForWrite();
    return buildRebuildPage(context, String(api.getWriteCount()));
  });
}
