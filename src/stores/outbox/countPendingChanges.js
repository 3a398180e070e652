import { device } from '../device.js';
import { isPending } from './outboxItem.js';

export const countPendingChanges = () =>
  device.getWorkspace().outbox.getItems().filter(isPending).length;
