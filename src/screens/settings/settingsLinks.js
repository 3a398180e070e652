import { joinDetails } from '../../components/bidiText.js';

// Each link is a row that opens `screen`. `access` is the permission that it needs, if any.

export function listBusinessLinks(business) {
  return [
    {
      screen: 'BusinessProfile',
      icon: 'storefront-outline',
      title: 'Business profile',
      subtitle: joinDetails([business.name, business.city]),
    },
    {
      screen: 'DefaultMarkup',
      icon: 'pricetag-outline',
      title: 'Default markup',
      value: `${business.defaultMarkupPct}%`,
    },
    { screen: 'AgreementTerms', icon: 'document-text-outline', title: 'Agreement terms' },
    { screen: 'MessageTemplates', icon: 'logo-whatsapp', title: 'WhatsApp messages' },
  ].map((link) => ({ ...link, access: 'manageBusiness' }));
}

export const TEAM_LINKS = [
  {
    screen: 'Team',
    icon: 'people-outline',
    title: 'Team',
    subtitle: 'Invite staff and agents',
    access: 'manageBusiness',
  },
  {
    screen: 'Areas',
    icon: 'map-outline',
    title: 'Areas',
    subtitle: 'Who collects where',
    access: 'assignCustomers',
  },
  {
    screen: 'Activity',
    icon: 'time-outline',
    title: 'Activity',
    subtitle: 'Who did what',
    access: 'manageBusiness',
  },
];

export const MONEY_LINKS = [
  { screen: 'Cash', icon: 'wallet-outline', title: 'Cash in hand' },
  { screen: 'DaySheet', icon: 'reader-outline', title: 'Day sheet', access: 'manageCash' },
  { screen: 'HeldPayments', icon: 'alert-circle-outline', title: 'Held payments' },
  { screen: 'Outbox', icon: 'cloud-upload-outline', title: 'Unsent changes' },
];

export const RECORD_LINKS = [
  { screen: 'Guarantors', icon: 'shield-checkmark-outline', title: 'Guarantors' },
  { screen: 'Blacklist', icon: 'ban-outline', title: 'Blacklist', access: 'manageBlacklist' },
  {
    screen: 'ImportRegister',
    icon: 'enter-outline',
    title: 'Import your register',
    access: 'manageBusiness',
  },
  {
    screen: 'Export',
    icon: 'download-outline',
    title: 'Export your data',
    access: 'manageBusiness',
  },
];

export const ACCOUNT_LINKS = [
  { screen: 'ChangePassword', icon: 'key-outline', title: 'Change password' },
  { screen: 'Devices', icon: 'phone-portrait-outline', title: 'Signed-in devices' },
];

export const APP_LOCK_LINK = {
  screen: 'AppLock',
  icon: 'finger-print',
  title: 'App lock',
  subtitle: 'PIN or fingerprint',
};

export const SUBSCRIPTION_LINK = {
  screen: 'Subscription',
  icon: 'card-outline',
  title: 'Subscription',
  access: 'manageBusiness',
};
