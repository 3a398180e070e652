import { buildCustomerInput, buildPaymentInput } from '../support/inputs.js';
import { signInDevice } from '../support/testDevice.js';
import { createShopOnStartDay } from '../support/testShop.js';
import { createImage } from '../support/uploads.js';

export const ACCESS_TOKEN_EXPIRY_MS = 16 * 60 * 1000;

/** Creates a shop with one standard plan, and a synced device of a new member with `role`. */
export async function createScenario(server, { role = 'staff', planFields, deviceOptions } = {}) {
  const shop = await createShopOnStartDay(server);
  const user = await shop.addMember(role);
  const plan = await shop.addPlan(planFields);
  const device = await signInDevice(server, user, deviceOptions);

  function buildPayment(amount, fields) {
    const body = buildPaymentInput({
      planId: plan.id,
      amount,
      date: server.clock.getToday(),
      ...fields,
    });
    return { path: '/payments', body };
  }

  async function listServerAmounts() {
    const { payments } = await shop.owner.get(`/plans/${plan.id}`);
    return payments.map((payment) => payment.amount);
  }

  async function listHeldAmounts() {
    const { items } = await shop.owner.get('/held-payments');
    return items.map((payment) => payment.amount);
  }

  return {
    shop,
    user,
    plan,
    device,
    buildPayment,
    listServerAmounts,
    listHeldAmounts,
    savePayment: (amount, fields) => device.saveChange(buildPayment(amount, fields)),
    saveCustomer: (fields) =>
      device.saveChange({ path: '/customers', body: buildCustomerInput(fields) }),
    listStatuses: () => device.getOutboxItems().map((item) => item.status),
    readBalance: async () => (await device.read('/customers')).items[0].balance,
  };
}

export async function createLocalPhoto() {
  return `data:image/jpeg;base64,${(await createImage().jpeg().toBuffer()).toString('base64')}`;
}
