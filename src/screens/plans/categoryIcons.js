export const CATEGORY_ICONS = {
  mobile: 'phone-portrait-outline',
  electronics: 'tv-outline',
  furniture: 'bed-outline',
  appliance: 'snow-outline',
  motorcycle: 'bicycle-outline',
  other: 'cube-outline',
};
