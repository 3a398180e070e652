export const routes = [
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    tabIcon: 'bar-chart',
    loadScreen: () => import('../../screens/reports/ReportsScreen.js'),
  },
  {
    name: 'Payments',
    path: 'payments',
    title: 'Payments',
    loadScreen: () => import('../../screens/reports/PaymentsScreen.js'),
  },
  {
    name: 'Installments',
    path: 'installments',
    title: 'Unpaid installments',
    loadScreen: () => import('../../screens/reports/InstallmentsScreen.js'),
  },
  {
    name: 'Export',
    path: 'settings/export',
    title: 'Export your data',
    access: 'manageBusiness',
    loadScreen: () => import('../../screens/reports/ExportScreen.js'),
  },
];
