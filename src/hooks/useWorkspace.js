import { useStore } from 'zustand';
import { device } from '../stores/device.js';

/** The signed-in member's query cache, Outbox, offline book and sync engine. */
export const useWorkspace = () => useStore(device.workspaceStore);
