import { listMissingColumns } from '@qistwar/core/register/fields.js';
import { getInstallmentTotal } from '@qistwar/core/schedule.js';
import times from 'lodash/times.js';
import { iterateBatches } from './iterateBatches.js';
import { iterateProblems } from './iterateProblems.js';

// The problem-rows file has every problem.
const MAX_LISTED_ROWS = 1000;
const SAMPLE_ACCOUNT_COUNT = 3;

const getBalance = ({ plan }) => getInstallmentTotal(plan) - plan.openingAmount;

function listFirstRows(sortedNotes) {
  const [firstNotes = []] = iterateBatches(sortedNotes, MAX_LISTED_ROWS);
  return firstNotes;
}

function summarizeSales({ sales, customers }) {
  let balance = 0;
  for (const sale of sales) balance += getBalance(sale);
  return { accounts: sales.length, customers: customers.length, balance };
}

function listSampleAccounts({ sales, customers }) {
  return times(Math.min(sales.length, SAMPLE_ACCOUNT_COUNT), (index) => {
    const sale = sales.get(index);
    const { name } = customers.get(sale.customerListIndex);
    return { row: sale.row, name, ...sale.plan, balance: getBalance(sale) };
  });
}

/** The response of a preview or an import. `layout` is core's readTable result without its rows. */
export function presentReport(layout, register, match) {
  return {
    ...layout,
    missingColumns: listMissingColumns(layout.columns),
    questions: register.questions,
    suspectedDateOrder: register.suspectedDateOrder ?? null,
    ...summarizeSales(match),
    alreadyImported: match.repeatedCount,
    sampleAccounts: listSampleAccounts(match),
    problems: listFirstRows(iterateProblems(register, match)),
    problemCount: register.problems.length + match.problems.length,
    warnings: listFirstRows(match.warnings),
    warningCount: match.warnings.length,
    skippedRows: listFirstRows(register.skippedRows),
    skippedRowCount: register.skippedRows.length,
  };
}
