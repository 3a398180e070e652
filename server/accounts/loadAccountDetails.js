import keyBy from 'lodash/keyBy.js';
import { prepareStatement, queryRow, queryRows } from '../database/query.js';
import { selectArray, selectFields } from '../database/rows.js';
import { PERSON_FIELDS } from './accountFields.js';

const AGREEMENT_FIELDS = ['id', 'planId', 'number', 'signedAt', 'signedPhotoFileId', 'generatedAt'];

/** Returns SQL that looks up one guarantor by key. Both parameters are SQL expressions. */
export const selectGuarantor = (businessId, guarantorId) => `
  SELECT ${selectFields('g', [...PERSON_FIELDS, 'relation'])},
         (SELECT reason FROM blacklist_entries
          WHERE business_id = g.business_id AND cnic = g.cnic) AS "blacklistReason"
  FROM guarantors g WHERE g.business_id = ${businessId} AND g.id = ${guarantorId} LIMIT 1`;

// The subquery hides the array's length. PostgreSQL would otherwise plan each execution anew,
// because a plan for fewer than ten ids looks cheaper than the generic one.
const unnestIds = (placeholder) => `unnest((SELECT ${placeholder}::uuid[]))`;

const selectGuarantors = (guarantorIds) => `
  SELECT guarantor.* FROM ${unnestIds(guarantorIds)} guarantor_id,
    LATERAL (${selectGuarantor('$1', 'guarantor_id')}) guarantor`;

const selectAgreements = (planIds) => `
  SELECT agreement.* FROM ${unnestIds(planIds)} plan (id), LATERAL (
    SELECT ${selectFields('a', AGREEMENT_FIELDS)} FROM agreements a
    WHERE a.business_id = $1 AND a.plan_id = plan.id LIMIT 1) agreement`;

const MEMBERS = 'SELECT id, name FROM members WHERE business_id = $1';

const SELECT_GUARANTORS = prepareStatement(selectGuarantors('$2'));
const SELECT_AGREEMENTS = prepareStatement(selectAgreements('$2'));
const SELECT_MEMBERS = prepareStatement(MEMBERS);
const SELECT_DETAILS = prepareStatement(`
  SELECT ${selectArray(selectGuarantors('$2'))} AS guarantors,
         ${selectArray(selectAgreements('$3'))} AS agreements,
         ${selectArray(MEMBERS)} AS members`);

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

function parseAgreementDates(agreement) {
  return Object.assign(agreement, {
    signedAt: agreement.signedAt && new Date(agreement.signedAt),
    generatedAt: new Date(agreement.generatedAt),
  });
}

/** Loads what an account's pages show but its replay does not need. */
export async function loadAccountDetails(db, businessId, account) {
  const links = [account, ...account.plans].flatMap((owner) => owner.guarantorLinks);
  const { guarantors, agreements, members } = await queryRow(db, SELECT_DETAILS, [
    businessId,
    links.map((link) => link.guarantorId),
    account.plans.map((plan) => plan.id),
  ]);
  return {
    guarantorsById: keyBy(guarantors, 'id'),
    agreementsByPlanId: keyBy(agreements.map(parseAgreementDates), 'planId'),
    membersById: keyBy(members, 'id'),
  };
}
