import { randomUUID } from 'node:crypto';
import uniqueId from 'lodash/uniqueId.js';
import { buildRegisterCsv, buildRegisterForm } from '../../support/registers.js';
import { OWNER } from './callers.js';

/** A register that gives an existing customer a plan and fills in their area. */
async function prepareRegister(shop) {
  const { cnic, mobile } = await shop.addCustomer();
  const csv = buildRegisterCsv({ Khata: uniqueId(), CNIC: cnic, Mobile: mobile, Area: 'Ichhra' });
  return { body: buildRegisterForm(csv, { clientId: randomUUID() }) };
}

export const importRules = {
  'POST /imports/preview': { allow: OWNER, prepare: prepareRegister },
  'POST /imports/problems': { allow: OWNER, prepare: prepareRegister },
  'POST /imports': { allow: OWNER, prepare: prepareRegister },
  'GET /imports': { allow: OWNER },
  'GET /imports/template': { allow: OWNER },
  'GET /imports/progress/:clientId': {
    allow: OWNER,
    prepare: () => ({ path: `/imports/progress/${randomUUID()}` }),
  },
  'DELETE /imports/:id': {
    allow: OWNER,
    async prepare(shop) {
      const { id } = await shop.owner.post('/imports', (await prepareRegister(shop)).body);
      return { path: `/imports/${id}` };
    },
  },
};
