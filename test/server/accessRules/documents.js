import { uploadPhoto } from '../../support/uploads.js';
import { ALL_ROLES, COUNTER_ROLES } from './callers.js';
import { prepareCustomerPath } from './customers.js';
import { filterByPlan } from './plans.js';

const addAgreementPath = async (shop) => `/agreements/${(await shop.addPlan()).agreement.id}`;

const prepareAgreementPath = (suffix) => async (shop) => ({
  path: (await addAgreementPath(shop)) + suffix,
});

const preparePaidPlanPath = (suffix) => async (shop) => {
  const plan = await shop.addPlan();
  await shop.addPayment(plan, plan.balance);
  return { path: `/plans/${plan.id}${suffix}` };
};

export const documentRules = {
  'GET /agreements': { allow: COUNTER_ROLES, ...filterByPlan('/agreements') },
  'GET /agreements/:id': { allow: COUNTER_ROLES, prepare: prepareAgreementPath('') },
  'GET /agreements/:id/html': { allow: COUNTER_ROLES, prepare: prepareAgreementPath('/html') },
  'GET /agreements/:id/pdf': { allow: COUNTER_ROLES, prepare: prepareAgreementPath('/pdf') },
  'POST /agreements/:id/refresh': {
    allow: COUNTER_ROLES,
    prepare: prepareAgreementPath('/refresh'),
  },
  'POST /agreements/:id/sign': {
    allow: COUNTER_ROLES,
    prepare: async (shop) => ({
      path: `${await addAgreementPath(shop)}/sign`,
      body: { signedPhotoUrl: await uploadPhoto(shop.owner) },
    }),
  },
  'GET /customers/:id/statement': { allow: ALL_ROLES, prepare: prepareCustomerPath('/statement') },
  'GET /customers/:id/statement/pdf': {
    allow: ALL_ROLES,
    prepare: prepareCustomerPath('/statement/pdf'),
  },
  'GET /plans/:id/clearance-letter': {
    allow: ALL_ROLES,
    prepare: preparePaidPlanPath('/clearance-letter'),
  },
  'GET /plans/:id/clearance-letter/pdf': {
    allow: ALL_ROLES,
    prepare: preparePaidPlanPath('/clearance-letter/pdf'),
  },
  'GET /logos/:id': {
    allow: ALL_ROLES,
    async prepare({ owner }) {
      const { logoUrl } = await owner.patch('/business', { logoUrl: await uploadPhoto(owner) });
      return { path: logoUrl.replace('/files/', '/logos/') };
    },
  },
};
