import { formatCnic } from '@qistwar/core/cnic.js';
import { CATEGORY_LABELS, PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { formatPhone } from '@qistwar/core/phone.js';
import { FORGIVEN_KIND_LABELS, REPORT_SECTION_LABELS } from '@qistwar/core/reports/sections.js';

/** Returns a heading row and, for each `{ count, amount }` item, a row that starts with its label. */
function buildBreakdownRows(items, [labelHeading, countHeading], getLabel) {
  return [
    [labelHeading, countHeading, 'Amount'],
    ...items.map((item) => [getLabel(item), item.count, item.amount]),
  ];
}

function buildSummaryRows(report) {
  return [
    ['Figure', 'Value'],
    ['From', report.from],
    ['To', report.to],
    ['Collected', report.collections.total],
    ['Payments', report.collections.count],
    ['Advances', report.advances],
    ['Refunds', report.refunds],
    ['Markup earned', report.markup.earned],
    ['Collected with unknown markup', report.markup.unknownCollections],
    ['Discounts and write-offs', report.forgiven.total],
    ['New plans', report.newPlans.count],
    ['Total price of new plans', report.newPlans.amount],
    ['Plans sold up to the end date', report.defaults.soldCount],
    ['Of those, now defaulted', report.defaults.defaultedCount],
    ['Default rate %', report.defaultRate],
    ['Balances as of', report.today],
    ['Outstanding', report.outstanding.total],
    ['Overdue', report.arrears.total],
  ];
}

function buildTopOverdueRows({ topOverdue }) {
  return [
    ['Customer', 'CNIC', 'Mobile', 'Days late', 'Installments', 'Amount'],
    ...topOverdue.map(({ name, cnic, mobile, daysLate, count, amount }) => [
      name,
      formatCnic(cnic),
      formatPhone(mobile),
      daysLate,
      count,
      amount,
    ]),
  ];
}

const ROW_BUILDERS_BY_SECTION = {
  summary: buildSummaryRows,
  'collections-by-day': ({ collections }) =>
    buildBreakdownRows(collections.byDay, ['Date', 'Payments'], (item) => item.date),
  'collections-by-member': ({ collections }) =>
    buildBreakdownRows(collections.byUser, ['Team member', 'Payments'], (item) => item.name),
  'collections-by-method': ({ collections }) =>
    buildBreakdownRows(
      collections.byMethod,
      ['Method', 'Payments'],
      (item) => PAYMENT_METHOD_LABELS[item.method],
    ),
  'collected-against-due': ({ due }) => [
    ['Due', 'Collected', 'Still owed', 'Given up', 'Collected %'],
    [due.total, due.collected, due.unpaid, due.forgiven, due.collectedPct],
  ],
  'discounts-and-write-offs': ({ forgiven }) =>
    buildBreakdownRows(
      forgiven.byKind,
      ['Kind', 'Plans'],
      (item) => FORGIVEN_KIND_LABELS[item.kind],
    ),
  'outstanding-by-category': ({ outstanding }) =>
    buildBreakdownRows(
      outstanding.byCategory,
      ['Category', 'Plans'],
      (item) => CATEGORY_LABELS[item.category],
    ),
  'arrears-by-age': ({ arrears }) =>
    buildBreakdownRows(arrears.byAge, ['Days late', 'Installments'], (item) => item.label),
  'top-overdue': buildTopOverdueRows,
  upcoming: ({ upcoming }) =>
    buildBreakdownRows(upcoming.byMonth, ['Month', 'Installments'], (item) => item.month),
};

/** Returns the rows of one section, or without `section` of all of them, each under its title. */
export function buildReportRows(report, section) {
  if (section) return ROW_BUILDERS_BY_SECTION[section](report);
  return Object.entries(REPORT_SECTION_LABELS).flatMap(([name, title]) => [
    [title],
    ...buildReportRows(report, name),
    [''],
  ]);
}
