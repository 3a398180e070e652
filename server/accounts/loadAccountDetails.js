import keyBy from 'lodash/keyBy.js';
import { prepareStatement, queryRows } from '../database/query.js';
import { selectFields } from '../database/rows.js';
import { PERSON_FIELDS } from './accountFields.js';

export const GUARANTOR_COLUMNS = selectFields('g', [...PERSON_FIELDS, 'relation']);

const SELECT_GUARANTORS = prepareStatement(`
  SELECT ${GUARANTOR_COLUMNS}, b.reason AS blacklist_reason FROM guarantors g
  LEFT JOIN blacklist_entries b ON b.business_id = g.business_id AND b.cnic = g.cnic
  WHERE g.business_id = $1 AND g.id = ANY($2)`);

const SELECT_AGREEMENTS = prepareStatement(`
  SELECT id, plan_id, number, signed_at, signed_photo_file_id, generated_at
  FROM agreements WHERE business_id = $1 AND plan_id = ANY($2)`);

const SELECT_MEMBERS = prepareStatement('SELECT id, name FROM members WHERE business_id = $1');

export async function loadGuarantorsById(db, businessId, guarantorIds) {
  return keyBy(await queryRows(db, SELECT_GUARANTORS, [businessId, guarantorIds]), 'id');
}

export async function loadAgreementsByPlanId(db, businessId, plans) {
  const planIds = plans.map((plan) => plan.id);
  return keyBy(await queryRows(db, SELECT_AGREEMENTS, [businessId, planIds]), 'planId');
}

/** Includes former members, whose names stay on what they recorded. */
export async function loadMembersById(db, businessId) {
  return keyBy(await queryRows(db, SELECT_MEMBERS, [businessId]), 'id');
}

/** Loads what an account's pages show but its replay does not need. */
export async function loadAccountDetails(db, businessId, account) {
  const links = [account, ...account.plans].flatMap((owner) => owner.guarantorLinks);
  const [guarantorsById, agreementsByPlanId, membersById] = await Promise.all([
    loadGuarantorsById(
      db,
      businessId,
      links.map((link) => link.guarantorId),
    ),
    loadAgreementsByPlanId(db, businessId, account.plans),
    loadMembersById(db, businessId),
  ]);
  return { guarantorsById, agreementsByPlanId, membersById };
}
