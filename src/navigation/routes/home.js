export const routes = [
  {
    name: 'Home',
    path: '',
    title: 'Home',
    tabIcon: 'home',
    loadScreen: () => import('../../screens/home/HomeScreen.js'),
  },
  {
    name: 'NotFound',
    path: '*',
    title: 'Page not found',
    loadScreen: () => import('../../screens/home/NotFoundScreen.js'),
  },
];
