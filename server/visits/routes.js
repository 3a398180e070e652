import { createVisitSchema } from '@qistwar/core/schemas/recovery.js';
import { createVisit } from './createVisit.js';

export const visitRoutes = [
  {
    method: 'post',
    path: '/visits',
    access: 'recordCollections',
    status: 201,
    body: createVisitSchema,
    handle: createVisit,
  },
];
