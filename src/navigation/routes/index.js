import { hasPermission } from '@qistwar/core/roles.js';
import partition from 'lodash/partition.js';
import { routes as cashRoutes } from './cash.js';
import { routes as customerRoutes } from './customers.js';
import { routes as documentRoutes } from './documents.js';
import { routes as guarantorRoutes } from './guarantors.js';
import { routes as homeRoutes } from './home.js';
import { routes as importRoutes } from './imports.js';
import { routes as offlineRoutes } from './offline.js';
import { routes as paymentRoutes } from './payments.js';
import { routes as planRoutes } from './plans.js';
import { routes as recoveryRoutes } from './recovery.js';
import { routes as reportRoutes } from './reports.js';
import { routes as settingsRoutes } from './settings.js';

/**
 * Every screen of a business member. Tabs appear in this order. A route has:
 * - `name`, `title`, and `path`, its URL on web, with optional `parse` functions for its params;
 * - `loadScreen`, which imports a module that exports `<name>Screen`;
 * - `access`, a permission of core/roles.js, unless every role may open it;
 * - `tabIcon`, an Ionicons name, if it is a tab.
 */
export const memberRoutes = [
  ...homeRoutes,
  ...customerRoutes,
  ...recoveryRoutes,
  ...reportRoutes,
  ...settingsRoutes,
  ...guarantorRoutes,
  ...planRoutes,
  ...paymentRoutes,
  ...documentRoutes,
  ...offlineRoutes,
  ...importRoutes,
  ...cashRoutes,
];

/** Returns the routes that `role` may open, as `{ tabRoutes, stackRoutes }`. */
export function getRoleRoutes(role) {
  const permittedRoutes = memberRoutes.filter(
    ({ access }) => !access || hasPermission(role, access),
  );
  const [tabRoutes, stackRoutes] = partition(permittedRoutes, (route) => route.tabIcon);
  return { tabRoutes, stackRoutes };
}
