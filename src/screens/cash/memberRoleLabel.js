import { ROLE_LABELS } from '@qistwar/core/labels.js';

export const getMemberRoleLabel = ({ active, role }) =>
  active ? ROLE_LABELS[role] : 'Former member';
