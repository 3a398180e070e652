export const routes = [
  {
    name: 'RecordPayment',
    path: 'payments/new',
    title: 'Record payment',
    access: 'recordCollections',
    parse: { amount: Number },
    loadScreen: () => import('../../screens/payments/RecordPaymentScreen.js'),
  },
];
