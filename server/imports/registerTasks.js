import { RuleError } from '@qistwar/core/errors.js';
import { listMissingColumns } from '@qistwar/core/register/fields.js';
import { readRegister } from '@qistwar/core/register/readRegister.js';
import { readTable } from '@qistwar/core/register/readTable.js';
import { iterateProblemRows } from '@qistwar/core/register/registerFiles.js';
import { readSnapshot } from '../database/runTransaction.js';
import { compressCsvFile } from './compressCsvFile.js';
import { createImport } from './createImport.js';
import { FileBackedList } from './FileBackedList.js';
import { iterateProblems } from './iterateProblems.js';
import { matchRegister } from './matchRegister.js';
import { presentReport } from './presentReport.js';
import { readSheets } from './readSheets.js';

async function loadTable({ readFileBytes, options, onFileRead }) {
  const table = readTable(await readSheets(readFileBytes()), options);
  onFileRead();
  return table;
}

const readEntries = (table, { options, today }) =>
  readRegister(table, options, today, () => new FileBackedList());

/** The sheet's rows are not returned, so that they can be freed before the saving starts. */
async function loadRegister(context) {
  const { rows, ...layout } = await loadTable(context);
  return { layout, register: readEntries({ rows, ...layout }, context) };
}

function matchWithoutSaving({ pool, businessId }, register) {
  return readSnapshot(pool, (db) => matchRegister(db, businessId, register.entries));
}

/** What the child process can do with an uploaded register. Each result must be cloneable. */
export const registerTasks = {
  async previewRegister(context) {
    const { layout, register } = await loadRegister(context);
    return presentReport(layout, register, await matchWithoutSaving(context, register));
  },

  async importRegister(context) {
    const { layout, register } = await loadRegister(context);
    if (listMissingColumns(layout.columns).length > 0) {
      throw new RuleError('missing_columns', register.problems.get(0).message);
    }
    return createImport(context, layout, register);
  },

  async buildProblemFile(context) {
    const table = await loadTable(context);
    const register = readEntries(table, context);
    const problems = iterateProblems(register, await matchWithoutSaving(context, register));
    return compressCsvFile(iterateProblemRows(table, problems, register.dateOrders));
  },
};
