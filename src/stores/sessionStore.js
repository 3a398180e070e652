import { useStore } from 'zustand';
import { device } from './device.js';

const { store } = device.session;

/** A zustand hook for `{ status: 'restoring' | 'signedOut' | 'signedIn', user, member, business }`. */
export function useSessionStore(selector) {
  return useStore(store, selector);
}

Object.assign(useSessionStore, store);
