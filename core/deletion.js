export const DELETION_DELAY_DAYS = 30;

export const DELETION_SCOPES = ['business', 'membership', 'login'];

/** Returns what a deletion request removes. `member` is null for a user with no business. */
export function getDeletionScope(member) {
  if (!member) return 'login';
  return member.role === 'owner' ? 'business' : 'membership';
}
