import sortBy from 'lodash/sortBy.js';

// `members` is the list of GET /round/filters or GET /areas.

export const getMemberLabel = ({ name, active }) => (active ? name : `${name} (left)`);

export function findMemberLabel(members, memberId) {
  const member = members.find(({ id }) => id === memberId);
  return member && getMemberLabel(member);
}

/** The members who can be given customers, agents first, and then "Nobody" with the value null. */
export function listAssigneeOptions(members) {
  const assignees = sortBy(
    members.filter(({ active }) => active),
    ({ role }) => role !== 'recovery',
  );
  return [
    ...assignees.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'Nobody' },
  ];
}
