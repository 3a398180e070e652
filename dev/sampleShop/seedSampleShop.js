import { scheduleAccounts } from './accounts.js';
import { scheduleCash } from './cash.js';
import { scheduleRecovery } from './recovery.js';
import { createShopTimeline } from './shopTimeline.js';
import { scheduleTeam } from './team.js';

/** Each topic schedules its own requests. On any one day they run in this order. */
const TOPICS = [scheduleTeam, scheduleAccounts, scheduleRecovery, scheduleCash];

/** Creates the sample shop through the API at `apiUrl`, whose server reads the time from `clock`. */
export async function seedSampleShop({ apiUrl, clock }) {
  const shop = createShopTimeline({ apiUrl, clock });
  for (const scheduleTopic of TOPICS) scheduleTopic(shop);
  await shop.runSchedule();
  await shop.request('owner', 'POST', '/sync/overdue-check');
}
