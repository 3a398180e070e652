export const routes = [
  {
    name: 'Guarantors',
    path: 'guarantors',
    title: 'Guarantors',
    loadScreen: () => import('../../screens/guarantors/GuarantorsScreen.js'),
  },
  {
    name: 'GuarantorForm',
    path: 'guarantors/form',
    title: 'Guarantor form',
    access: 'editAccounts',
    loadScreen: () => import('../../screens/guarantors/GuarantorFormScreen.js'),
  },
  {
    name: 'GuarantorDetail',
    path: 'guarantors/:guarantorId',
    title: 'Guarantor',
    loadScreen: () => import('../../screens/guarantors/GuarantorDetailScreen.js'),
  },
];
