import { createEntryMatcher } from '@qistwar/core/register/createEntryMatcher.js';
import { normalizeIdentifier } from '@qistwar/core/search.js';
import { queryRows } from '../database/query.js';
import { iterateBatches } from './iterateBatches.js';
import { MATCHER_OPTIONS } from './matcherOptions.js';

const BATCH_SIZE = 1000;

const SELECT_CUSTOMERS = `
  SELECT id, name, cnic, mobile FROM customers
  WHERE business_id = $1 AND (cnic = ANY($2) OR mobile = ANY($3))`;

const SELECT_GUARANTORS = `
  SELECT id, name, cnic, mobile, alt_phone FROM guarantors
  WHERE business_id = $1 AND (cnic = ANY($2) OR coalesce(mobile, alt_phone) = ANY($3))`;

const SELECT_SALES = `
  SELECT p.id, p.khata_number, p.product_name, p.sale_date, p.serial,
         (SELECT json_build_object('id', id, 'name', name, 'cnic', cnic, 'mobile', mobile)
          FROM customers WHERE business_id = p.business_id AND id = p.customer_id) AS customer
  FROM plans p
  WHERE p.business_id = $1 AND (p.khata_key = ANY($2) OR p.customer_id = ANY($3))`;

const SELECT_MEMBERS = 'SELECT id, name FROM members WHERE business_id = $1 AND active';

const listValues = (items, getValue) => items.map(getValue).filter(Boolean);

function loadPeople(db, statement, businessId, profiles) {
  return queryRows(db, statement, [
    businessId,
    listValues(profiles, ({ cnic }) => cnic),
    listValues(profiles, ({ mobile, altPhone }) => mobile ?? altPhone),
  ]);
}

/** Loads only the records that an entry could match, so memory does not grow with the shop. */
async function loadStoredRecords(db, businessId, entries) {
  const buyerProfiles = entries.map((entry) => entry.customer);
  const guarantorProfiles = entries.flatMap((entry) => entry.guarantors);
  const customers = await loadPeople(db, SELECT_CUSTOMERS, businessId, buyerProfiles);
  const plans = await queryRows(db, SELECT_SALES, [
    businessId,
    listValues(entries, ({ plan }) => normalizeIdentifier(plan.khataNumber ?? '')),
    customers.map(({ id }) => id),
  ]);
  return {
    customers,
    sales: plans.map((plan) => ({ customer: plan.customer, plan })),
    guarantors: await loadPeople(db, SELECT_GUARANTORS, businessId, guarantorProfiles),
  };
}

/** Returns the result of core's entry matcher against the business's current records. */
export async function matchRegister(db, businessId, entries) {
  const members = await queryRows(db, SELECT_MEMBERS, [businessId]);
  const matcher = createEntryMatcher(members, MATCHER_OPTIONS);
  for (const batch of iterateBatches(entries, BATCH_SIZE)) {
    matcher.matchBatch(batch, await loadStoredRecords(db, businessId, batch));
  }
  return matcher.result;
}
