import { healthRoutes } from './http/healthRoutes.js';

/** Every route under /api. A fixed path must come before a parameterized one that would match it. */
export const routeTable = [
  // One line for each resource.
  ...healthRoutes,
];
