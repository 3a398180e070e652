import { Platform } from 'react-native';

const appLockRoute = {
  name: 'AppLock',
  path: 'settings/app-lock',
  title: 'App lock',
  loadScreen: () => import('../../screens/settings/AppLockScreen.js'),
};

export const routes = [
  {
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    tabIcon: 'settings',
    loadScreen: () => import('../../screens/settings/SettingsScreen.js'),
  },
  {
    name: 'Profile',
    path: 'settings/profile',
    title: 'Your profile',
    loadScreen: () => import('../../screens/settings/ProfileScreen.js'),
  },
  {
    name: 'ChangePassword',
    path: 'settings/password',
    title: 'Change password',
    loadScreen: () => import('../../screens/settings/ChangePasswordScreen.js'),
  },
  {
    name: 'Devices',
    path: 'settings/devices',
    title: 'Signed-in devices',
    loadScreen: () => import('../../screens/settings/DevicesScreen.js'),
  },
  {
    name: 'DeleteAccount',
    path: 'settings/delete-account',
    title: 'Delete account',
    loadScreen: () => import('../../screens/settings/DeleteAccountScreen.js'),
  },
  {
    name: 'BusinessProfile',
    path: 'settings/business',
    title: 'Business profile',
    access: 'manageBusiness',
    loadScreen: () => import('../../screens/settings/BusinessProfileScreen.js'),
  },
  {
    name: 'DefaultMarkup',
    path: 'settings/markup',
    title: 'Default markup',
    access: 'manageBusiness',
    loadScreen: () => import('../../screens/settings/DefaultMarkupScreen.js'),
  },
  {
    name: 'AgreementTerms',
    path: 'settings/terms',
    title: 'Agreement terms',
    access: 'manageBusiness',
    loadScreen: () => import('../../screens/settings/AgreementTermsScreen.js'),
  },
  {
    name: 'Team',
    path: 'settings/team',
    title: 'Team',
    access: 'manageBusiness',
    loadScreen: () => import('../../screens/settings/TeamScreen.js'),
  },
  {
    name: 'Activity',
    path: 'settings/activity',
    title: 'Activity',
    access: 'manageBusiness',
    loadScreen: () => import('../../screens/settings/ActivityScreen.js'),
  },
  {
    name: 'Subscription',
    path: 'settings/subscription',
    title: 'Subscription',
    access: 'manageBusiness',
    loadScreen: () => import('../../screens/settings/SubscriptionScreen.js'),
  },
  ...(Platform.OS === 'android' ? [appLockRoute] : []),
];
