import { useState } from 'react';
import { useQuery } from '../../hooks/useQuery.js';
import { useSessionStore } from '../../stores/sessionStore.js';

const NO_OPTIONS = { areas: [], members: [] };

/**
 * The `{ area, memberId }` by which the recovery lists are filtered, with its `options`. An agent
 * starts on their own customers, or on everyone's while they have none.
 */
export function useRecoveryFilter() {
  const member = useSessionStore((session) => session.member);
  const { data: options = NO_OPTIONS } = useQuery('/round/filters');
  const [chosenFilter, setFilter] = useState(null);
  const hasNoCustomers = options.members.some(
    ({ id, hasCustomers }) => id === member.id && !hasCustomers,
  );
  const defaultFilter =
    member.role === 'recovery' && !hasNoCustomers ? { memberId: member.id } : {};
  return { filter: chosenFilter ?? defaultFilter, setFilter, options };
}
