import {
  readBookCalendar,
  readBookFollowUp,
  readBookInstallments,
  readBookRound,
  readBookRoundFilters,
} from '@qistwar/core/rounds/bookRecovery.js';
import { readLocalTimeline } from '@qistwar/core/rounds/localTimeline.js';
import {
  calendarQuerySchema,
  installmentListQuerySchema,
  roundQuerySchema,
} from '@qistwar/core/schemas/recovery.js';

export const recoveryReaders = [
  {
    path: '/calendar',
    query: calendarQuerySchema,
    read: ({ book, query, today }) => readBookCalendar(book, query, today),
  },
  {
    path: '/installments',
    query: installmentListQuerySchema,
    read: ({ book, query, today }) => readBookInstallments(book, query, today),
  },
  {
    path: '/round',
    query: roundQuerySchema,
    read: ({ book, query, member, today }) => readBookRound(book, query, member, today),
  },
  { path: '/round/filters', read: ({ book }) => readBookRoundFilters(book) },
  {
    path: '/customers/:id/follow-up',
    read: ({ book, params, today }) => readBookFollowUp(book, params.id, today),
  },
  {
    path: '/customers/:id/timeline',
    read({ book, params, cached, localRecords, member, today }) {
      const account = book.accounts.get(params.id);
      return account && readLocalTimeline({ account, cached, localRecords, member }, today);
    },
  },
];
