import {
  cashEntryListQuerySchema,
  createHandoverSchema,
  daySheetQuerySchema,
  handoverListQuerySchema,
  rejectHandoverSchema,
} from '@qistwar/core/schemas/cash.js';
import { listCashBalances } from './cashBalances.js';
import { loadDaySheet } from './loadDaySheet.js';
import { listCashEntries } from './readCashEntries.js';
import { listHandovers } from './readHandovers.js';
import { createHandover, decideHandover } from './saveHandover.js';
import { verifyCashEntry } from './verifyCashEntry.js';

export const cashRoutes = [
  { method: 'get', path: '/cash', access: 'viewAccounts', handle: listCashBalances },
  {
    method: 'get',
    path: '/cash/entries',
    access: 'viewAccounts',
    query: cashEntryListQuerySchema,
    handle: listCashEntries,
  },
  {
    method: 'post',
    path: '/cash/entries/:id/verify',
    access: 'manageCash',
    handle: verifyCashEntry,
  },
  {
    method: 'get',
    path: '/day-sheet',
    access: 'manageCash',
    query: daySheetQuerySchema,
    handle: loadDaySheet,
  },
  {
    method: 'get',
    path: '/handovers',
    access: 'viewAccounts',
    query: handoverListQuerySchema,
    handle: listHandovers,
  },
  {
    method: 'post',
    path: '/handovers',
    access: 'recordCollections',
    status: 201,
    body: createHandoverSchema,
    handle: createHandover,
  },
  {
    method: 'post',
    path: '/handovers/:id/confirm',
    access: 'manageCash',
    handle: (context) => decideHandover(context, 'confirmed'),
  },
  {
    method: 'post',
    path: '/handovers/:id/reject',
    access: 'manageCash',
    body: rejectHandoverSchema,
    handle: (context) => decideHandover(context, 'rejected'),
  },
];
