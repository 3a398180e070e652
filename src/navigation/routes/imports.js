export const routes = [
  {
    name: 'ImportRegister',
    path: 'import',
    title: 'Import your register',
    access: 'manageBusiness',
    loadScreen: () => import('../../screens/imports/ImportRegisterScreen.js'),
  },
];
