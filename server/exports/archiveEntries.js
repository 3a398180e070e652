import { readdir, readFile } from 'node:fs/promises';
import { embedAssets, findLogoFileId } from '@qistwar/core/documents/embedAssets.js';
import memoize from 'lodash/memoize.js';
import { FONT_DIRECTORY } from '../documents/loadFontUri.js';
import { loadLogoDataUri } from '../documents/logos.js';
import { readBatches, readCsvChunks } from './readTable.js';
import { ACTIVITY, BUSINESS, TEAM } from './tables/business.js';
import { FILE_PATH } from './tables/expressions.js';
import { CASH_ENTRIES, HANDOVERS, HELD_PAYMENTS, PAYMENTS } from './tables/money.js';
import {
  addPhotoColumns,
  BLACKLIST,
  CUSTOMER_GUARANTORS,
  CUSTOMERS,
  GUARANTORS,
} from './tables/people.js';
import { AGREEMENTS, INSTALLMENTS, PLAN_EVENTS, PLAN_GUARANTORS, PLANS } from './tables/plans.js';
import { REMINDERS, VISITS } from './tables/recovery.js';

const TABLES_BY_FILE_NAME = {
  'business.csv': BUSINESS,
  'team.csv': TEAM,
  'customers.csv': addPhotoColumns(CUSTOMERS),
  'guarantors.csv': addPhotoColumns(GUARANTORS),
  'customer-guarantors.csv': CUSTOMER_GUARANTORS,
  'blacklist.csv': BLACKLIST,
  'plans.csv': PLANS,
  'plan-guarantors.csv': PLAN_GUARANTORS,
  'plan-history.csv': PLAN_EVENTS,
  'installments.csv': INSTALLMENTS,
  'agreements.csv': AGREEMENTS,
  'payments.csv': PAYMENTS,
  'held-payments.csv': HELD_PAYMENTS,
  'day-sheets.csv': CASH_ENTRIES,
  'handovers.csv': HANDOVERS,
  'reminders.csv': REMINDERS,
  'visits.csv': VISITS,
  'activity.csv': ACTIVITY,
};

// A file can be 10 MB, so they are read one at a time.
const FILE_CONTENTS = {
  source: 'files t WHERE t.business_id = $1',
  sortKeys: ['t.id'],
  batchSize: 1,
  columns: [
    ['Path', FILE_PATH],
    ['Content', 't.content'],
  ],
};

const AGREEMENT_PAGES = {
  ...AGREEMENTS,
  batchSize: 50,
  columns: [
    ['Agreement', 't.number'],
    ['Page', 't.html'],
  ],
};

async function* readFileEntries({ pool, businessId }) {
  for await (const rows of readBatches(pool, businessId, FILE_CONTENTS)) {
    yield* rows.map(([name, content]) => ({ name, content, isCompressed: true }));
  }
}

/** Agreements go in as their stored pages, because rendering a PDF of each would take hours. */
async function* readAgreementEntries({ pool, businessId }) {
  const loadLogo = memoize((fileId) => loadLogoDataUri(pool, businessId, fileId));
  const loadFontUri = (fileName) => `fonts/${fileName}`;
  for (const fileName of await readdir(FONT_DIRECTORY)) {
    const content = await readFile(new URL(fileName, FONT_DIRECTORY));
    yield { name: `agreements/fonts/${fileName}`, content };
  }
  for await (const rows of readBatches(pool, businessId, AGREEMENT_PAGES)) {
    for (const [number, html] of rows) {
      const logoDataUri = await loadLogo(findLogoFileId(html));
      const page = await embedAssets(html, { loadFontUri, logoDataUri });
      yield { name: `agreements/${number}.html`, content: Buffer.from(page) };
    }
  }
}

/**
 * Yields everything that a business has stored, as entries for createZipStream. It closes `snapshot`
 * after the CSV files, because the photos that follow can take hours to download.
 */
export async function* readArchiveEntries(context, snapshot) {
  for (const [name, table] of Object.entries(TABLES_BY_FILE_NAME)) {
    yield { name, content: readCsvChunks(snapshot, context.businessId, table) };
  }
  snapshot.close();
  yield* readAgreementEntries(context);
  yield* readFileEntries(context);
}
