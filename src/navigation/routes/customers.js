export const routes = [
  {
    name: 'Customers',
    path: 'customers',
    title: 'Customers',
    tabIcon: 'people',
    loadScreen: () => import('../../screens/customers/CustomersScreen.js'),
  },
  {
    name: 'CustomerForm',
    path: 'customers/form',
    title: 'Customer form',
    access: 'editAccounts',
    loadScreen: () => import('../../screens/customers/CustomerFormScreen.js'),
  },
  {
    name: 'CustomerDetail',
    path: 'customers/:customerId',
    title: 'Customer',
    loadScreen: () => import('../../screens/customers/CustomerDetailScreen.js'),
  },
  {
    name: 'Blacklist',
    path: 'blacklist',
    title: 'Blacklist',
    loadScreen: () => import('../../screens/customers/BlacklistScreen.js'),
  },
];
