/** The tables of a report that can be exported, in the order of the combined file. */
export const REPORT_SECTION_LABELS = {
  summary: 'Summary',
  'collections-by-day': 'Collections by day',
  'collections-by-member': 'Collections by team member',
  'collections-by-method': 'Collections by method',
  'collected-against-due': 'Collected against due',
  'discounts-and-write-offs': 'Discounts and write-offs',
  'outstanding-by-category': 'Outstanding by category',
  'arrears-by-age': 'Overdue by age',
  'top-overdue': 'Top overdue customers',
  upcoming: 'Falling due',
};

/** What a report calls the balance that each way of closing a plan gives up. */
export const FORGIVEN_KIND_LABELS = {
  settled: 'Settlement discounts',
  written_off: 'Written off',
  repossessed: 'Repossessed',
};
