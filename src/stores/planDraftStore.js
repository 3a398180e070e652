import noop from 'lodash/noop.js';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { cacheStorage } from '../services/cacheStorage';
import { useSessionStore } from './sessionStore.js';

const draftStorage = {
  getItem: (key) => cacheStorage.getItem(key),
  // On a full device the draft is still kept in memory.
  setItem: (key, json) => cacheStorage.multiSet([[key, json]]).catch(noop),
  removeItem: (key) => cacheStorage.multiRemove([key]),
};

/** `draft` is the unfinished sale on this device, `{ memberId, values, stepIndex }`, or null. */
export const usePlanDraftStore = create(
  persist(() => ({ draft: null }), { name: 'planDraft', storage: createJSONStorage(() => draftStorage) }),
);

export function savePlanDraft(draft) {
  usePlanDraftStore.setState({ draft });
}

export const removePlanDraft = () => savePlanDraft(null);

useSessionStore.subscribe(({ status }) => {
  if (status === 'signedOut') removePlanDraft();
});
