export const routes = [
  {
    name: 'Agreement',
    path: 'plans/:planId/agreement',
    title: 'Agreement',
    access: 'viewSensitiveData',
    loadScreen: () => import('../../screens/documents/AgreementScreen.js'),
  },
  {
    name: 'Receipt',
    path: 'plans/:planId/receipts/:clientId',
    title: 'Receipt',
    loadScreen: () => import('../../screens/documents/ReceiptScreen.js'),
  },
  {
    name: 'Statement',
    path: 'customers/:customerId/statement',
    title: 'Statement',
    loadScreen: () => import('../../screens/documents/StatementScreen.js'),
  },
  {
    name: 'ClearanceLetter',
    path: 'plans/:planId/clearance-letter',
    title: 'Clearance letter',
    loadScreen: () => import('../../screens/documents/ClearanceLetterScreen.js'),
  },
];
