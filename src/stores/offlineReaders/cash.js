import { readBookCash } from '@qistwar/core/book/cash.js';

export const cashReaders = [
  { path: '/cash', read: ({ book }) => readBookCash(book, book.appliedRecords.payment) },
];
