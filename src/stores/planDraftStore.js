import noop from 'lodash/noop.js';
import { create } from 'zustand';
import { cacheStorage } from '../services/cacheStorage';
import { PLAN_DRAFT_KEY } from './createSession.js';
import { useSessionStore } from './sessionStore.js';

/** `draft` is the unfinished sale on this device, `{ memberId, values, stepIndex }`, or null. */
export const usePlanDraftStore = create(() => ({ draft: null }));

export function savePlanDraft(draft) {
  usePlanDraftStore.setState({ draft });
  // If the write fails, the draft still lasts until the app is closed.
  cacheStorage.multiSet([[PLAN_DRAFT_KEY, JSON.stringify(draft)]]).catch(noop);
}

export const removePlanDraft = () => savePlanDraft(null);

/** Loads the draft that an earlier run of the app stored. */
export async function restorePlanDraft() {
  const json = await cacheStorage.getItem(PLAN_DRAFT_KEY).catch(noop);
  if (json) usePlanDraftStore.setState(({ draft }) => ({ draft: draft ?? JSON.parse(json) }));
}

useSessionStore.subscribe(({ status }) => {
  if (status === 'signedOut') usePlanDraftStore.setState({ draft: null });
});
