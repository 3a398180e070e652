import uniqueId from 'lodash/uniqueId.js';
import { create } from 'zustand';
import { playSuccessHaptic } from '../services/haptics';
import { getErrorMessage } from './getErrorMessage.js';

export const useToastStore = create(() => ({ toast: null }));

export function showToast(message, { tone = 'success' } = {}) {
  if (tone === 'success') playSuccessHaptic();
  useToastStore.setState({ toast: { id: uniqueId(), message, tone } });
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), { tone: 'danger' });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
