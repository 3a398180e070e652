export const routes = [
  {
    name: 'Recovery',
    path: 'recovery',
    title: 'Recovery',
    tabIcon: 'calendar',
    loadScreen: () => import('../../screens/recovery/RecoveryScreen.js'),
  },
  {
    name: 'RunSheet',
    path: 'recovery/run-sheet',
    title: 'Run sheet',
    loadScreen: () => import('../../screens/recovery/RunSheetScreen.js'),
  },
  {
    name: 'Areas',
    path: 'recovery/areas',
    title: 'Areas',
    access: 'assignCustomers',
    loadScreen: () => import('../../screens/recovery/AreasScreen.js'),
  },
  {
    name: 'MessageTemplates',
    path: 'settings/messages',
    title: 'WhatsApp messages',
    access: 'manageBusiness',
    loadScreen: () => import('../../screens/recovery/MessageTemplatesScreen.js'),
  },
];
