import { prepareStatement, queryRow } from '../database/query.js';

const SELECT_AREA_MEMBER = prepareStatement(`
  SELECT m.id FROM area_assignments s
  JOIN members m ON m.business_id = s.business_id AND m.id = s.member_id AND m.active
  WHERE s.business_id = $1 AND s.area_key = get_area_key($2)`);

const UPSERT_AREA_MEMBER = `
  INSERT INTO area_assignments (business_id, area_key, member_id) VALUES ($1, get_area_key($2), $3)
  ON CONFLICT (business_id, area_key) DO UPDATE SET member_id = excluded.member_id`;

const DELETE_AREA_MEMBER = `
  DELETE FROM area_assignments WHERE business_id = $1 AND area_key = get_area_key($2)`;

/** Returns the id of the active member who receives the new customers of `area`, or null. */
export async function findAreaMemberId(db, businessId, area) {
  if (!area) return null;
  const member = await queryRow(db, SELECT_AREA_MEMBER, [businessId, area]);
  return member?.id ?? null;
}

export function saveAreaMemberId(db, businessId, area, memberId) {
  return memberId
    ? db.query(UPSERT_AREA_MEMBER, [businessId, area, memberId])
    : db.query(DELETE_AREA_MEMBER, [businessId, area]);
}
