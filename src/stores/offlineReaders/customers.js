import { addPaymentsToCachedCustomer } from '@qistwar/core/book/cachedDetails.js';
import {
  checkBookCnic,
  listBookBlacklist,
  listBookCustomers,
} from '@qistwar/core/book/customerList.js';
import { readBookCustomer } from '@qistwar/core/book/details.js';
import { cnicCheckQuerySchema, customerListQuerySchema } from '@qistwar/core/schemas/customer.js';
import { pageQuerySchema } from '@qistwar/core/schemas/list.js';

export const customerReaders = [
  {
    path: '/customers',
    query: customerListQuerySchema,
    read: ({ book, query, today }) => listBookCustomers(book, query, today),
  },
  { path: '/customers/count', read: ({ book }) => ({ count: book.accounts.size }) },
  {
    path: '/customers/:id',
    read: ({ book, params, today, cached }) => readBookCustomer(book, params.id, today, cached),
    readCached: ({ cached, localRecords, today }) =>
      addPaymentsToCachedCustomer(cached, localRecords.payment, today),
  },
  {
    path: '/blacklist',
    query: pageQuerySchema,
    // The server's last response is more complete than the book.
    read: ({ book, query, today, cached }) =>
      cached ? undefined : listBookBlacklist(book, query, today),
  },
  {
    path: '/cnic-check',
    query: cnicCheckQuerySchema,
    read: ({ book, query }) => checkBookCnic(book, query.cnic),
  },
];
