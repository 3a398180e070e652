import uniqueId from 'lodash/uniqueId.js';
import { create } from 'zustand';
import { playSuccessHaptic } from '../services/haptics';
import { getErrorMessage } from './getErrorMessage.js';

export const useToastStore = create(() => ({ toast: null, hostIds: [] }));

export function showToast(message, { tone = 'success' } = {}) {
  if (tone === 'success') playSuccessHaptic();
  useToastStore.setState({ toast: { id: uniqueId(), message, tone } });
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), { tone: 'danger' });
}

/** Makes `hostId` the topmost toast host until the returned function is called. */
export function registerToastHost(hostId) {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => {
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    if (useToastStore.getState().hostIds.length === 0) hideToast();
  };
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
