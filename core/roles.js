const ALL_ROLES = ['owner', 'staff', 'recovery'];
const COUNTER_ROLES = ['owner', 'staff'];
const OWNER_ONLY = ['owner'];

/** The roles that hold each permission. The server enforces it; the app hides what it forbids. */
export const PERMISSIONS = {
  /** Customers, guarantors, plans, the calendar, and the member's own collections. */
  viewAccounts: ALL_ROLES,
  /** Payments, reminders, visits and hand-overs. */
  recordCollections: ALL_ROLES,
  /** Add and edit customers, guarantors and plans. */
  editAccounts: COUNTER_ROLES,
  /** CNIC photos, income and agreements. */
  viewSensitiveData: COUNTER_ROLES,
  viewAllReports: OWNER_ONLY,
  /** Close, cancel, reopen, set active, enter an opening amount, lower or change an advance. */
  managePlans: OWNER_ONLY,
  deleteRecords: OWNER_ONLY,
  manageBlacklist: OWNER_ONLY,
  assignCustomers: OWNER_ONLY,
  /** Confirm hand-overs, tick bank entries and resolve held payments. */
  manageCash: OWNER_ONLY,
  /** Settings, team, import, export and activity. */
  manageBusiness: OWNER_ONLY,
};

export function hasPermission(role, permission) {
  const roles = PERMISSIONS[permission];
  if (!roles) throw new Error(`Unknown permission: ${permission}`);
  return roles.includes(role);
}
