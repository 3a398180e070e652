import { randomUUID } from 'node:crypto';
import { addDays } from '@qistwar/core/days.js';

const SETTLEMENT_DAYS_AGO = [90, 60, 30, 14, 7, 2];

/** The team settles its cash now and then. Today the agent's part hand-over awaits the owner. */
export function scheduleCash(shop) {
  async function handOver(login, fraction) {
    const [{ inHand }] = (await shop.request(login, 'GET', '/cash')).items;
    const amount = Math.floor(inHand * fraction);
    return (
      amount > 0 && shop.request(login, 'POST', '/handovers', { clientId: randomUUID(), amount })
    );
  }

  async function settleCash() {
    for (const login of ['staff', 'recovery']) {
      const handover = await handOver(login, 1);
      if (handover) await shop.request('owner', 'POST', `/handovers/${handover.id}/confirm`);
    }
    const { items } = await shop.request('owner', 'GET', '/cash/entries?unverified=true&limit=200');
    for (const { id } of items) await shop.request('owner', 'POST', `/cash/entries/${id}/verify`);
  }

  for (const dayCount of SETTLEMENT_DAYS_AGO)
    shop.schedule(addDays(shop.today, -dayCount), settleCash);
  shop.schedule(shop.today, () => handOver('recovery', 0.5));
}
