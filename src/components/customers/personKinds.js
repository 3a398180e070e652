import { customerFormSchema } from '@qistwar/core/schemas/customer.js';
import { guarantorFormSchema } from '@qistwar/core/schemas/guarantor.js';

/** What differs between customers and guarantors in the components that they share. */
export const PERSON_KINDS = {
  customer: {
    path: '/customers',
    schema: customerFormSchema,
    formPath: '/customers/form',
    detailScreen: 'CustomerDetail',
    idParam: 'customerId',
    otherKind: 'guarantor',
  },
  guarantor: {
    path: '/guarantors',
    schema: guarantorFormSchema,
    formPath: '/guarantors/form',
    detailScreen: 'GuarantorDetail',
    idParam: 'guarantorId',
    otherKind: 'customer',
  },
};
