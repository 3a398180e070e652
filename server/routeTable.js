import { cashRoutes } from './cash/routes.js';
import { overdueRoutes } from './overdue/routes.js';
import { dashboardRoutes } from './dashboard/routes.js';
import { paymentRoutes } from './payments/routes.js';
import { planRoutes } from './plans/routes.js';
import { blacklistRoutes } from './blacklist/routes.js';
import { guarantorRoutes } from './guarantors/routes.js';
import { customerRoutes } from './customers/routes.js';
import { activityRoutes } from './activity/routes.js';
import { deletionRoutes } from './deletion/routes.js';
import { authRoutes } from './auth/routes.js';
import { businessRoutes } from './business/routes.js';
import { fileRoutes } from './files/routes.js';
import { teamRoutes } from './team/routes.js';
import { recoveryRoutes } from './recovery/routes.js';
import { reminderRoutes } from './reminders/routes.js';
import { roundRoutes } from './rounds/routes.js';
import { visitRoutes } from './visits/routes.js';
import { agreementRoutes } from './agreements/routes.js';
import { documentRoutes } from './documents/routes.js';
import { heldPaymentRoutes } from './heldPayments/routes.js';
import { syncRoutes } from './sync/routes.js';
import { importRoutes } from './imports/routes.js';
import { exportRoutes } from './exports/routes.js';
import { reportRoutes } from './reports/routes.js';
import { healthRoutes } from './http/healthRoutes.js';

/** Every route under /api. A fixed path must come before a parameterized one that would match it. */
export const routeTable = [
  // One line for each resource.
  ...healthRoutes,
  ...cashRoutes,
  ...overdueRoutes,
  ...dashboardRoutes,
  ...paymentRoutes,
  ...planRoutes,
  ...blacklistRoutes,
  ...guarantorRoutes,
  ...customerRoutes,
  ...authRoutes,
  ...businessRoutes,
  ...teamRoutes,
  ...fileRoutes,
  ...agreementRoutes,
  ...documentRoutes,
  ...activityRoutes,
  ...deletionRoutes,
  ...recoveryRoutes,
  ...reminderRoutes,
  ...roundRoutes,
  ...visitRoutes,
  ...importRoutes,
  ...reportRoutes,
  ...exportRoutes,
  ...syncRoutes,
  ...heldPaymentRoutes,
];
