import { hasPermission } from '@qistwar/core/roles.js';
import { useSessionStore } from '../stores/sessionStore.js';

export function usePermission(permission) {
  return useSessionStore(({ member }) => hasPermission(member?.role, permission));
}
