import { authRoutes } from './auth/routes.js';
import { businessRoutes } from './business/routes.js';
import { fileRoutes } from './files/routes.js';
import { teamRoutes } from './team/routes.js';
import { healthRoutes } from './http/healthRoutes.js';

/** Every route under /api. A fixed path must come before a parameterized one that would match it. */
export const routeTable = [
  // One line for each resource.
  ...healthRoutes,
  ...authRoutes,
  ...businessRoutes,
  ...teamRoutes,
  ...fileRoutes,
];
