import { updateCachedGuarantor } from '@qistwar/core/book/cachedDetails.js';
import { listBookGuarantors, readBookGuarantor } from '@qistwar/core/book/guarantorList.js';
import { searchQuerySchema } from '@qistwar/core/schemas/list.js';

// The server's last response is more complete than the book, so it takes precedence.
export const guarantorReaders = [
  {
    path: '/guarantors',
    query: searchQuerySchema,
    read: ({ book, query, cached }) => (cached ? undefined : listBookGuarantors(book, query)),
  },
  {
    path: '/guarantors/:id',
    read: ({ book, params, cached }) => (cached ? undefined : readBookGuarantor(book, params.id)),
    readCached: ({ book, cached }) => (book ? updateCachedGuarantor(cached, book) : cached),
  },
];
