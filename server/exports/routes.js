import { Readable } from 'node:stream';
import { paymentFilterSchema, reportExportQuerySchema } from '@qistwar/core/schemas/report.js';
import { buildPaymentConditions } from '../payments/paymentFilter.js';
import { loadReport } from '../reports/loadReport.js';
import { readArchiveEntries } from './archiveEntries.js';
import { createZipStream } from './createZipStream.js';
import { buildCsvFile } from './csv.js';
import { readCsvChunks } from './readTable.js';
import { buildReportRows } from './reportRows.js';
import { sendExport } from './sendExport.js';
import { PAYMENTS } from './tables/money.js';
import { CUSTOMERS } from './tables/people.js';
import { PLANS } from './tables/plans.js';

async function sendReport(context) {
  const { section } = context.query;
  const rows = buildReportRows(await loadReport(context), section);
  context.response.attachment(`${section ?? 'report'}.csv`).send(buildCsvFile(rows));
}

function sendTable(context, fileName, table) {
  return sendExport(context, fileName, (snapshot) =>
    Readable.from(readCsvChunks(snapshot, context.businessId, table), { objectMode: false }),
  );
}

const sendCustomers = (context) => sendTable(context, 'customers.csv', CUSTOMERS);
const sendPlans = (context) => sendTable(context, 'plans.csv', PLANS);

function sendPayments(context) {
  const buildConditions = (bind) => buildPaymentConditions(context.query, bind);
  return sendTable(context, 'payments.csv', { ...PAYMENTS, buildConditions });
}

function sendArchive(context) {
  return sendExport(context, `qistwar-${context.today}.zip`, (snapshot) =>
    createZipStream(readArchiveEntries(context, snapshot), context.now),
  );
}

const access = 'manageBusiness';

export const exportRoutes = [
  {
    method: 'get',
    path: '/exports/report',
    access,
    query: reportExportQuerySchema,
    handle: sendReport,
  },
  { method: 'get', path: '/exports/customers', access, handle: sendCustomers },
  { method: 'get', path: '/exports/plans', access, handle: sendPlans },
  {
    method: 'get',
    path: '/exports/payments',
    access,
    query: paymentFilterSchema,
    handle: sendPayments,
  },
  { method: 'get', path: '/exports/archive', access, handle: sendArchive },
];
