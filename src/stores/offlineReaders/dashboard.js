import { readBookDashboard } from '@qistwar/core/book/dashboard.js';

export const dashboardReaders = [
  {
    path: '/dashboard',
    read: ({ book, today }) => readBookDashboard(book, book.appliedRecords.payment, today),
  },
];
