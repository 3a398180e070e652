export const routes = [
  {
    name: 'Outbox',
    path: 'outbox',
    title: 'Unsent changes',
    loadScreen: () => import('../../screens/offline/OutboxScreen.js'),
  },
  {
    name: 'HeldPayments',
    path: 'held-payments',
    title: 'Held payments',
    loadScreen: () => import('../../screens/offline/HeldPaymentsScreen.js'),
  },
];
