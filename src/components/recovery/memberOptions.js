import sortBy from 'lodash/sortBy.js';

// `members` is the list of GET /round/filters or GET /areas.

export function findMemberName(members, memberId) {
  return members.find(({ id }) => id === memberId)?.name;
}

/** The members who can be given customers, agents first, and then "Nobody" with the value null. */
export function listAssigneeOptions(members) {
  const assignees = sortBy(members, ({ role }) => role !== 'recovery');
  return [
    ...assignees.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'Nobody' },
  ];
}
