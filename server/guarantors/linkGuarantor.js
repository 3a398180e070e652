import { createFieldError } from '@qistwar/core/errors.js';
import { validateGuarantor } from '@qistwar/core/saleEligibility.js';
import { saveAccount } from '../accounts/saveAccount.js';
import { describeCustomer } from '../customers/readCustomer.js';
import { runWrite } from '../writes/runWrite.js';
import { loadGuarantor } from './readGuarantors.js';

const MAX_LINKS_PER_CUSTOMER = 10;

const UPSERT_LINK = `
  INSERT INTO customer_guarantors (business_id, customer_id, guarantor_id, relation)
  VALUES ($1, $2, $3, $4)
  ON CONFLICT (business_id, customer_id, guarantor_id) DO UPDATE SET relation = $4`;

const DELETE_LINK = `
  DELETE FROM customer_guarantors WHERE business_id = $1 AND customer_id = $2 AND guarantor_id = $3`;

const listOtherLinks = (account, guarantorId) =>
  account.guarantorLinks.filter((link) => link.guarantorId !== guarantorId);

export function linkGuarantor(context) {
  const { businessId, params, body } = context;
  return runWrite(context, {
    action: 'guarantor.link',
    lock: { customerId: params.id },
    async apply({ db, account }) {
      const guarantor = await loadGuarantor(db, businessId, body.guarantorId);
      validateGuarantor(guarantor, account.customer, 'guarantorId');
      const link = { guarantorId: guarantor.id, relation: body.relation ?? guarantor.relation };
      account.guarantorLinks = [...listOtherLinks(account, guarantor.id), link];
      if (account.guarantorLinks.length > MAX_LINKS_PER_CUSTOMER) {
        const message = `A customer can have at most ${MAX_LINKS_PER_CUSTOMER} linked guarantors.`;
        throw createFieldError('too_many_guarantors', 'guarantorId', message);
      }

      db.defer(db.query(UPSERT_LINK, [businessId, params.id, guarantor.id, link.relation]));
      saveAccount(db, context, account);
      return {
        record: await describeCustomer(db, context, account),
        summary: `Linked guarantor ${guarantor.name} to ${account.customer.name}`,
      };
    },
  });
}

export function unlinkGuarantor(context) {
  const { businessId, params } = context;
  return runWrite(context, {
    action: 'guarantor.unlink',
    lock: { customerId: params.id },
    async apply({ db, account }) {
      const guarantor = await loadGuarantor(db, businessId, params.guarantorId);
      const { rowCount } = await db.query(DELETE_LINK, [businessId, params.id, guarantor.id]);
      account.guarantorLinks = listOtherLinks(account, guarantor.id);
      saveAccount(db, context, account);
      return {
        record: await describeCustomer(db, context, account),
        summary:
          rowCount > 0
            ? `Unlinked guarantor ${guarantor.name} from ${account.customer.name}`
            : null,
      };
    },
  });
}
