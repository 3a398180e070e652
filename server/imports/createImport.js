import { randomUUID } from 'node:crypto';
import { formatCount } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { createClientIdConflictError } from '../http/errors.js';
import { runWrite } from '../writes/runWrite.js';
import { lockImports } from './importLocks.js';
import { saveProgress } from './importProgress.js';
import { loadImport } from './importQueries.js';
import { matchRegister } from './matchRegister.js';
import { analyzeImportedRows } from './plannerStatistics.js';
import { presentReport } from './presentReport.js';
import { createConcurrentChangeError, saveSales } from './saveSales.js';

const INSERT_IMPORT = `
  INSERT INTO imports (business_id, id, file_name, account_count, customer_count, balance,
                       position, created_by, created_at)
  VALUES ($1, $2, $3, $4, $5, $6, nextval('activity_positions'), $7, $8)`;

async function saveImport(db, context, match, { accounts, customers, balance }) {
  const { businessId, importId, fileName, member, now } = context;
  const onProgress = (savedCount) => saveProgress(context, savedCount, accounts);
  const customerIds = await saveSales(db, context, match, onProgress);
  const figures = [accounts, customers, balance];
  await db.query(INSERT_IMPORT, [businessId, importId, fileName, ...figures, member.id, now]);
  await analyzeImportedRows(db, accounts);
  return { customerIds };
}

/** Saves the register's good, new rows in one transaction. The report's `id` is null if none. */
export async function createImport(context, layout, register) {
  const { businessId, clientId, fileName } = context;

  async function apply({ db }) {
    await lockImports(db, businessId);
    const match = await matchRegister(db, businessId, register.entries);
    const report = presentReport(layout, register, match);
    if (report.accounts === 0) return { record: { id: null, ...report } };

    const importId = randomUUID();
    const { customerIds } = await saveImport(db, { ...context, importId }, match, report);
    return {
      record: { id: importId, ...report },
      customerIds,
      summary: `Imported ${formatCount(report.accounts, 'account')} owing ${formatRupees(report.balance)} from ${fileName}`,
    };
  }

  async function repeat({ db, recordId }) {
    const { id, accounts, customers, balance } = await loadImport(db, businessId, recordId);
    const match = await matchRegister(db, businessId, register.entries);
    const alreadyImported = match.repeatedCount - accounts;
    if (match.sales.length > 0 || alreadyImported < 0) throw createClientIdConflictError();
    const report = presentReport(layout, register, match);
    return { id, ...report, accounts, customers, balance, alreadyImported };
  }

  try {
    return await runWrite(context, { action: 'import.create', clientId, apply, repeat });
  } catch (error) {
    throw error.constraint?.endsWith('_cnic_key') ? createConcurrentChangeError() : error;
  }
}
