import { buildCustomerInput, buildGuarantorInput } from '../../support/inputs.js';
import { uploadPhoto } from '../../support/uploads.js';
import { ALL_ROLES, COUNTER_ROLES, OWNER } from './callers.js';

/** Returns a `prepare` function for the path of a new customer followed by `suffix`. */
export const prepareCustomerPath =
  (suffix = '') =>
  async (shop) => ({ path: `/customers/${(await shop.addCustomer()).id}${suffix}` });

async function uploadCnicPhotos({ owner }) {
  return { cnicFrontUrl: await uploadPhoto(owner), cnicBackUrl: await uploadPhoto(owner) };
}

async function prepareGuarantorLink(shop) {
  const [customer, guarantor] = await Promise.all([shop.addCustomer(), shop.addGuarantor()]);
  return { path: `/customers/${customer.id}/guarantors`, body: { guarantorId: guarantor.id } };
}

async function prepareBlacklistEntry(shop) {
  return { body: { customerId: (await shop.addCustomer()).id, reason: 'Left the city' } };
}

export const customerRules = {
  'GET /customers': { allow: ALL_ROLES },
  'GET /customers/count': { allow: ALL_ROLES },
  'GET /customers/:id': {
    allow: ALL_ROLES,
    prepare: async (shop) => ({ path: `/customers/${(await shop.addPlan()).customerId}` }),
  },
  'POST /customers': {
    allow: COUNTER_ROLES,
    prepare: async (shop) => ({ body: buildCustomerInput(await uploadCnicPhotos(shop)) }),
  },
  'PATCH /customers/:id': {
    allow: COUNTER_ROLES,
    prepare: async (shop) => ({
      path: `/customers/${(await shop.addCustomer()).id}`,
      body: await uploadCnicPhotos(shop),
    }),
  },
  'DELETE /customers/:id': { allow: OWNER, prepare: prepareCustomerPath() },
  'GET /cnic-check': {
    allow: COUNTER_ROLES,
    ignoresForeignIds: true,
    prepare: async (shop) => ({ path: `/cnic-check?cnic=${(await shop.addCustomer()).cnic}` }),
  },
  'GET /guarantors': { allow: ALL_ROLES },
  'GET /guarantors/:id': {
    allow: ALL_ROLES,
    prepare: async (shop) => ({ path: `/guarantors/${(await shop.addPlan()).guarantors[0].id}` }),
  },
  'POST /guarantors': {
    allow: COUNTER_ROLES,
    prepare: async (shop) => ({ body: buildGuarantorInput(await uploadCnicPhotos(shop)) }),
  },
  'PATCH /guarantors/:id': {
    allow: COUNTER_ROLES,
    prepare: async (shop) => ({
      path: `/guarantors/${(await shop.addGuarantor()).id}`,
      body: await uploadCnicPhotos(shop),
    }),
  },
  'POST /customers/:id/guarantors': { allow: COUNTER_ROLES, prepare: prepareGuarantorLink },
  'DELETE /customers/:id/guarantors/:guarantorId': {
    allow: COUNTER_ROLES,
    async prepare(shop) {
      const { path, body } = await prepareGuarantorLink(shop);
      await shop.owner.post(path, body);
      return { path: `${path}/${body.guarantorId}` };
    },
  },
  'POST /blacklist': { allow: OWNER, prepare: prepareBlacklistEntry },
  'GET /blacklist': { allow: ALL_ROLES },
  'DELETE /blacklist/:customerId': {
    allow: OWNER,
    async prepare(shop) {
      const { body } = await prepareBlacklistEntry(shop);
      await shop.owner.post('/blacklist', body);
      return { path: `/blacklist/${body.customerId}` };
    },
  },
};
