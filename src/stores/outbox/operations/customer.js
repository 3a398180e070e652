import { createLocalAccount } from '@qistwar/core/book/localChanges.js';
import { createCustomerSchema } from '@qistwar/core/schemas/customer.js';

export const customerOperation = {
  op: 'customer',
  path: '/customers',
  schema: createCustomerSchema,
  icon: 'person-add-outline',
  describe: () => 'New customer',
  getAuthorFields: (member) => ({ createdBy: member.id }),
  applyToBook: (book, customer) => book.accounts.get(customer.id) ?? createLocalAccount(customer),
};
