import { replayAccount } from '@qistwar/core/account.js';
import { renderClearanceLetter } from '@qistwar/core/documents/clearanceLetter.js';
import { renderStatement } from '@qistwar/core/documents/statementPage.js';
import { buildStatement } from '@qistwar/core/statement.js';
import { loadAccount } from '../accounts/loadAccount.js';
import { loadBusiness } from '../business/loadBusiness.js';
import { requireRecord } from '../http/errors.js';
import { readPlan } from '../plans/readPlan.js';

export async function readStatement({ pool, businessId, params, today }) {
  const [account, business] = await Promise.all([
    loadAccount(pool, businessId, { customerId: params.id }),
    loadBusiness(pool, businessId),
  ]);
  const { customer } = requireRecord(account, 'customer');
  const { plans } = replayAccount(account, today);
  const statement = buildStatement(plans);
  return {
    ...statement,
    date: today,
    customerName: customer.name,
    html: renderStatement({ business, customer, plans, statement, date: today }),
    pdfUrl: `/api/customers/${customer.id}/statement/pdf`,
  };
}

export async function readClearanceLetter(context) {
  const { pool, businessId, params, today } = context;
  const [plan, business] = await Promise.all([
    readPlan(pool, context, params.id),
    loadBusiness(pool, businessId),
  ]);
  const { customer, guarantors, agreementNumber } = plan;
  return {
    customerName: customer.name,
    html: renderClearanceLetter({
      business,
      customer,
      guarantors,
      plan,
      agreementNumber,
      date: today,
    }),
    pdfUrl: `/api/plans/${plan.id}/clearance-letter/pdf`,
  };
}
