export const routes = [
  {
    name: 'ImportRegister',
    path: 'import',
    title: 'Import register',
    access: 'manageBusiness',
    loadScreen: () => import('../../screens/imports/ImportRegisterScreen.js'),
  },
];
