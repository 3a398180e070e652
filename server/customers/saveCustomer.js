import { replayAccount } from '@qistwar/core/account.js';
import { createFieldError, RuleError } from '@qistwar/core/errors.js';
import { validateGuarantor } from '@qistwar/core/saleEligibility.js';
import { buildSearchText } from '@qistwar/core/search.js';
import { buildAccountRow } from '../accounts/accountRows.js';
import { loadAccount } from '../accounts/loadAccount.js';
import { loadAccountDetails } from '../accounts/loadAccountDetails.js';
import { linkBlacklistEntries } from '../blacklist/linkBlacklistEntries.js';
import { insertRow, updateRow } from '../database/rows.js';
import { convertPersonInput } from '../people/personFields.js';
import { findAreaMemberId } from '../rounds/areaAssignments.js';
import { runWrite } from '../writes/runWrite.js';
import { describeCustomer, readCustomer } from './readCustomer.js';
import { saveSearchText } from './saveSearchText.js';

export function createCustomer(context) {
  const { businessId, member, now, today } = context;
  const fields = convertPersonInput(context.body);
  return runWrite(context, {
    action: 'customer.create',
    clientId: fields.clientId,
    async repeat({ db, recordId }) {
      const account = await loadAccount(db, businessId, { customerId: recordId });
      // A retry that arrives after the customer was deleted succeeds without bringing them back.
      if (!account) return { ...context.body, id: recordId, isDeleted: true };
      return describeCustomer(db, context, account);
    },
    async apply({ db }) {
      // A customer added offline is shown under the clientId, and keeps that id once sent.
      const id = fields.clientId;
      const state = replayAccount({ plans: [], guarantorLinks: [] }, today);
      const audit = { createdBy: member.id, createdAt: now, updatedAt: now };
      const assignedMemberId = await findAreaMemberId(db, businessId, fields.area);
      db.defer(
        insertRow(db, 'customers', {
          businessId,
          id,
          ...fields,
          assignedMemberId,
          searchText: buildSearchText(fields),
          ...audit,
        }),
      );
      db.defer(insertRow(db, 'accounts', buildAccountRow(businessId, id, state)));
      linkBlacklistEntries(db, businessId, [id]);
      return {
        record: await readCustomer(db, context, id),
        summary: `Added customer ${fields.name}`,
        customerIds: [id],
      };
    },
  });
}

async function validateCnicChange(db, businessId, account, cnic) {
  if (account.customer.blacklisted && account.customer.cnic) {
    throw createFieldError(
      'cnic_locked',
      'cnic',
      "A blacklisted customer's CNIC cannot be changed.",
    );
  }
  const { guarantorsById } = await loadAccountDetails(db, businessId, account);
  for (const guarantor of Object.values(guarantorsById))
    validateGuarantor(guarantor, { cnic }, 'cnic');
}

export function updateCustomer(context) {
  const { businessId, now } = context;
  const { id } = context.params;
  const changes = convertPersonInput(context.body);
  return runWrite(context, {
    action: 'customer.update',
    lock: { customerId: id },
    async apply({ db, account }) {
      const changesCnic = changes.cnic !== undefined && changes.cnic !== account.customer.cnic;
      if (changesCnic) await validateCnicChange(db, businessId, account, changes.cnic);
      if (changes.area && !account.customer.assignedMemberId) {
        changes.assignedMemberId = await findAreaMemberId(db, businessId, changes.area);
      }

      Object.assign(account.customer, changes);
      db.defer(updateRow(db, 'customers', { businessId, id }, { ...changes, updatedAt: now }));
      if (changesCnic || account.customer.blacklisted) linkBlacklistEntries(db, businessId, [id]);
      await saveSearchText(db, businessId, account);
      return {
        record: await readCustomer(db, context, id),
        summary: `Edited customer ${account.customer.name}`,
      };
    },
  });
}

export function deleteCustomer(context) {
  const { id } = context.params;
  return runWrite(context, {
    action: 'customer.delete',
    lock: { customerId: id },
    async apply({ db, account }) {
      if (account.plans.length > 0) {
        throw new RuleError('customer_has_plans', 'A customer who has a plan cannot be deleted.');
      }
      const record = await describeCustomer(db, context, account);
      db.defer(
        db.query('DELETE FROM customers WHERE business_id = $1 AND id = $2', [
          context.businessId,
          id,
        ]),
      );
      return { record, summary: `Deleted customer ${record.name}` };
    },
  });
}
