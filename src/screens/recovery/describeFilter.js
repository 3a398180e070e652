import { UNASSIGNED } from '@qistwar/core/rounds/areas.js';
import { findMemberName } from '../../components/recovery/memberOptions.js';

export const FILTER_LABELS = {
  everyone: 'Everyone',
  unassigned: 'Not assigned',
  allAreas: 'All areas',
};

function describeMember(memberId, members) {
  if (!memberId) return FILTER_LABELS.everyone;
  return memberId === UNASSIGNED ? FILTER_LABELS.unassigned : findMemberName(members, memberId);
}

/** Returns the words for a filter's member and area. */
export function describeFilter({ area, memberId }, members) {
  return [describeMember(memberId, members), area ?? FILTER_LABELS.allAreas];
}
