import { createApiClient } from '../../support/apiClient.js';
import { createShop } from '../../support/testShop.js';
import { uploadPhoto } from '../../support/uploads.js';

// Written out here, and not taken from core/roles.js, so that a mistake there fails the tests.
export const OWNER = ['owner'];
export const COUNTER_ROLES = ['owner', 'staff'];
export const ALL_ROLES = ['owner', 'staff', 'recovery'];
export const SIGNED_IN = [...ALL_ROLES, 'removed'];
export const EVERYONE = [...SIGNED_IN, 'anonymous'];

const MONTHLY_INCOME = 487_654_321;

/**
 * createShop with `callers`, an API client for each name in EVERYONE. The people that its shortcuts
 * add all have the income and the CNIC photo in `sensitiveValues`.
 */
export async function createStaffedShop(server) {
  const shop = await createShop(server);
  const { owner } = shop;
  const [staff, recovery, removed] = await Promise.all(
    ['staff', 'recovery', 'owner'].map((role) => shop.addMember(role)),
  );
  await owner.delete(`/members/${removed.member.id}`);

  const sensitiveFields = { monthlyIncome: MONTHLY_INCOME, cnicFrontUrl: await uploadPhoto(owner) };
  const addCustomer = (fields) => shop.addCustomer({ ...sensitiveFields, ...fields });
  const addGuarantor = () => shop.addGuarantor(sensitiveFields);

  async function addPlan(fields, client) {
    const [customer, guarantor] = await Promise.all([addCustomer(), addGuarantor()]);
    return shop.addPlan(
      { customerId: customer.id, guarantorIds: [guarantor.id], ...fields },
      client,
    );
  }

  return {
    ...shop,
    server,
    today: server.clock.getToday(),
    callers: { owner, staff, recovery, removed, anonymous: createApiClient(server.apiUrl) },
    sensitiveValues: Object.values(sensitiveFields),
    addCustomer,
    addGuarantor,
    addPlan,
  };
}
